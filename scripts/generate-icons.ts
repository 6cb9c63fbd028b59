/** Renders the app icons and the splash images from the cross-section drawing. */
import { chromium } from '@playwright/test';

import { themeColors } from '@/constants/theme';
import { buildCrossSection, CROSS_SECTION_VIEW_BOX } from '@/lib/drawing/cross-section';

import { CHROMIUM_OPTIONS } from './browser/chromium';

const IMAGE_SIZE_PX = 1024;
const { light, dark } = themeColors;
const ICON_COLORS = { primary: light.growthRing, wood: light.wood, growthRing: '#A8905A' };
const MONOCHROME_COLORS = { primary: 'black', wood: 'none', growthRing: 'black' };

/** Android masks an adaptive icon to the central 61% of the image. */
const IMAGES = [
  { name: 'icon', colors: ICON_COLORS, widthPercent: 74, background: light.primary },
  { name: 'adaptive-icon', colors: ICON_COLORS, widthPercent: 52 },
  { name: 'monochrome-icon', colors: MONOCHROME_COLORS, widthPercent: 50 },
  { name: 'splash-light', colors: light, widthPercent: 94 },
  { name: 'splash-dark', colors: dark, widthPercent: 94 },
];

function buildHtml({ colors, widthPercent, background = 'none' }: (typeof IMAGES)[number]): string {
  const { outlinePath, growthRingsPath } = buildCrossSection(1.04, 6);
  return `<body style="display:grid;place-items:center;height:100vh;margin:0;background:${background}">
    <svg viewBox="${CROSS_SECTION_VIEW_BOX}" width="${widthPercent}%" overflow="visible">
      <path d="${outlinePath}" fill="${colors.wood}" stroke="${colors.primary}" stroke-width="4.5"/>
      <path d="${growthRingsPath}" fill="none" stroke="${colors.growthRing}" stroke-width="1.7"/>
    </svg>
  </body>`;
}

async function main() {
  const browser = await chromium.launch(CHROMIUM_OPTIONS);
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX } });
  for (const image of IMAGES) {
    await page.setContent(buildHtml(image));
    await page.screenshot({
      path: `assets/icons/${image.name}.png`,
      omitBackground: !image.background,
    });
  }
  await browser.close();
}

void main();
