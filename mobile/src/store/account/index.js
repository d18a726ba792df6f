export * from './recoveryOffer';
export * from './thunks';
