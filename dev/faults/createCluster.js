/** A throwaway PostgreSQL cluster on a free loopback port, which a test may stop and restore. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';

import { findFreePort, runProgram } from './processes';

/** PostgreSQL refuses to run as root. */
function runAsOwner(program, programArguments) {
  const command = [program, ...programArguments];
  if (process.getuid() === 0) command.unshift('runuser', '-u', 'postgres', '--');
  return runProgram(command[0], command.slice(1), { cwd: tmpdir() });
}

export default async function createCluster() {
  const binaryDirectory = (await runProgram('pg_config', ['--bindir'])).stdout.trim();
  const getPath = (program) => `${binaryDirectory}/${program}`;
  const template = `${tmpdir()}/tuckleaf-cluster-XXXXXX`;
  const directory = (await runAsOwner('mktemp', ['-d', template])).stdout.trim();
  const port = await findFreePort();
  const getUrl = (databaseName) => `postgresql://postgres@127.0.0.1:${port}/${databaseName}`;
  const runClient = (program, programArguments) => runProgram(getPath(program), programArguments);
  const runPgCtl = (...controlArguments) =>
    runAsOwner(getPath('pg_ctl'), ['-D', directory, '-l', `${directory}/log`, ...controlArguments]);
  const startCluster = () => runPgCtl('start', '-o', `-h 127.0.0.1 -p ${port} -k ${directory}`);

  await runAsOwner(getPath('initdb'), [
    ...['-D', directory, '-U', 'postgres', '--auth=trust'],
    ...['--encoding=UTF8', '--locale=C', '--no-sync'],
  ]);
  await startCluster();

  return {
    getUrl,
    runClient,
    query: async (url, statement) => (await runClient('psql', ['-XAtc', statement, url])).stdout,

    /** Blocks writes to `tableName`. Resolves to a function that releases the lock. */
    async lockTable(url, tableName) {
      const session = spawn(getPath('psql'), ['-Xq', url], { stdio: ['pipe', 'pipe', 'ignore'] });
      session.stdin.write(`BEGIN; LOCK TABLE ${tableName} IN EXCLUSIVE MODE;\n\\echo locked\n`);
      await once(session.stdout, 'data');
      return () => session.kill();
    },

    /** Stops without a checkpoint, so the next start goes through crash recovery. */
    async crashAndRestart() {
      await runPgCtl('stop', '-m', 'immediate');
      await startCluster();
    },

    async remove() {
      await runPgCtl('stop', '-m', 'immediate');
      await rm(directory, { recursive: true });
    },
  };
}
