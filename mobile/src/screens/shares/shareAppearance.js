/** How a share's type, status and reads are shown. */
import { strings } from '../../i18n';
import { getShareStatus } from '../../store/shares';
import { formatShortDate } from '../../utils/formatDate';
import { countDaysBetween, formatOccurredAt, getLocalDate } from '../../utils/localDate';

export const TYPE_ICONS = { circle: 'people', therapist: 'document-text' };

/** Palette roles, in the order of the spread. */
export const READ_COLORS = {
  healthy: 'good',
  mixed: 'caption',
  concerning: 'hard',
  unsure: 'lifeArea',
};

/** The date of the UTC time `timestamp` in the phone's time zone. */
export const getPhoneDate = (timestamp) => getLocalDate(formatOccurredAt(new Date(timestamp)));

/** "expires in 11 days" for an active share, and otherwise "shared 8 Jan". */
export function describeLifetime(share, today) {
  return getShareStatus(share) === 'active'
    ? strings.shares.expiresIn(countDaysBetween(today, getPhoneDate(share.expiresAt)))
    : strings.shares.sharedOn(formatShortDate(getPhoneDate(share.createdAt), today));
}
