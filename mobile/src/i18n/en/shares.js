import { pluralize } from '../pluralize';
import { preventWrapping } from '../preventWrapping';

export default {
  title: 'Shares',
  newShare: 'New share',
  emptyTitle: 'Nothing is shared',
  emptyMessage:
    'Ask friends for an honest read, or show your therapist. They see only the entries you choose.',
  emptyAction: 'Choose what to share',
  type: { circle: 'Inner circle', therapist: 'Therapist' },
  status: { active: 'Active', revoked: 'Turned off', expired: 'Expired' },
  read: { healthy: 'Healthy', mixed: 'Mixed', concerning: 'Concerning', unsure: 'Unsure' },
  deletedDiary: 'Deleted diary',
  expiresIn: (days) => ['expires today', 'expires tomorrow'][days] ?? `expires in ${days} days`,
  sharedOn: (date) => `shared ${date}`,
  responseCount: (count) => (count === 0 ? 'No reads yet' : pluralize(count, 'read')),
  unreadCount: (count) => `${count} new`,
  unreadBanner: (count) => `${pluralize(count, 'new read')} from your circle`,
  missingTitle: 'This share is gone',
  missingMessage: 'It was deleted, here or on another device.',

  builder: {
    step: (number, type) => [`Step ${number} of 4`, type].filter(Boolean).join(' · '),
    audienceHeading: 'Who is it for?',
    audienceDetail: {
      circle: 'Up to 12 friends give an honest read. They don’t need the app.',
      therapist: 'A read-only page with pattern counts, made to print.',
    },
    reassurance:
      'Nothing goes out until you’ve previewed it. Anyone who has the link can open it, so send it only to people you trust.',
    offline: 'Sharing needs a connection. Your choices are kept until you’re back online.',
    noEntriesTitle: 'Nothing to share yet',
    noEntriesMessage: 'Log a moment first. Then you can choose which ones to show.',
    entriesTitle: 'Choose entries',
    selectedCount: (count) => (count === 0 ? 'None chosen yet' : `${count} chosen`),
    selectAll: 'Choose all',
    selectMatches: 'Choose matches',
    clearSelection: 'Clear',
    entryLimit: (limit) => `A link holds up to ${limit} entries.`,
    next: 'Next',
    detailsTitle: 'A few details',
    question: { circle: 'Your question (optional)', therapist: 'What to focus on (optional)' },
    questionPlaceholder: {
      circle: 'Am I reading too much into this?',
      therapist: 'I’d like to talk about these next time',
    },
    visibilityHeading: 'What they see',
    includeName: 'Show the name',
    includeNameDetail: (name, role) => `When off, ${name} appears as [${role}]`,
    includeDates: 'Show dates',
    includeDatesDetail: 'The day of each entry',
    expiryHeading: 'Link expires in',
    dayCount: (count) => pluralize(count, 'day'),
    fewerDays: 'One day less',
    moreDays: 'One day more',
    preview: 'Preview',
    loadingPreview: 'Preparing your preview',
    noPreviewTitle: 'No preview yet',
    noPreviewMessage: 'Nothing has been shared, and your choices are kept.',
    noSelectionTitle: 'Those entries are gone',
    noSelectionMessage: 'They were deleted or moved. Nothing has been shared.',
    exactly: {
      circle: 'This is exactly what your friends will see.',
      therapist: 'This is exactly what your therapist will see.',
    },
    hiddenNameCount: (name, count) => `${name}’s name is hidden in ${pluralize(count, 'place')}.`,
    noNameFound: (name) => `We didn’t find “${name}” here, so check for other names.`,
    visibleName: (word) =>
      `“${word}” still shows, since it can be an everyday word. Tap it if it’s the name.`,
    tapToHide: 'Tap any word to hide it everywhere.',
    hiddenWords: (count) => (count === 0 ? 'Hide a word' : `Hidden words (${count})`),
    hiddenWordsShort: (count) => (count === 0 ? 'Hide' : `Hidden (${count})`),
    hiddenWordsTitle: 'Hidden words',
    hiddenWordsSubtitle: 'Each shows as [hidden]. Think of names, places and nicknames.',
    wordToHide: 'Word to hide',
    wordRequired: 'Type the word first.',
    hideWord: 'Hide this word',
    showWord: (word) => `Show “${word}” again`,
    hiddenWordLimit: (limit) => `You can hide up to ${limit} words.`,
    missingEntry: 'One of these entries isn’t in your backup. Go back and choose again.',
    expiryNote: (days) => `Expires in ${pluralize(days, 'day')}. You can turn it off any time.`,
    create: 'Create link',
  },

  /** The words of the public pages, which the preview repeats. */
  snapshot: {
    title: 'What you shared',
    subtitle: 'Later edits and deletions don’t change it',
    overline: { circle: 'A friend asks', therapist: 'Shared by a client' },
    defaultHeading: { circle: 'What’s your honest read?', therapist: 'Selected diary entries' },
    about: (name) => `About ${name}`,
    confidenceNote: (date) =>
      `Shared with you in confidence. This link expires on ${preventWrapping(date)}.`,
    patternsTitle: 'Pattern counts',
    patternColumn: 'Pattern',
    windowColumn: (days) => `${days}\ndays`,
    totalColumn: 'All',
    windowCount: (count, days) => `${count} in ${days} days`,
    totalCount: (count) => `${count} in all`,
    patternsNote: (date) =>
      `From the selected entries alone, counted back from ${date}. Labels are automatic unless the writer changed them.`,
  },

  responses: {
    title: { circle: 'Responses', therapist: 'Therapist view' },
    capacity: (count, limit) => `${count} of ${limit}`,
    youAsked: 'You asked',
    youShared: 'You shared',
    spread: (counts) => `${counts.map(preventWrapping).join(', ')}. These reads are their own.`,
    waiting: 'No reads yet. They’ll appear here as your friends answer.',
    closed: 'This link closed without any reads.',
    readOnly: 'This page is read-only, so there are no responses.',
    standsOut: 'What stands out',
    wantYouToKnow: 'Wants you to know',
    reflect: 'Reflect on this',
    remove: (nickname) => `Remove ${nickname}’s read`,
    removeTitle: 'Remove this read?',
    removeMessage: 'It’s erased for good, and your friend isn’t told.',
    removeConfirm: 'Remove',
    removedToast: 'Read removed',
  },

  actions: {
    title: 'This share',
    send: 'Send the link again',
    view: 'See what you shared',
    revoke: 'Turn off link',
    revokeTitle: 'Turn off this link?',
    revokeMessage:
      'It stops working at once and can’t be turned back on. You keep any reads. Copies that people already made stay with them.',
    revokedToast: 'Link turned off',
    delete: 'Delete share',
    deleteTitle: 'Delete this share?',
    deleteMessage:
      'The link stops working, and any reads are erased. Your entries stay in your diary.',
    deletedToast: 'Share deleted',
  },

  deletion: {
    entryWarning: (count) =>
      `This entry is in ${pluralize(count, 'active share')}. People with the link can still read it after you delete it.`,
    diaryWarning: (count) =>
      `This diary is in ${pluralize(count, 'active share')}. People with the link can still read those entries after you delete it.`,
    revoke: (count) =>
      `Turn off ${{ 1: 'the link', 2: 'both links' }[count] ?? `all ${count} links`} too`,
    revokeFailed:
      'We couldn’t turn the link off, so nothing was deleted. Check your connection and try again.',
  },

  errors: {
    preview_changed: 'Something changed since your preview. Have another look before you share.',
  },
};
