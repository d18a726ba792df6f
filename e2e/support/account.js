/** Settings, the development server's mail, and the fake store. */
import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { fillField, getText, tapControl } from './actions.js';
import { API_PORT } from './environment.js';

/** Rows and cards include their icon and value in their name, so they are found by their title. */
export const tapRow = (page, title) =>
  page
    .getByRole('button')
    .filter({ has: page.getByText(title, { exact: true }) })
    .click();

export async function openSetting(page, title) {
  await tapControl(page, 'Settings', 'tab');
  await tapRow(page, title);
}

/** Waits for the code field, and fills it from the latest mail to `email`. */
export async function fillMailedCode(page, email) {
  await expect(getText(page, /It works once/)).toBeVisible();
  const mail = await readFile(join(tmpdir(), `tuckleaf-mail-${API_PORT}`, email), 'utf8');
  await fillField(page, 'Code', mail.match(/^\d+$/m)[0]);
}

export async function requestCode(page, password) {
  await fillField(page, 'Your password', password);
  await tapControl(page, 'Send me a code');
}

export const setStoreBehavior = (page, behavior) =>
  page.evaluate((value) => {
    globalThis.fakeStoreBehavior = value;
  }, behavior);
