/** Filters a diary on the phone. Each entry's text is folded once, not once per keystroke. */
import { getLocalDate } from '../utils/localDate';
import { foldText, parseSearchTerms } from '../utils/searchText';

const foldedTextByEntry = new WeakMap();
const foldedTextsByList = new WeakMap();

function getFoldedText(entry) {
  if (!foldedTextByEntry.has(entry)) foldedTextByEntry.set(entry, foldText(entry.text));
  return foldedTextByEntry.get(entry);
}

function filterByTerms(entries, [firstTerm, ...otherTerms]) {
  if (!foldedTextsByList.has(entries)) foldedTextsByList.set(entries, entries.map(getFoldedText));
  const foldedTexts = foldedTextsByList.get(entries);
  const hasOtherTerms = (text) => otherTerms.every((term) => text.includes(term));
  const matches = [];
  // An indexed loop, because a callback per entry costs more than the comparison on Hermes.
  for (let index = 0; index < foldedTexts.length; index += 1) {
    const text = foldedTexts[index];
    if (text.includes(firstTerm) && (otherTerms.length === 0 || hasOtherTerms(text))) {
      matches.push(entries[index]);
    }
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
