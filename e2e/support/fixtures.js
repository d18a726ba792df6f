import { randomUUID } from 'node:crypto';

import { test as baseTest, expect } from '@playwright/test';

import { createApiAccount } from '../../dev/seed/apiAccount.mjs';
import { API_URL } from './environment.js';

export const createCredentials = () => ({
  email: `${randomUUID().slice(0, 8)}@example.com`,
  password: 'quiet morning tea',
});

/**
 * `account` is a new account on the real API. `page` starts in the project's colour scheme, and an
 * uncaught error in it fails the test.
 */
export const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern here.
  account: async ({}, provide) => provide(await createApiAccount(API_URL, createCredentials())),
  page: async ({ page, colorScheme }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    await page.addInitScript((setting) => {
      if (!localStorage.getItem('appearance')) localStorage.setItem('appearance', setting);
    }, colorScheme);
    await provide(page);
    expect(errors).toEqual([]);
  },
});

export { expect };
