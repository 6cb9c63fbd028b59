import type { Locator, Page } from '@playwright/test';

import { DOUBLE_TAP_INTERVAL_MS } from '@/constants/theme';

type Role = Parameters<Page['getByRole']>[0];

/** Operates the dev entry by role and label, as a user does. */
export function createAppDriver(page: Page) {
  /** Returns the last match, which is the one in a dialog or a sheet if there are two. */
  function getControl(name: string | RegExp, role: Role = 'button'): Locator {
    return page.getByRole(role, { name, exact: true }).last();
  }

  return {
    page,
    getControl,
    launch: async (queryString = '') => {
      await page.goto(`/?${queryString}`);
      await page.getByRole('button').first().waitFor();
    },
    pressControl: async (name: string | RegExp, role?: Role) => {
      await getControl(name, role).click();
      // The app would ignore an immediate press at the same point, as part of a double tap.
      await page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
    },
    enterText: (label: string, text: string) => getControl(label, 'textbox').fill(text),
  };
}

export type AppDriver = ReturnType<typeof createAppDriver>;
