import account from './en/account';
import auth from './en/auth';
import common from './en/common';
import diary from './en/diary';
import entries from './en/entries';
import errors from './en/errors';
import labels from './en/labels';
import lock from './en/lock';
import patterns from './en/patterns';
import reflection from './en/reflection';
import relationships from './en/relationships';
import settings from './en/settings';
import shares from './en/shares';
import subscription from './en/subscription';
import suggestions from './en/suggestions';
import support from './en/support';
import validation from './en/validation';

/** All text that users see. A value is a string, or a function of the values that it mentions. */
export const strings = {
  account,
  auth,
  common,
  diary,
  entries,
  errors,
  labels,
  lock,
  patterns,
  reflection,
  relationships,
  settings,
  shares,
  subscription,
  suggestions,
  support,
  validation,
};

/** A feature's dictionary holds the sentences for its own error codes. */
const messagesByCode = Object.assign(
  {},
  errors,
  ...Object.values(strings).map((feature) => feature.errors),
);

/** Returns the sentence for a failed request (an ApiError) or a failed write to the device. */
export function describeError(error) {
  if (Object.hasOwn(messagesByCode, error.code)) return messagesByCode[error.code];
  if (!error.status) return errors.device;
  return error.status >= 500 ? errors.server : errors.request;
}
