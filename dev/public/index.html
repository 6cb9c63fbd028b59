<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Stumpage</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #d9d6ca;
        color-scheme: light dark;
      }
      @media (prefers-color-scheme: dark) {
        html,
        body {
          background: #0b0e0c;
        }
      }
      /* A phone-width column. */
      #root {
        display: flex;
        height: 100%;
        max-width: 450px;
        margin: 0 auto;
        overflow: hidden;
      }
      /* A covered screen keeps its layout, as on a phone. At zero height, a list mounts every row. */
      #root [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* The box around an input draws its focus ring. */
      input,
      textarea {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
