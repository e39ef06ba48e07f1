import { EMPTY_FILTER, filterCashPoints } from '../lib/cash-point-filter';
import { createLocalTimeLookup, getOpeningStatus } from '../lib/opening-hours';
import { buildCashPoint } from './cash-point-factory';

function createLookupAtBrasiliaTime(time) {
  return createLocalTimeLookup(new Date(`2027-01-11T${time}:00-03:00`));
}

describe('getOpeningStatus', () => {
  it.each([
    ['08:00', '18:00', '07:59', 'closed'],
    ['08:00', '18:00', '08:00', 'open'],
    ['08:00', '18:00', '18:00', 'closed'],
    ['08:00', '24:00', '23:59', 'open'],
    ['08:00', '24:00', '00:00', 'closed'],
    ['18:00', '02:00', '00:30', 'open'],
    ['18:00', '02:00', '02:00', 'closed'],
    ['00:00', '24:00', '03:00', 'alwaysOpen'],
  ])('reports %s-%s at %s as %s', (opensAt, closesAt, time, expectedStatus) => {
    const cashPoint = buildCashPoint({ opensAt, closesAt });

    expect(getOpeningStatus(cashPoint, createLookupAtBrasiliaTime(time))).toBe(expectedStatus);
  });

  it.each([
    ['SP', 'closed'],
    ['AM', 'closed'],
    ['AC', 'open'],
  ] as const)('reports a point in %s that closes at 18:00 as %s at 19:30 in Brasília', (state, expectedStatus) => {
    const cashPoint = buildCashPoint({ state, opensAt: '08:00', closesAt: '18:00' });

    expect(getOpeningStatus(cashPoint, createLookupAtBrasiliaTime('19:30'))).toBe(expectedStatus);
  });
});

describe('filterCashPoints', () => {
  const cashPoints = [
    buildCashPoint({ id: 'atm', category: 'atm' }),
    buildCashPoint({ id: 'lottery', category: 'lottery', opensAt: '08:00', closesAt: '18:00' }),
    buildCashPoint({ id: 'pharmacy', category: 'pharmacy', opensAt: '07:00', closesAt: '22:00' }),
  ];

  it.each([
    [{}, ['atm', 'lottery', 'pharmacy']],
    [{ isOpenNow: true }, ['atm', 'pharmacy']],
    [{ isAlwaysOpen: true }, ['atm']],
    [{ categories: ['lottery', 'pharmacy'] }, ['lottery', 'pharmacy']],
    [{ isOpenNow: true, categories: ['lottery'] }, []],
  ])('applies %j at 20:00', (filter, expectedIds) => {
    const matches = filterCashPoints(cashPoints, { ...EMPTY_FILTER, ...filter }, createLookupAtBrasiliaTime('20:00'));

    expect(matches.map(({ id }) => id)).toEqual(expectedIds);
  });
});
