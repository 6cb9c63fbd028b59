/** Captures every screen in each variant whose name matches the optional regular expression. */
import { chromium, type Browser } from '@playwright/test';

import { LANGUAGES } from '@/lib/i18n/language';
import { localizers } from '@/lib/i18n/localizer';

import { createAppDriver } from './browser/app-driver';
import { CHROMIUM_OPTIONS } from './browser/chromium';
import { startPreviewServer } from './browser/preview-server';
import { listAccessibilityViolations } from './screenshots/accessibility';
import { INVENTORY_FLOWS } from './screenshots/inventory-flows';
import { visitSettings } from './screenshots/settings-flow';
import { STUMP_FLOWS } from './screenshots/stump-flows';

const OUTPUT_DIRECTORY = 'screenshots';
/** Longer than any transition or debounce. */
const SETTLE_DELAY_MS = 700;
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];
const VARIANTS = (['light', 'dark'] as const).flatMap((colorScheme) =>
  LANGUAGES.flatMap((locale) =>
    VIEWPORTS.map((viewport) => ({
      name: `${colorScheme}-${locale}-${viewport.width}`,
      options: { colorScheme, locale, viewport, deviceScaleFactor: 2 },
    })),
  ),
);

function reportFailure(message: string) {
  console.error(message);
  process.exitCode = 1;
}

async function captureVariant(
  browser: Browser,
  baseURL: string,
  variant: (typeof VARIANTS)[number],
) {
  const page = await browser.newPage({ ...variant.options, baseURL });
  const { t } = localizers[variant.options.locale];
  page.on('pageerror', (error) => reportFailure(`${variant.name}: ${error.message}`));

  async function captureScreen(screenName: string) {
    const name = `${variant.name}/${screenName}`;
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png` });
    for (const violation of await listAccessibilityViolations(page))
      reportFailure(`${name}: ${violation}`);
  }

  async function scrollToEnd() {
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.mouse.move(10, 300);
    await page.mouse.wheel(0, 10_000);
  }

  for (const runFlow of [...INVENTORY_FLOWS, ...STUMP_FLOWS, visitSettings]) {
    await runFlow({ ...createAppDriver(page), t, captureScreen, scrollToEnd }).catch((error) =>
      reportFailure(`${variant.name}: ${runFlow.name} failed: ${String(error)}`),
    );
  }
}

async function main(variantFilter = '') {
  const baseURL = await startPreviewServer();
  const browser = await chromium.launch(CHROMIUM_OPTIONS);
  const variants = VARIANTS.filter(({ name }) => new RegExp(variantFilter).test(name));
  await Promise.all(variants.map((variant) => captureVariant(browser, baseURL, variant)));
  await browser.close();
  console.log(`Wrote ${variants.length} variants to ${OUTPUT_DIRECTORY}/`);
}

void main(process.argv[2]);
