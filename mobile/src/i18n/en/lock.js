import { pluralize } from '../pluralize';

/** The lock screen says nothing of what the app is for. */
export default {
  lockNow: 'Lock now',
  unlock: 'Unlock',
  confirmTitle: 'Confirm it’s you',
  prompt: 'Unlock Tuckleaf',
  noPasscode: 'This phone has no passcode now. Use your account password.',
  enterPin: 'Enter your PIN',
  wrongPin: 'That isn’t the PIN.',
  tryAgainIn: (seconds) =>
    `Too many tries. Try again in ${
      seconds > 60 ? pluralize(Math.ceil(seconds / 60), 'minute') : pluralize(seconds, 'second')
    }.`,
  tooManyTries: 'Too many tries. Use your account password.',
  digitCount: (count, length) => `${count} of ${length} digits entered`,
  deleteDigit: 'Delete last digit',
  forgotPin: 'Forgot your PIN?',
  usePassword: 'Use account password',
  password: 'Account password',
  passwordHint: 'The one you sign in with. This needs a connection.',
  choosePin: 'Choose a 6-digit PIN',
  chooseNewPin: 'Choose a new PIN',
  choosePinHint: 'Not your phone’s passcode, a birthday or a number someone close to you knows.',
  predictablePin: 'That one is easy to guess. Choose another.',
  repeatPin: 'Enter it once more',
  repeatPinHint: 'If you forget it, your account password lets you back in.',
  pinMismatch: 'Those didn’t match. Start again.',
  keepPin: 'Keep my current PIN',
  enabledToast: 'App lock is on',
  disabledToast: 'App lock is off',
  pinSetToast: 'PIN set. Use it to open Tuckleaf from now on.',
  pinRemovedToast: 'PIN removed. Your phone’s lock opens Tuckleaf.',
  offer: {
    title: 'Keep this to yourself?',
    message:
      'Lock Tuckleaf whenever you leave it. If anyone else can unlock this phone, choose a separate PIN.',
    warning:
      'No lock stops monitoring software. If this phone may be watched, use one that only you have handled.',
    decline: 'Don’t lock',
    usePin: 'Choose a separate PIN',
    useDevice: 'Use my phone’s lock',
  },
};
