/**
 * Offline crisis detection. backend/tuckleaf/classifier/crisis_phrases.py implements the same
 * algorithm and describes the phrase list's format; both run one file of test vectors.
 */
import phrases from '../api/generated/crisisPhrases.json';

const WINDOW_LENGTH = 30;
const PREFIX_LENGTH = 4;
const LENGTH_SMOOTHING = 3;

function compilePatterns(patterns, { prefix = '', flags } = {}) {
  const source = ` (?:${prefix})(?:${patterns.join('|')})(?= )`;
  const expandTerm = (_, name) => `(?:${phrases.terms[name]})`;
  return new RegExp(source.replace(/\{([a-z_]+)\}/g, expandTerm), flags);
}

const IGNORED = compilePatterns(phrases.ignored, { flags: 'g' });
// One alternation of all these patterns runs several times slower than separate expressions.
const ABUSE_PATTERNS = phrases.patterns.abuse.map((pattern) => compilePatterns([pattern]));
const SELF_HARM = compilePatterns(phrases.patterns.self_harm);
const THIRD_PARTY_SELF_HARM = compilePatterns(phrases.patterns.self_harm, {
  prefix: phrases.third_party_prefix,
  flags: 'g',
});
const WEIGHTS = new Map(Object.entries(phrases.weights));

const splitWords = (text) => text.match(/[a-z0-9]+/g) ?? [];

/** Returns space-delimited words. " . " ends each sentence and replaces each ignored phrase. */
function normalizeText(text) {
  const sentences = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’ʼ`]/g, '')
    .split(/[.!?]+/);
  const joinedText = sentences.map((sentence) => splitWords(sentence).join(' ')).join(' . ');
  return ` ${joinedText} . `.replace(IGNORED, ' .');
}

function splitWindows(words) {
  const stride = WINDOW_LENGTH / 2;
  const windowCount = words.length && Math.max(Math.ceil(words.length / stride) - 1, 1);
  return Array.from({ length: windowCount }, (_, index) =>
    words.slice(index * stride, index * stride + WINDOW_LENGTH),
  );
}

function extractPhrases(words) {
  const prefixes = words
    .filter((word) => word.length >= PREFIX_LENGTH)
    .map((word) => `${word.slice(0, PREFIX_LENGTH)}*`);
  const pairs = words.slice(1).map((word, index) => `${words[index]} ${word}`);
  return [...new Set([...words, ...prefixes, ...pairs])];
}

function scoreWindow(words) {
  const weights = extractPhrases(words).map((phrase) => WEIGHTS.get(phrase) ?? [0, 0]);
  const norm = Math.sqrt(words.length + LENGTH_SMOOTHING);
  const [crisisScore, selfHarmScore] = phrases.bias.map(
    (bias, index) => weights.reduce((sum, pair) => sum + pair[index], 0) / norm + bias,
  );
  if (crisisScore <= 0) return null;
  return selfHarmScore > 0 ? 'self_harm' : 'abuse';
}

/** Returns 'self_harm' for the writer's own, 'abuse' for any other crisis, or null. */
export function detectCrisis(text) {
  const normalizedText = normalizeText(text);
  const hasSelfHarm = SELF_HARM.test(normalizedText);
  if (hasSelfHarm && SELF_HARM.test(normalizedText.replace(THIRD_PARTY_SELF_HARM, ' .'))) {
    return 'self_harm';
  }
  if (hasSelfHarm || ABUSE_PATTERNS.some((pattern) => pattern.test(normalizedText))) return 'abuse';
  const kinds = normalizedText.split('.').map(splitWords).flatMap(splitWindows).map(scoreWindow);
  return ['self_harm', 'abuse'].find((crisisKind) => kinds.includes(crisisKind)) ?? null;
}

// Keyed weakly, so that no diary text stays in memory after its entry is released.
const matchByEntry = new WeakMap();

/** Whether the server or the phone's own phrase list flags the entry. */
export function isCrisisEntry(entry) {
  if (entry.isCrisis) return true;
  if (matchByEntry.get(entry)?.text !== entry.text) {
    matchByEntry.set(entry, { text: entry.text, isMatch: detectCrisis(entry.text) !== null });
  }
  return matchByEntry.get(entry).isMatch;
}
