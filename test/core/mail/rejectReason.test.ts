import { applyRejectGround } from '../../../src/core/mail/rejectReason';

const GROUNDS = ['Not a party.', 'Unclear.'];

test.each([
  ['', 'Unclear. '],
  ['Page 3 is missing.', 'Unclear. Page 3 is missing.'],
  ['Not a party. Page 3 is missing.', 'Unclear. Page 3 is missing.'],
  ['Unclear. ', 'Unclear. '],
])('turns the reason "%s" into "%s"', (reason, expected) => {
  expect(applyRejectGround(reason, 'Unclear.', GROUNDS)).toBe(expected);
});
