import phrases from '../api/generated/crisisPhrases.json';

function compilePatterns(patterns, flags) {
  const source = patterns
    .join('|')
    .replace(/\{([a-z_]+)\}/g, (_, name) => `(?:${phrases.terms[name]})`);
  return new RegExp(` (?:${source})(?= )`, flags);
}

const IGNORED_PATTERN = compilePatterns(phrases.ignored, 'g');
const PATTERNS = Object.entries(phrases.patterns).map(([crisisKind, patterns]) => ({
  crisisKind,
  pattern: compilePatterns(patterns),
}));

function normalizeText(text) {
  const sentences = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’ʼ`]/g, '')
    .split(/[.!?]+/);
  return ` ${sentences.map((part) => (part.match(/[a-z0-9]+/g) ?? []).join(' ')).join(' . ')} `;
}

/** Returns 'self_harm', 'abuse' or null, from the phrase list alone. */
export function detectCrisis(text) {
  const literalText = normalizeText(text).replace(IGNORED_PATTERN, ' .');
  return PATTERNS.find(({ pattern }) => pattern.test(literalText))?.crisisKind ?? null;
}

/** Whether the server or the phone's own phrase list flags the entry. */
export function isCrisisEntry(entry) {
  return Boolean(entry.isCrisis) || detectCrisis(entry.text) !== null;
}
