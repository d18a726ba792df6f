import { useDeferredValue, useMemo, useState } from 'react';

import { searchEntries } from '../store/search';

export const NO_FILTERS = {
  dimensions: [],
  lifeAreas: [],
  kinds: [],
  fromDate: null,
  toDate: null,
};

/** Holds a query and filters over `entries`. Pass the result to SearchBar as `search`. */
export default function useEntrySearch(entries) {
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const appliedQuery = useDeferredValue(query.trim());

  const { dimensions, lifeAreas, kinds, fromDate, toDate } = filters;
  const filterCount =
    dimensions.length + lifeAreas.length + kinds.length + (fromDate || toDate ? 1 : 0);
  const isActive = appliedQuery !== '' || filterCount > 0;
  const results = useMemo(
    () => (isActive ? searchEntries(entries, { query: appliedQuery, ...filters }) : entries),
    [entries, isActive, appliedQuery, filters],
  );

  const clearSearch = () => {
    setQuery('');
    setFilters(NO_FILTERS);
  };

  return {
    query,
    setQuery,
    appliedQuery,
    filters,
    setFilters,
    filterCount,
    isActive,
    results,
    clearSearch,
  };
}
