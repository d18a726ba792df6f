/** Runs before `npm test`, so that a missing prerequisite gives one line instead of many failures. */
import { spawnSync } from 'node:child_process';

import { requirePython, resolvePath } from './paths.mjs';

const options = { cwd: resolvePath('backend'), stdio: 'inherit' };
process.exitCode = spawnSync(requirePython(), ['-m', 'dev.check_setup'], options).status;
