import type { Locator, Page } from '@playwright/test';

type Scope = Page | Locator;

export const button = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });

export const tap = (scope: Scope, name: string | RegExp) => button(scope, name).click();

export const tapInDialog = (page: Page, name: string | RegExp) =>
  tap(page.getByRole('dialog').last(), name);

export const openTab = (page: Page, name: string | RegExp) =>
  page.getByRole('tab', { name }).click();

/** Text on the screen in front. Other tabs and earlier screens stay in the page, hidden. */
export const text = (scope: Scope, words: string | RegExp) =>
  scope.getByText(words).filter({ visible: true }).first();

export const field = (scope: Scope, label: string) =>
  scope.getByLabel(label, { exact: true }).filter({ visible: true });

export async function fillIn(scope: Scope, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) await field(scope, label).fill(value);
}

export async function signIn(page: Page, { email, password }: { email: string; password: string }) {
  await fillIn(page, { Email: email, Password: password });
  await field(page, 'Password').press('Enter');
}
