export * from './drafts';
export * from './limits';
export * from './selectors';
export * from './supportNotices';
export * from './thunks';
