import type { Locator, Page } from '@playwright/test';
import type { FailureKind } from '../../dev/settings';

type Role = Parameters<Page['getByRole']>[0];

const SCROLL_STEP = 300;
const MAX_SCROLL_COUNT = 80;

export function click(page: Page, role: Role, name: string | RegExp): Promise<void> {
  return page.getByRole(role, { name, exact: true }).first().click();
}

export async function showText(page: Page, text: string | RegExp): Promise<void> {
  await page.getByText(text).filter({ visible: true }).first().scrollIntoViewIfNeeded();
}

export async function enterText(page: Page, label: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

/** Sets the open date or time picker to `value` (`YYYY-MM-DD` or `HH:mm`) and confirms it. */
export async function choosePickerValue(page: Page, value: string): Promise<void> {
  await page.locator('.system-picker').fill(value);
  await click(page, 'button', 'Done');
}

export async function enableFailure(page: Page, kind: FailureKind): Promise<void> {
  await page.evaluate((failureKind) => window.preview?.setFailure(failureKind, true), kind);
}

/** Scrolls a virtualized list down until it has rendered the button, and returns the button. */
export async function scrollToButton(page: Page, name: string | RegExp): Promise<Locator> {
  const button = page.getByRole('button', { name, exact: true }).first();
  await page.getByRole('button').first().waitFor();
  await page.mouse.move(160, 300);
  for (let scrollCount = 0; scrollCount < MAX_SCROLL_COUNT && !(await button.isVisible()); scrollCount++) {
    await page.mouse.wheel(0, SCROLL_STEP);
    await page.evaluate('new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)))');
  }
  await button.scrollIntoViewIfNeeded();
  return button;
}

export async function clickInList(page: Page, name: string | RegExp): Promise<void> {
  await (await scrollToButton(page, name)).click();
}
