export function createFakeExporter() {
  const sharedFiles = [];
  return {
    /** A PDF's `text` is the HTML of all its batches. */
    sharedFiles,
    shareCsv: jest.fn(async (fileName, text) => void sharedFiles.push({ fileName, text })),
    sharePdf: jest.fn(async (fileName, batches) => {
      let text = '';
      for (const buildHtml of batches) text += await buildHtml();
      sharedFiles.push({ fileName, text });
    }),
    deleteOldExports: jest.fn(),
  };
}
