import { isCrisisEntry } from '../../utils/crisis';
import { foldText } from '../../utils/searchText';

/** Bounds the work after a save, whatever the diary's length. */
const MAX_CANDIDATE_COUNT = 500;
const MIN_SHARED_STEMS = 2;
const MIN_SIMILARITY = 0.4;
const MIN_WORD_LENGTH = 3;

const WORD_SEPARATORS = /'s\b|[\s.,!?;:"()/*—–-]+/;
const SUFFIX = /(ing|ed|es|e|s)$/;
const STOP_WORDS = new Set(
  `about after again all and any are been before but came can cant could couldnt day did didnt does
  doesnt dont even feel felt for from get got had has have hed her hers him his how ill into isnt
  its ive just last like made more much night not now off one our out over really said say says she
  shed some still than that the their them then there they this today told tonight too very was
  wasnt went were what when where which while who why will with without wont would wouldnt yesterday
  you your`.split(/\s+/),
);

function extractStems(text) {
  const words = foldText(text)
    .split(WORD_SEPARATORS)
    .map((word) => word.replaceAll("'", ''))
    .filter((word) => word.length >= MIN_WORD_LENGTH && !STOP_WORDS.has(word));
  return new Set(
    words.map((word) => (word.length > MIN_WORD_LENGTH ? word.replace(SUFFIX, '') : word)),
  );
}

/** Returns the cosine similarity of `stems` and the stems of `text`, or 0 if few are shared. */
function measureSimilarity(stems, text) {
  const otherStems = extractStems(text);
  const sharedCount = stems.filter((stem) => otherStems.has(stem)).length;
  if (sharedCount < MIN_SHARED_STEMS) return 0;
  return sharedCount / Math.sqrt(stems.length * otherStems.size);
}

/**
 * Returns the earlier entry whose wording is closest to that of `entry`, or undefined. The words of
 * `personName` do not count, the newest wins a tie, and a crisis entry is never returned.
 */
export default function findSimilarEntry(entry, diaryEntries, personName) {
  const nameStems = extractStems(personName);
  const stems = [...extractStems(entry.text)].filter((stem) => !nameStems.has(stem));
  const startIndex = diaryEntries.indexOf(entry) + 1;
  return diaryEntries
    .slice(startIndex, startIndex + MAX_CANDIDATE_COUNT)
    .map((candidate) => ({ candidate, similarity: measureSimilarity(stems, candidate.text) }))
    .filter(({ similarity }) => similarity >= MIN_SIMILARITY)
    .sort((first, second) => second.similarity - first.similarity)
    .find(({ candidate }) => !isCrisisEntry(candidate))?.candidate;
}
