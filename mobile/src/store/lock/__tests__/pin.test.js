import { isPredictablePin } from '../pin';

test.each(['000000', '121212', '123123', '123456', '567890', '654321', '112233'])(
  '%s is predictable',
  (digits) => {
    expect(isPredictablePin(digits)).toBe(true);
  },
);

test.each(['482915', '110011', '123457'])('%s is not predictable', (digits) => {
  expect(isPredictablePin(digits)).toBe(false);
});
