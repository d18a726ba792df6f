/** AES-256-GCM. A ciphertext is the base64 of the 12-byte nonce, the encrypted text and the tag. */
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

const NONCE_BASE64_LENGTH = 16;
const TAG_BYTE_LENGTH = 16;

const encodeText = (text) => new TextEncoder().encode(text);

export default {
  async generateKey() {
    return (await AESEncryptionKey.generate()).encoded('base64');
  },

  importKey: (encodedKey) => AESEncryptionKey.import(encodedKey, 'base64'),

  async encrypt(key, text, associatedText) {
    const options = { additionalData: encodeText(associatedText) };
    return (await aesEncryptAsync(encodeText(text), key, options)).combined('base64');
  },

  async decrypt(key, ciphertext, associatedText) {
    // On Android `fromCombined` takes only bytes, while `fromParts` decodes base64 natively.
    const sealedData = AESSealedData.fromParts(
      ciphertext.slice(0, NONCE_BASE64_LENGTH),
      ciphertext.slice(NONCE_BASE64_LENGTH),
      TAG_BYTE_LENGTH,
    );
    const options = { additionalData: encodeText(associatedText) };
    return new TextDecoder().decode(await aesDecryptAsync(sealedData, key, options));
  },
};
