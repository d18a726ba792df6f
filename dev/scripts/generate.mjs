/** `npm run generate`: writes the OpenAPI file, and what the app derives from the server. */
import { execFileSync } from 'node:child_process';
import { copyFileSync } from 'node:fs';

import { requirePython, resolvePath } from './paths.mjs';

const OUTPUT_DIRECTORY = resolvePath('mobile/src/api/generated');

execFileSync(requirePython(), ['-m', 'dev.export_openapi'], {
  cwd: resolvePath('backend'),
  stdio: 'inherit',
});
execFileSync(
  resolvePath('node_modules/.bin/openapi-typescript'),
  [resolvePath('backend/openapi.json'), '--output', `${OUTPUT_DIRECTORY}/schema.d.ts`],
  { stdio: 'inherit' },
);
copyFileSync(
  resolvePath('backend/tuckleaf/classifier/data/crisis_phrases.json'),
  `${OUTPUT_DIRECTORY}/crisisPhrases.json`,
);
