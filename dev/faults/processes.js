/** Ports, waiting and Python processes, for tests that run the real API on loopback. */
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { Agent } from 'node:http';
import { createServer } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

import { getAdapter } from 'axios';

// npm runs scripts and tests in the repository's root.
const BACKEND_DIRECTORY = path.resolve('backend');
const PYTHON_PATH = path.join(BACKEND_DIRECTORY, '.venv/bin/python');
const POLL_INTERVAL_MS = 50;

export const PROCESS_TIMEOUT_MS = 180_000;

export const runProgram = promisify(execFile);

/** Without keep-alive, no request is sent on a connection that the server is closing. */
const httpAgent = new Agent({ keepAlive: false });

/** An axios adapter that sends real requests, and ignores proxy settings. */
export const sendHttpRequest = (config) =>
  getAdapter('http')({ ...config, httpAgent, proxy: false });

export async function waitUntil(predicate) {
  const deadline = performance.now() + PROCESS_TIMEOUT_MS;
  while (!(await predicate())) {
    if (performance.now() > deadline) throw new Error(`Timed out waiting for ${predicate}.`);
    await sleep(POLL_INTERVAL_MS);
  }
}

export async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

const getPythonOptions = (environment) => ({
  cwd: BACKEND_DIRECTORY,
  env: { ...process.env, OMP_NUM_THREADS: '1', ...environment },
});

export const runPythonModule = (moduleArguments, environment) =>
  runProgram(PYTHON_PATH, ['-m', ...moduleArguments], getPythonOptions(environment));

/** Runs the entry point `moduleName` on `port`, and resolves once it accepts requests. */
export async function startApi(moduleName, port, environment) {
  const child = spawn(PYTHON_PATH, ['-m', moduleName], {
    ...getPythonOptions({ HOST: '127.0.0.1', PORT: String(port), ...environment }),
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const exit = once(child, 'exit');
  let log = '';
  child.stderr.on('data', (chunk) => (log += chunk));
  await waitUntil(() => {
    if (child.exitCode !== null) throw new Error(`${moduleName} exited:\n${log}`);
    return log.includes('Uvicorn running');
  });
  return {
    baseUrl: `http://127.0.0.1:${port}`,
    getLog: () => log,
    /** SIGINT lets the entry point drop a temporary database. */
    stop(signal = 'SIGINT') {
      child.kill(signal);
      return exit;
    },
  };
}
