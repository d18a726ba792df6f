/** Text matching that ignores case, accents, quote style and emoji presentation. */

const PRINTABLE_ASCII = /^[ -~]*$/;
// Combining accents, variation selectors and emoji skin tones.
const IGNORED_MARKS = /[\u0300-\u036f]|\ufe0e|\ufe0f|\ud83c[\udffb-\udfff]/g;
const SINGLE_QUOTES = /[‘’‚‛‹›ʼ´′]/g;
const DOUBLE_QUOTES = /[“”„‟«»″]/g;
// Letters that Unicode normalization does not reduce to a base letter.
const LETTER_FOLDS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ' };
const FOLDED_LETTERS = new RegExp(`[${Object.keys(LETTER_FOLDS).join('')}]`, 'g');

export function foldText(text) {
  if (PRINTABLE_ASCII.test(text)) return text.toLowerCase();
  return text
    .replace(SINGLE_QUOTES, "'")
    .replace(DOUBLE_QUOTES, '"')
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_MARKS, '')
    .replace(FOLDED_LETTERS, (letter) => LETTER_FOLDS[letter]);
}

/** Splits `query` into folded terms. A text matches when it contains every term. */
export function parseSearchTerms(query) {
  return foldText(query).split(/\s+/).filter(Boolean);
}

/** Folds `text`, and gives for each folded code unit the range of `text` that it came from. */
function foldWithSourceRanges(text) {
  const sourceRanges = [];
  let foldedText = '';
  let offset = 0;
  for (const character of text) {
    const foldedCharacter = foldText(character);
    const range = [offset, offset + character.length];
    offset += character.length;
    // An ignored mark belongs to the preceding character, so that a range never splits the two.
    if (!foldedCharacter && sourceRanges.length > 0) sourceRanges.at(-1)[1] = offset;
    for (let index = 0; index < foldedCharacter.length; index += 1) sourceRanges.push(range);
    foldedText += foldedCharacter;
  }
  return { foldedText, sourceRanges };
}

function mergeRanges(ranges) {
  const mergedRanges = [];
  for (const [start, end] of ranges.sort((first, second) => first[0] - second[0])) {
    const lastRange = mergedRanges.at(-1);
    if (lastRange && start <= lastRange[1]) lastRange[1] = Math.max(lastRange[1], end);
    else mergedRanges.push([start, end]);
  }
  return mergedRanges;
}

/** Returns the sorted, disjoint [start, end) ranges of `text` that match `query`. */
export function findMatchRanges(text, query) {
  const terms = parseSearchTerms(query);
  if (terms.length === 0) return [];
  const { foldedText, sourceRanges } = foldWithSourceRanges(text);
  // Terms that appear in the typed order are highlighted as one phrase.
  const phrase = terms.join(' ');
  const ranges = [];
  for (const term of foldedText.includes(phrase) ? [phrase] : terms) {
    let index = foldedText.indexOf(term);
    while (index !== -1) {
      ranges.push([sourceRanges[index][0], sourceRanges[index + term.length - 1][1]]);
      index = foldedText.indexOf(term, index + term.length);
    }
  }
  return mergeRanges(ranges);
}
