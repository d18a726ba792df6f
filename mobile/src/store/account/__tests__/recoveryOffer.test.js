import { startSignedUpPhone } from '../../../../../dev/testing/testPhone';
import { getToday, shiftDate } from '../../../utils/localDate';
import { receiveUser } from '../../session';
import { dismissRecoveryOffer, selectIsRecoveryOffered } from '..';

const isOfferedAfter = (phone, dayCount) =>
  phone.select(selectIsRecoveryOffered, shiftDate(getToday(), dayCount));

beforeEach(() => jest.useFakeTimers());

test.each([
  [0, false],
  [1, true],
  [7, true],
  [8, false],
])('%i days after sign-up, recovery being offered is %s', async (dayCount, expected) => {
  expect(isOfferedAfter(await startSignedUpPhone(), dayCount)).toBe(expected);
});

test('a dismissed offer stays dismissed after a restart', async () => {
  const phone = await startSignedUpPhone();

  await phone.dispatch(dismissRecoveryOffer());

  expect(isOfferedAfter(await phone.restart(), 1)).toBe(false);
});

test('a confirmed address ends the offer', async () => {
  const phone = await startSignedUpPhone();

  await phone.dispatch(receiveUser({ isEmailConfirmed: true }));

  expect(isOfferedAfter(phone, 1)).toBe(false);
});
