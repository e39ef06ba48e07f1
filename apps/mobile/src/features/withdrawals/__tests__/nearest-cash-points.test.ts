import { calculateDistanceMeters, findNearestCashPoints } from '../lib/nearest-cash-points';
import { buildCashPoint } from './cash-point-factory';

const ORIGIN = { latitude: -22.9, longitude: -43.2 };

function buildPointsAtLatitudes(latitudes: Record<string, number>) {
  return Object.entries(latitudes).map(([id, latitude]) => buildCashPoint({ id, latitude, longitude: -43.2 }));
}

describe('calculateDistanceMeters', () => {
  it('gives 361 km from São Paulo to Rio de Janeiro', () => {
    const saoPaulo = { latitude: -23.5505, longitude: -46.6333 };
    const rioDeJaneiro = { latitude: -22.9068, longitude: -43.1729 };

    expect(Math.round(calculateDistanceMeters(saoPaulo, rioDeJaneiro) / 1000)).toBe(361);
  });
});

describe('findNearestCashPoints', () => {
  it('returns the nearest points in order of distance', () => {
    const cashPoints = buildPointsAtLatitudes({ fourth: -25, second: -22.8, third: -23.2, first: -22.91, fifth: -10 });

    const nearest = findNearestCashPoints(cashPoints, ORIGIN, 3);

    expect(nearest.map(({ id }) => id)).toEqual(['first', 'second', 'third']);
  });

  it('returns every point when there are fewer than the count', () => {
    const cashPoints = buildPointsAtLatitudes({ second: -25, first: -23 });

    expect(findNearestCashPoints(cashPoints, ORIGIN, 30).map(({ id }) => id)).toEqual(['first', 'second']);
  });

  it('accounts for a degree of longitude being shorter than one of latitude', () => {
    const north = buildCashPoint({ id: 'north', latitude: -21.9, longitude: -43.2 });
    const west = buildCashPoint({ id: 'west', latitude: -22.9, longitude: -44.25 });

    expect(findNearestCashPoints([north, west], ORIGIN, 1)).toEqual([west]);
  });
});
