/** Hands a file to the system share sheet. The file exists only while the sheet is open. */
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import systemUi from './systemUi';

const getOutputDirectory = () => new Directory(Paths.cache, 'export');

/** Also called at start, for a process that ended while the sheet was open. */
async function removeFiles() {
  const directory = getOutputDirectory();
  if (directory.exists) directory.delete();
}

async function shareJson(fileName, json) {
  try {
    const directory = getOutputDirectory();
    directory.create({ idempotent: true });
    const file = new File(directory, fileName);
    file.create({ overwrite: true });
    file.write(json);
    await systemUi.track(() =>
      shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' }),
    );
  } finally {
    await removeFiles();
  }
}

export default { removeFiles, shareJson };
