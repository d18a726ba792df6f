/** `npm run dev`: migrates and starts the API, then Expo. When either stops, so does the other. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { requirePython, resolvePath } from './paths.mjs';

const API_PORT = process.env.PORT ?? '8000';
const EXPO_PORT = process.env.RCT_METRO_PORT ?? '8081';
const children = [];

function stopChildren() {
  for (const child of children) child.kill();
}

function startChild(command, commandArguments, { env, ...options }) {
  const child = spawn(command, commandArguments, { env: { ...process.env, ...env }, ...options });
  child.on('exit', (exitCode) => {
    process.exitCode ??= exitCode ?? 0;
    stopChildren();
  });
  children.push(child);
  return child;
}

async function requireFreePort(port) {
  const server = createServer().listen(port);
  await once(server, 'listening').catch(() => {
    console.error(`Port ${port} is taken: stop the process that uses it, or set RCT_METRO_PORT.`);
    process.exit(1);
  });
  server.close();
}

function startExpo() {
  const expoArguments = ['start', '--port', EXPO_PORT, ...process.argv.slice(2)];
  startChild(resolvePath('node_modules/.bin/expo'), expoArguments, {
    cwd: resolvePath('dev'),
    env: { EXPO_PUBLIC_API_PORT: API_PORT, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
    stdio: 'inherit',
  });
}

process.on('SIGINT', stopChildren);
process.on('SIGTERM', stopChildren);

const python = requirePython();
await requireFreePort(EXPO_PORT);
// A phone on the same network reaches the API, so it listens on every interface.
const api = startChild(python, ['-m', 'dev.serve'], {
  cwd: resolvePath('backend'),
  env: { PORT: API_PORT, HOST: process.env.HOST ?? '0.0.0.0' },
  stdio: ['ignore', 'inherit', 'pipe'],
});
api.stderr.pipe(process.stderr);
// Expo waits for the API, so that a failure to start is the only line on the screen.
api.stderr.on('data', function startExpoWhenReady(output) {
  if (!output.includes('Uvicorn running')) return;
  api.stderr.off('data', startExpoWhenReady);
  startExpo();
});
