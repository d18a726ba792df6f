import { pluralize } from '../pluralize';

export default {
  heading: 'Account',
  credentials: 'Email and password',
  yourPassword: 'Your password',
  newPassword: 'New password',

  code: {
    label: 'Code',
    invalid: (length) => `Enter the ${length} digits from the email.`,
    send: 'Send me a code',
    sent: (email) => `We’ve sent a code to ${email}. It works once, for 15 minutes.`,
    hint: 'The email is called “Your code”. Check your spam folder too.',
    resend: 'Send a new code',
    resentToast: 'New code requested. Only the newest one works.',
    changeAddress: 'Use a different email',
    confirm: 'Confirm',
  },

  email: {
    title: 'Change email',
    label: 'New email',
    intro: 'You’ll sign in with the new address once you’ve entered the code we send to it.',
    inboxWarning:
      'Use an inbox that only you can open. Anyone who can read it could reset your password.',
    changedToast: 'Email changed',
  },

  password: {
    title: 'Change password',
    intro: 'Your other devices will be signed out. This one stays signed in.',
    current: 'Current password',
    submit: 'Save new password',
    changedToast: 'Password changed',
  },

  recovery: {
    title: 'Recovery',
    on: 'On',
    off: 'Not set up',
    intro: 'Confirm your email, and you can get back in if you ever forget your password.',
    label: 'Recovery and sign-in email',
    activeTitle: 'Recovery is on',
    activeMessage: (email) =>
      `If you forget your password, we’ll send a code to ${email}. Keep that inbox to yourself.`,
    offer: {
      title: 'If you forget your password',
      message: 'Confirm an inbox that only you can open, so you can always get back in.',
      accept: 'Set up recovery',
      decline: 'No recovery for now',
    },
  },

  reset: {
    title: 'Reset password',
    intro: 'If you set up recovery in Settings, we can send a code to your email.',
    sent: (email) =>
      `If recovery is set up for ${email}, a code is on its way. It works once, for 15 minutes.`,
    devicesNote: 'Your other devices will be signed out.',
    submit: 'Save and sign in',
  },

  devices: {
    title: 'Signed-in devices',
    intro: 'Each of these can read your diaries.',
    loading: 'Loading devices',
    unnamed: 'Unknown device',
    current: 'This device',
    activity: (lastUsed, signedIn) => `Used: ${lastUsed}\nAdded: ${signedIn}`,
    onlyThis: 'No other device is signed in.',
    unknownAdvice:
      'Don’t recognise one? Someone may know your password. Changing it signs the others out too.',
    signOut: (name) => `Sign out ${name}`,
    signOutOthers: 'Sign out all other devices',
    confirmTitle: (name) => `Sign out ${name}?`,
    confirmOthersTitle: 'Sign out all other devices?',
    confirmMessage:
      'Signing back in takes your password. Anyone using a signed-out device will notice when it next connects.',
    signedOutToast: 'Signed out',
  },

  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'Your diaries will be erased from this phone. What’s backed up returns when you sign in.',
    noRecovery: 'Recovery isn’t set up, so be sure you know your password.',
    unsent: (count) =>
      `${pluralize(count, 'change')} on this phone ${count === 1 ? 'isn’t' : 'aren’t'} backed up yet, and will be lost if you sign out now.`,
    backUp: 'Back up now',
    anyway: 'Sign out anyway',
  },

  deletion: {
    title: 'Delete account',
    intro: 'This can’t be undone. To keep a copy, export your diaries from Settings first.',
    consequences: {
      book: 'Every diary, entry and reflection is erased from our server.',
      link: 'Every link you’ve shared stops working.',
      'phone-portrait':
        'The copy on this phone is erased now. Other devices erase theirs when they connect.',
    },
    billing:
      'This doesn’t cancel Tuckleaf Plus. The store keeps billing you until you cancel it there.',
    openStore: 'Cancel it in the store',
    offline: 'You’re offline, so nothing has been deleted. Connect to delete your account.',
    submit: 'Delete everything',
  },

  errors: {
    wrong_password: 'That password isn’t right.',
    invalid_code: 'That code is wrong or no longer works. Check it, or ask for a new one.',
    mail_unavailable: 'We can’t send email right now. Try again in a few minutes.',
  },
};
