/** The server's session limits, repeated so that the app can state them before it sends. */
import { addMonths, format, parseISO } from 'date-fns';

export const FREE_SESSION_COUNT = 5;
export const MAX_MESSAGE_LENGTH = 2000;
const SESSION_DURATION_MS = 24 * 60 * 60 * 1000;
const MAX_TURN_COUNT = 60;

const getMonthStart = (localDate) => `${localDate.slice(0, 7)}-01`;

/** Returns null when there is no limit. The stored count expires with its month, also offline. */
export function countFreeSessionsLeft(user, today) {
  if (!user || user.tier === 'paid') return null;
  const usedCount = user.monthStart < getMonthStart(today) ? 0 : user.sessionsThisMonth;
  return Math.max(0, FREE_SESSION_COUNT - usedCount);
}

/** Returns the 'YYYY-MM-DD' date on which the count restarts. */
export function getNextMonthStart(today) {
  return format(addMonths(parseISO(getMonthStart(today)), 1), 'yyyy-MM-dd');
}

/** `isClosed` records the server's refusal, which overrides the phone's clock. */
export function isReflectionOpen({ isClosed, startedAt, turns }) {
  const hasExpired = Date.now() >= Date.parse(startedAt) + SESSION_DURATION_MS;
  return !isClosed && !hasExpired && turns.length < MAX_TURN_COUNT;
}
