/** Filters a diary on the phone. Each entry's text is folded once, not once per keystroke. */
import { getLocalDate } from '../utils/localDate';
import { foldText, parseSearchTerms } from '../utils/searchText';

const foldedTextByEntry = new WeakMap();
const searchesByList = new WeakMap();

function getFoldedText(entry) {
  let text = foldedTextByEntry.get(entry);
  if (text === undefined) {
    text = foldText(entry.text);
    foldedTextByEntry.set(entry, text);
  }
  return text;
}

/** A search is `{terms, entries, texts}`: the entries that hold every term, and their folded texts. */
function narrowSearch({ terms, entries, texts }, term) {
  const search = { terms: [...terms, term], entries: [], texts: [] };
  // On Hermes, this loop is several times faster than `filter`.
  for (let index = 0, count = 0; index < texts.length; index += 1) {
    if (!texts[index].includes(term)) continue;
    search.entries[count] = entries[index];
    search.texts[count] = texts[index];
    count += 1;
  }
  return search;
}

/** Typing extends a query, so a keystroke usually has to scan only the previous matches. */
function filterByTerms(entries, terms) {
  if (!searchesByList.has(entries)) {
    const unfiltered = { terms: [], entries, texts: entries.map(getFoldedText) };
    searchesByList.set(entries, { unfiltered, latest: unfiltered });
  }
  const searches = searchesByList.get(entries);
  const isImplied = (previousTerm) => terms.some((term) => term.includes(previousTerm));
  const start = searches.latest.terms.every(isImplied) ? searches.latest : searches.unfiltered;
  const newTerms = terms.filter((term) => !start.terms.includes(term));
  searches.latest = newTerms.reduce(narrowSearch, start);
  return searches.latest.entries;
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
