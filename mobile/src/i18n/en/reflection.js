import { pluralize } from '../pluralize';
import { preventWrapping } from '../preventWrapping';

export default {
  companionName: 'Wren',
  about: (name) => `About ${name}`,
  aiNotice: `Wren is an AI. It reflects your words ${preventWrapping('and gives no advice.')}`,
  counter: (count, total) => `${count} of ${total} left`,
  allowance: (count, total) => `${count} of ${total} free reflections left`,
  allowanceUsed: (date) => `Your free reflections return on ${preventWrapping(date)}`,
  allowanceUnlimited: 'Unlimited reflections',
  continueOpen: 'Continue your reflection',

  introTitle: 'What’s on your mind?',
  introMessage: (name) =>
    `Wren reads what you’ve written about ${name}, shows you your own words and asks one question.`,
  costNotice: (count) =>
    count === 1
      ? 'Sending starts your last free reflection this month. It stays open for 24 hours.'
      : `Sending starts 1 of your ${count} free reflections. It stays open for 24 hours.`,
  seePlus: 'See Plus',
  offline: 'Reflection needs a connection; your entries are safe.',

  openers: {
    diary: ['What do you notice?', 'What keeps coming up?', 'What’s been good?', 'Is it changing?'],
    gentle: ['What do you notice?', 'Something is bothering me', 'I don’t know how I feel'],
    entry: ['What do you notice about this?', 'Has this happened before?'],
    share: ['What did my friends say?', 'Where do my friends disagree?'],
  },
  aboutEntry: 'About this entry',
  aboutResponses: 'Wren will read your friends’ responses too.',

  composerLabel: 'Write to Wren',
  send: 'Send',
  messageRequired: 'Write something first.',
  typing: 'Wren is reading your entries',
  youSaid: (text) => `You: ${text}`,
  notSent: 'This message wasn’t sent.',
  editMessage: 'Edit',
  openEntry: (date, text) => `Open the entry from ${date}: ${text}`,
  deletedEntry: 'You deleted this entry',
  deletedEntryInline: '[a deleted entry]',
  deletedResponseInline: '[a deleted response]',

  emptyTitle: 'Wren starts from your words',
  emptyMessage: (name) =>
    `Log one moment about ${name}, and Wren will have something to reflect on.`,
  ended: 'This reflection has ended.',
  startNew: 'Start a new reflection',

  pastTitle: 'Past reflections',
  pastEmptyTitle: 'No reflections yet',
  pastEmptyMessage: 'Your conversations with Wren are kept here, to read again even offline.',
  summary: (date, count) => `${date} · ${pluralize(count, 'reply', 'replies')}`,
  stillOpen: 'still open',
  delete: 'Delete this reflection',
  deleteTitle: 'Delete this reflection?',
  deleteMessage: 'The conversation is erased from all your devices. Your entries stay.',
  deleteCountNote: 'It still counts as one of its month’s free reflections.',
  deletedToast: 'Reflection deleted',

  linkedHeading: 'Reflections',
  askAboutEntry: 'Ask Wren about this',

  errors: {
    empty_diary: 'Wren needs one backed-up entry in this diary first.',
    diary_changed: 'Your entries changed while Wren was reading them.',
  },
};
