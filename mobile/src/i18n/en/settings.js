export default {
  title: 'Settings',
  on: 'On',
  off: 'Off',
  safetyHeading: 'Privacy and safety',
  diaryHeading: 'Your diary',
  appLock: 'App lock',
  pin: {
    title: 'Separate PIN',
    subtitle: 'Instead of face, finger or passcode',
    change: 'Change PIN',
    remove: 'Remove PIN',
    removeDetail: 'Anyone who can unlock this phone could open Tuckleaf.',
    passcodeWarning:
      'Anyone who knows this phone’s passcode can open Tuckleaf. A separate PIN stops that.',
    savedPasswordWarning:
      'Your account password also unlocks Tuckleaf, so don’t keep it in this phone’s saved passwords.',
  },
  support: 'Get support',
  privacy: 'How your data is kept',
  appearance: {
    title: 'Appearance',
    names: { dark: 'Dark', light: 'Light', system: 'Match my phone' },
  },
  reminder: {
    title: 'Daily reminder',
    subtitle: 'Silent, but others could see it.',
    preview: 'It will look like this',
    notification: 'A minute for yourself?',
    time: 'Time',
    turnOn: 'Turn on reminder',
    turnOff: 'Turn off',
    notAllowed: 'Notifications are off for Tuckleaf on this phone.',
    openSettings: 'Open settings',
    setToast: 'Reminder set',
    offToast: 'Reminder is off',
  },
  export: {
    title: 'Export everything',
    format: 'JSON',
    message:
      'All your diaries, entries, reflections, shares and responses, in one file. Your diaries stay as they are.',
    warning:
      'The file isn’t locked: anyone who finds it can read it. Put it somewhere only you can open, not in shared storage or a shared inbox.',
    incomplete:
      'Your diaries are still coming back to this phone, so the file would miss some. Connect and let that finish.',
    confirm: 'Choose where it goes',
    failed: 'The file couldn’t be made. Free up some space, then try again.',
  },
  version: (version) => `Tuckleaf ${version}`,
};
