import type { Page } from '@playwright/test';

export function getInboxRow(page: Page, title: string) {
  return page.getByRole('button', { name: new RegExp(`^${title}, `) });
}
