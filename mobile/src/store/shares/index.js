export * from './draft';
export * from './limits';
export * from './selectors';
export * from './thunks';
