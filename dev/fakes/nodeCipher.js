/** The cipher service on Node's crypto module, with the same ciphertext layout as on the phone. */
import { Buffer } from 'node:buffer';
import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;

export default {
  generateKey: async () => randomBytes(32).toString('base64'),

  importKey: async (encodedKey) => Buffer.from(encodedKey, 'base64'),

  async encrypt(key, text, associatedText) {
    const nonce = randomBytes(NONCE_LENGTH);
    const cipher = createCipheriv(ALGORITHM, key, nonce).setAAD(Buffer.from(associatedText));
    const parts = [nonce, cipher.update(text, 'utf8'), cipher.final(), cipher.getAuthTag()];
    return Buffer.concat(parts).toString('base64');
  },

  async decrypt(key, ciphertext, associatedText) {
    const bytes = Buffer.from(ciphertext, 'base64');
    const decipher = createDecipheriv(ALGORITHM, key, bytes.subarray(0, NONCE_LENGTH))
      .setAAD(Buffer.from(associatedText))
      .setAuthTag(bytes.subarray(-TAG_LENGTH));
    const body = bytes.subarray(NONCE_LENGTH, -TAG_LENGTH);
    return Buffer.concat([decipher.update(body), decipher.final()]).toString('utf8');
  },
};
