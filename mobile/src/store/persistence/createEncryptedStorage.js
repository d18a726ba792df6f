/**
 * JSON values in key-value storage, each sealed with AES-GCM and bound to its storage key.
 * A stored value is `<format version>:<base64>`. One that is too long for Android to read back is
 * stored in parts, and its own key then holds `<format version>:#<part set id>:<part count>`.
 */
import { v4 as createUuid } from 'uuid';

const FORMAT_VERSION = 1;
const MAX_PART_LENGTH = 900_000;
const PART_SEPARATOR = '#';
const READ_BATCH_SIZE = 50;
/** Decrypted text is garbage once it is parsed, and small batches keep little of it alive. */
const DECODE_BATCH_SIZE = 16;

/** Stands for a value that is incomplete or fails authentication. */
export const CORRUPT_VALUE = Symbol('corrupt value');

const createRange = (length) => Array.from({ length }, (_, index) => index);

/** Passes `items` to `readPairs` in consecutive batches, and returns all its pairs as a Map. */
async function readInBatches(items, batchSize, readPairs) {
  const pairs = [];
  for (let start = 0; start < items.length; start += batchSize) {
    pairs.push(...(await readPairs(items.slice(start, start + batchSize))));
  }
  return new Map(pairs);
}

export async function listStorageKeys(keyValueStorage, prefix) {
  return (await keyValueStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export default function createEncryptedStorage({ keyValueStorage, cipher }, prefix, cipherKey) {
  /** Part keys that may exist in storage, including those that an interrupted write left. */
  const partKeysByName = new Map();

  function trackPartKey(name, partKey) {
    partKeysByName.set(name, [...(partKeysByName.get(name) ?? []), partKey]);
  }

  function listPartKeys(name, partSetId, partCount) {
    return createRange(partCount).map(
      (index) => `${prefix}${name}${PART_SEPARATOR}${partSetId}.${index}`,
    );
  }

  async function removeStaleParts(name, currentPartKeys) {
    const staleKeys = partKeysByName.get(name)?.filter((key) => !currentPartKeys.includes(key));
    if (!staleKeys?.length) return;
    await keyValueStorage.multiRemove(staleKeys);
    partKeysByName.set(name, currentPartKeys);
  }

  async function decodeValue(name, storedValues) {
    const storedValue = storedValues.get(prefix + name) ?? '';
    const [header, version, partSetId, partCount] =
      /^(\d{1,3}):(?:#([\w-]+):(\d{1,3})$)?/.exec(storedValue) ?? [];
    if (Number(version) > FORMAT_VERSION) {
      throw new Error(`Vault value "${name}" has unsupported format version ${version}.`);
    }
    if (!header) return CORRUPT_VALUE;
    const ciphertext = partSetId
      ? listPartKeys(name, partSetId, Number(partCount))
          .map((key) => storedValues.get(key))
          .join('')
      : storedValue.slice(header.length);
    try {
      return JSON.parse(await cipher.decrypt(cipherKey, ciphertext, prefix + name));
    } catch {
      return CORRUPT_VALUE;
    }
  }

  /** Returns a Map from name to value or CORRUPT_VALUE. Rejects if the storage cannot be read. */
  async function readAll() {
    const keys = await listStorageKeys(keyValueStorage, prefix);
    const storedValues = await readInBatches(keys, READ_BATCH_SIZE, (batch) =>
      keyValueStorage.multiGet(batch),
    );
    const names = [];
    for (const key of keys) {
      const [name, partSuffix] = key.slice(prefix.length).split(PART_SEPARATOR);
      if (partSuffix) trackPartKey(name, key);
      else names.push(name);
    }
    const decodePair = async (name) => [name, await decodeValue(name, storedValues)];
    const values = await readInBatches(names, DECODE_BATCH_SIZE, (batch) =>
      Promise.all(batch.map(decodePair)),
    );
    // The cipher reports a transient failure like a wrong tag, and a corrupt value is overwritten.
    for (const [name, value] of values) {
      if (value === CORRUPT_VALUE) values.set(name, await decodeValue(name, storedValues));
    }
    return values;
  }

  async function write(name, value) {
    const ciphertext = await cipher.encrypt(cipherKey, JSON.stringify(value), prefix + name);
    let body = ciphertext;
    let partKeys = [];
    if (ciphertext.length > MAX_PART_LENGTH) {
      // New parts get new keys, so the previous value stays whole until its header is replaced.
      const partSetId = createUuid();
      partKeys = listPartKeys(name, partSetId, Math.ceil(ciphertext.length / MAX_PART_LENGTH));
      for (const [index, partKey] of partKeys.entries()) {
        const start = index * MAX_PART_LENGTH;
        trackPartKey(name, partKey);
        await keyValueStorage.setItem(partKey, ciphertext.slice(start, start + MAX_PART_LENGTH));
      }
      body = `${PART_SEPARATOR}${partSetId}:${partKeys.length}`;
    }
    await keyValueStorage.setItem(prefix + name, `${FORMAT_VERSION}:${body}`);
    await removeStaleParts(name, partKeys);
  }

  async function remove(name) {
    await keyValueStorage.removeItem(prefix + name);
    await removeStaleParts(name, []);
  }

  return { readAll, write, remove };
}
