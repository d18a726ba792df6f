/** The phone features behind Settings, in memory. Tests read and set the fields without a verb. */

/** `hasPasscode` and `isRecognized` decide the outcome of a prompt. */
export function createFakeBiometrics() {
  const biometrics = {
    hasPasscode: true,
    isRecognized: true,
    promptCount: 0,
    isAvailable: async () => biometrics.hasPasscode,
    async authenticate() {
      biometrics.promptCount += 1;
      return biometrics.hasPasscode && biometrics.isRecognized;
    },
  };
  return biometrics;
}

export function createFakeReminders() {
  const reminders = {
    isAllowed: true,
    scheduledTime: null,
    requestPermission: async () => reminders.isAllowed,
    async schedule(time) {
      reminders.scheduledTime = time;
    },
    async cancel() {
      reminders.scheduledTime = null;
    },
  };
  return reminders;
}

export function createFakeFileSharing() {
  const sharedFiles = [];
  return {
    sharedFiles,
    removeFiles: async () => {},
    async shareJson(fileName, json) {
      sharedFiles.push({ fileName, json });
    },
  };
}
