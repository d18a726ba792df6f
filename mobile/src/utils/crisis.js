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

function compilePatternSet(patterns) {
  return {
    // One alternation of all these patterns runs several times slower than separate expressions.
    abuse: patterns.abuse.map((pattern) => compilePatterns([pattern])),
    selfHarm: compilePatterns(patterns.self_harm),
    thirdParty: compilePatterns(patterns.self_harm, {
      prefix: phrases.third_party_prefix,
      flags: 'g',
    }),
  };
}

const IGNORED = compilePatterns(phrases.ignored, { flags: 'g' });
const CERTAIN_PATTERNS = compilePatternSet(phrases.certain_patterns);
const PATTERNS = compilePatternSet(phrases.patterns);
const WEIGHTS = new Map(Object.entries(phrases.weights));

function matchKind({ abuse, selfHarm, thirdParty }, literalText) {
  if (!selfHarm.test(literalText)) {
    return abuse.some((pattern) => pattern.test(literalText)) ? 'abuse' : null;
  }
  return selfHarm.test(literalText.replace(thirdParty, ' .')) ? 'self_harm' : 'abuse';
}

/** Returns the folded words of each sentence that has any. */
function splitSentences(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’ʼ`]/g, '')
    .split(/[.!?]+/)
    .map((sentence) => sentence.match(/[a-z0-9]+/g))
    .filter(Boolean);
}

function splitWindows(sentence) {
  const stride = WINDOW_LENGTH / 2;
  const windowCount = Math.max(Math.ceil(sentence.length / stride) - 1, 1);
  return Array.from({ length: windowCount }, (_, index) =>
    sentence.slice(index * stride, index * stride + WINDOW_LENGTH),
  );
}

const joinWords = (words) => ` ${words.join(' ')} . `;

function extractPatternPhrases(words) {
  const text = joinWords(words);
  const literalText = text.replace(IGNORED, ' .');
  const names = [literalText !== text && 'ignored', matchKind(PATTERNS, literalText)];
  return names.filter(Boolean).map((name) => `#${name}`);
}

function extractWordPhrases(words) {
  const prefixes = words
    .filter((word) => word.length >= PREFIX_LENGTH)
    .map((word) => `${word.slice(0, PREFIX_LENGTH)}*`);
  const pairs = words.slice(1).map((word, index) => `${words[index]} ${word}`);
  return [...new Set([...words, ...prefixes, ...pairs])];
}

const sumWeights = (matchedPhrases, column) =>
  matchedPhrases.reduce((sum, phrase) => sum + (WEIGHTS.get(phrase)?.[column] ?? 0), 0);

/** Returns the crisis and self-harm scores. */
function computeScores(words) {
  const wordPhrases = extractWordPhrases(words);
  const patternPhrases = extractPatternPhrases(words);
  const norm = Math.sqrt(words.length + LENGTH_SMOOTHING);
  return phrases.bias.map(
    (bias, column) =>
      sumWeights(wordPhrases, column) / norm + sumWeights(patternPhrases, column) + bias,
  );
}

/** Returns 'self_harm' for the writer's own, 'abuse' for any other crisis, or null. */
export function detectCrisis(text) {
  const sentences = splitSentences(text);
  if (sentences.length === 0) return null;
  const words = sentences.flatMap((sentence) => ['.', ...sentence]).slice(1);
  const certainKind = matchKind(CERTAIN_PATTERNS, joinWords(words).replace(IGNORED, ' .'));
  const windows = words.length <= WINDOW_LENGTH ? [words] : sentences.flatMap(splitWindows);
  const scores = windows.map(computeScores);
  if (certainKind === 'self_harm' || scores.some(([, score]) => score > 0)) return 'self_harm';
  return certainKind || scores.some(([score]) => score > 0) ? 'abuse' : null;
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
