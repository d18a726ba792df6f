import { formatCount } from '../pluralize';

export default {
  entryRequired: 'Write a few words first.',
  nameRequired: 'Enter a name or a nickname.',
  tooLong: (excessCount, maxLength) =>
    `That’s ${formatCount(excessCount)} over the limit of ${formatCount(maxLength)} characters.`,
  brokenCharacter: 'There’s a broken character in here, probably from pasting. Retype that part.',
  futureTime: 'That time hasn’t happened yet. Choose an earlier one.',
  emailInvalid: 'Enter your email address, like you@example.com.',
  passwordRequired: 'Enter your password.',
  newPasswordRequired: (minLength) => `Choose a password of at least ${minLength} characters.`,
  passwordTooShort: (minLength) => `Use at least ${minLength} characters.`,
};
