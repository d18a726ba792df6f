import phrases from '../api/generated/crisisPhrases.json';

/** Returns 'self_harm', 'abuse' or null, from the phrase list alone. */
export function detectCrisis(text) {
  const paddedText = ` ${text.toLowerCase().replace(/['’]/g, '').replace(/\W+/g, ' ')} `;
  const hasPhrase = (phrase) => paddedText.includes(` ${phrase} `);
  return Object.keys(phrases).find((crisisKind) => phrases[crisisKind].some(hasPhrase)) ?? null;
}

/** Whether the server or the phone's own phrase list flags the entry. */
export function isCrisisEntry(entry) {
  return Boolean(entry.isCrisis) || detectCrisis(entry.text) !== null;
}
