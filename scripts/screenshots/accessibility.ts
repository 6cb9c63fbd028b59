import type { Page } from '@playwright/test';
import axe from 'axe-core';

import { MIN_TOUCH_TARGET } from '@/constants/theme';

const CONTROL_SELECTOR = 'button, [role=tab], [role=radio], [role=checkbox], [role=switch]';
const AXE_OPTIONS: axe.RunOptions = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
  // It concerns scrolling with a hardware keyboard in a browser.
  rules: { 'scrollable-region-focusable': { enabled: false } },
};

/** Lists the WCAG violations and the undersized touch targets of the current screen. */
export async function listAccessibilityViolations(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    `axe.run(${JSON.stringify(AXE_OPTIONS)})`,
  );
  const smallTargets = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map((control) => `target-size: ${control.ariaLabel ?? control.textContent}`),
      MIN_TOUCH_TARGET,
    );
  return [
    ...violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 200)}`),
    ...smallTargets,
  ];
}
