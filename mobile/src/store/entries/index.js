export { selectDiaryEntries, selectEntryById, selectOrphanedEntries } from './selectors';
export * from './thunks';
