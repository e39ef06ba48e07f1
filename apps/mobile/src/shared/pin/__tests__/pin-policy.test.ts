import { findPinWeakness } from '../pin-policy';

it.each([
  ['111111', 'repeated'],
  ['121212', 'repeated'],
  ['123123', 'repeated'],
  ['123456', 'sequence'],
  ['890123', 'sequence'],
  ['654321', 'sequence'],
  ['230490', 'birthDate'],
  ['041990', 'birthDate'],
  ['482915', null],
])('classifies %s as %s', (pin, expectedWeakness) => {
  expect(findPinWeakness(pin, '1990-04-23')).toBe(expectedWeakness);
});
