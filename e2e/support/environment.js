import { execSync } from 'node:child_process';

export const API_PORT = process.env.E2E_API_PORT ?? '8765';
export const APP_PORT = process.env.E2E_APP_PORT ?? '8766';
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const APP_URL = `http://127.0.0.1:${APP_PORT}/?apiPort=${API_PORT}`;

export const CHROMIUM_PATH =
  process.env.CHROMIUM_PATH ??
  execSync(
    'command -v chromium || command -v chromium-browser || command -v google-chrome || { echo "Chromium is not on PATH: install it, or set CHROMIUM_PATH." >&2; exit 1; }',
    { encoding: 'utf8' },
  ).trim();
