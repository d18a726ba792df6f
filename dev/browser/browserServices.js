/** Stand-ins for the phone features that a browser lacks. */

const toKeychainKey = (key) => `keychain:${key}`;

export default {
  deviceName: 'Browser preview',
  sharing: {
    async shareLink(url) {
      window.lastSharedLink = url;
      await navigator.clipboard.writeText(url).catch(() => console.info(url));
    },
  },
  secureStorage: {
    getItem: async (key) => localStorage.getItem(toKeychainKey(key)),
    setItem: async (key, value) => localStorage.setItem(toKeychainKey(key), value),
    removeItem: async (key) => localStorage.removeItem(toKeychainKey(key)),
  },
};
