import type { Locator, Page } from '@playwright/test';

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
    pressControl: (name: string | RegExp, role?: Role) => getControl(name, role).click(),
    enterText: (label: string, text: string) => getControl(label, 'textbox').fill(text),
  };
}

export type AppDriver = ReturnType<typeof createAppDriver>;
