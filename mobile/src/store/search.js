/** Filters a diary on the phone. Each entry's text is folded once, not once per keystroke. */
import { getLocalDate } from '../utils/localDate';
import { foldText, parseSearchTerms } from '../utils/searchText';

const foldedTextByEntry = new WeakMap();
const corpusByList = new WeakMap();

function getFoldedText(entry) {
  if (!foldedTextByEntry.has(entry)) foldedTextByEntry.set(entry, foldText(entry.text));
  return foldedTextByEntry.get(entry);
}

/** Joins the folded texts with a newline, which no term contains, and notes where each ends. */
function getCorpus(entries) {
  if (!corpusByList.has(entries)) {
    const texts = entries.map(getFoldedText);
    let offset = 0;
    const endOffsets = texts.map((text) => (offset += text.length + 1));
    corpusByList.set(entries, { texts, endOffsets, joinedText: texts.join('\n') });
  }
  return corpusByList.get(entries);
}

/** One native scan for the longest term is several times faster than a call per entry. */
function filterByTerms(entries, terms) {
  const { texts, endOffsets, joinedText } = getCorpus(entries);
  const [longestTerm, ...otherTerms] = terms.sort((first, second) => second.length - first.length);
  const matches = [];
  let index = 0;
  let offset = joinedText.indexOf(longestTerm);
  while (offset !== -1) {
    while (endOffsets[index] <= offset) index += 1;
    let isMatch = true;
    for (let termIndex = 0; isMatch && termIndex < otherTerms.length; termIndex += 1) {
      isMatch = texts[index].includes(otherTerms[termIndex]);
    }
    if (isMatch) matches.push(entries[index]);
    offset = joinedText.indexOf(longestTerm, endOffsets[index]);
  }
  return matches;
}

function filterByLabel(entries, field, labels) {
  return labels?.length ? entries.filter((entry) => labels.includes(entry[field])) : entries;
}

/**
 * Returns the entries that pass every given filter, in their original order.
 * `fromDate` and `toDate` are inclusive 'YYYY-MM-DD' local dates.
 */
export function searchEntries(entries, { query, dimensions, lifeAreas, kinds, fromDate, toDate }) {
  const terms = parseSearchTerms(query ?? '');
  let matches = terms.length > 0 ? filterByTerms(entries, terms) : entries;
  matches = filterByLabel(matches, 'dimension', dimensions);
  matches = filterByLabel(matches, 'lifeArea', lifeAreas);
  matches = filterByLabel(matches, 'kind', kinds);
  if (fromDate) matches = matches.filter((entry) => getLocalDate(entry.occurredAt) >= fromDate);
  if (toDate) matches = matches.filter((entry) => getLocalDate(entry.occurredAt) <= toDate);
  return matches;
}
