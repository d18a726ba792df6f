/** What a user does, by the roles and words on the screen. */
import { expect } from '@playwright/test';

import { APP_URL } from './environment.js';

/** Screens under the current one stay in the page, hidden, so text is matched where visible. */
export const getText = (page, text) => page.getByText(text).filter({ visible: true });

/** A string `name` must match in full. */
export const getControl = (page, name, role = 'button') =>
  page.getByRole(role, { name, exact: true });

export const tapControl = (page, name, role) => getControl(page, name, role).click();

export const fillField = (page, name, text) => getControl(page, name, 'textbox').fill(text);

/** Taps the scrim above the top sheet. */
export const dismissSheet = (page) => getControl(page, 'Close').click({ position: { x: 4, y: 4 } });

export const openApp = (page) => page.goto(APP_URL);

export async function fillCredentials(page, { email, password }) {
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', password);
}

/** Opens the app, signs in and waits for the first sync. */
export async function signIn(page, account) {
  await openApp(page);
  await tapControl(page, /Sign in$/);
  await fillCredentials(page, account);
  await tapControl(page, 'Sign in');
  await expect(getText(page, 'Private · backed up')).toBeVisible();
  await expect(getText(page, /Bringing your diaries back/)).toBeHidden();
}

export const openDiary = (page, name) => tapControl(page, new RegExp(`^${name} `));

export const openEntry = (page, text) =>
  page.getByRole('button').filter({ hasText: text }).first().click();

/** Saves an entry through Quick Log, and leaves the saved sheet open. */
export async function logMoment(page, text) {
  await tapControl(page, 'Log a moment');
  await fillField(page, 'What happened?', text);
  await tapControl(page, 'Save');
  await expect(page.getByRole('dialog', { name: /^Saved to/ })).toBeVisible();
}
