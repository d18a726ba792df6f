/** Stand-ins for the phone features that a browser lacks. */
import { createFakeReminders } from '../fakes/deviceFeatures';

const toKeychainKey = (key) => `keychain:${key}`;

export default {
  deviceName: 'Browser preview',
  openSettings: async () => alert('A phone opens its settings here.'),
  biometrics: {
    isAvailable: async () => true,
    authenticate: async (promptMessage) => confirm(`${promptMessage}\n\nOK stands in for Face ID.`),
  },
  fileSharing: {
    removeFiles: async () => {},
    async shareJson(fileName, json) {
      const href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
      Object.assign(document.createElement('a'), { href, download: fileName }).click();
      URL.revokeObjectURL(href);
    },
  },
  reminders: createFakeReminders(),
  screenPrivacy: { enable: async () => {}, disable: async () => {} },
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
