import type { Page } from '@playwright/test';

export function getCell(page: Page, label: string) {
  return page.getByTestId(`cell-${label}`);
}

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export function getFormulaBar(page: Page) {
  return page.getByRole('textbox', { name: 'Formula bar' });
}

/** Taps the buttons with these accessible names in order, such as keys of the custom keyboard. */
export async function tapButtons(page: Page, ...names: string[]) {
  for (const name of names) await getButton(page, name).tap();
}

export function selectKeyboard(page: Page, name: '123' | 'Functions' | 'Move' | 'ABC') {
  return page.getByRole('radio', { name, exact: true }).tap();
}
