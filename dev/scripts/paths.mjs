import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

/** Resolves a path that is relative to the repository's root. */
export const resolvePath = (path) => fileURLToPath(new URL(`../../${path}`, import.meta.url));

/** Returns the server's Python, or exits with the command that creates it. */
export function requirePython() {
  const python = resolvePath('backend/.venv/bin/python');
  if (existsSync(python)) return python;
  console.error(
    "The server's packages are missing. Run: python3 -m venv backend/.venv && backend/.venv/bin/pip install -r backend/requirements-dev.txt",
  );
  return process.exit(1);
}
