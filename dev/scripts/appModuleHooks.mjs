/**
 * Module hooks that let Node import the app's data layer as the bundler does: paths without an
 * extension, ES modules in `.js` files, and JSON. Pass this file to `module.register`.
 */
import { existsSync, readFileSync } from 'node:fs';

const isProjectFile = (url) => url.startsWith('file:') && !url.includes('/node_modules/');

export function resolve(specifier, context, nextResolve) {
  if (!specifier.startsWith('.') || !isProjectFile(context.parentURL)) {
    return nextResolve(specifier, context);
  }
  const path = [`${specifier}.js`, `${specifier}/index.js`].find((candidate) =>
    existsSync(new URL(candidate, context.parentURL)),
  );
  return nextResolve(path ?? specifier, context);
}

export function load(url, context, nextLoad) {
  if (!isProjectFile(url)) return nextLoad(url, context);
  const text = readFileSync(new URL(url), 'utf8');
  const source = url.endsWith('.json') ? `export default ${text};` : text;
  return { format: 'module', source, shortCircuit: true };
}
