/** When the home screen offers to set up recovery. */
import { countDaysBetween, formatOccurredAt, getLocalDate } from '../../utils/localDate';
import { selectPreference, setPreference } from '../preferences';
import { selectUser } from '../session';

const DISMISSED_KEY = 'isRecoveryOfferDismissed';
const OFFER_DAY_COUNT = 7;

/** Excludes the day of sign-up, on which the app lock is offered. */
export function selectIsRecoveryOffered(state, today) {
  const { createdAt, isEmailConfirmed } = selectUser(state);
  if (isEmailConfirmed || selectPreference(state, DISMISSED_KEY)) return false;
  const dayCount = countDaysBetween(getLocalDate(formatOccurredAt(new Date(createdAt))), today);
  return dayCount >= 1 && dayCount <= OFFER_DAY_COUNT;
}

export const dismissRecoveryOffer = () => setPreference({ key: DISMISSED_KEY, value: true });
