export {
  receiveUser,
  selectIsReturningUser,
  selectSessionStatus,
  selectSignOutReason,
  selectUser,
} from './slice';
export { eraseLocalAccount, retryLoad, signIn, signOut, signUp, startApp } from './thunks';
