import cashPointsAsset from '@assets/map/cash-points.geojson';

import type { CashPoint, CashPointService } from '../cash-points/cash-point';
import { deserializeCashPoints } from '../cash-points/cash-point-geojson';
import { openBundledFile } from './bundled-file';

/** The list is an asset rather than a module, so it is not part of the bytecode that start-up loads. */
export async function readBundledCashPoints(assetModule: number): Promise<CashPoint[]> {
  const file = await openBundledFile(assetModule);
  return deserializeCashPoints(await file.text());
}

export const cashPoints: CashPointService = {
  isSample: false,
  loadCashPoints: () => readBundledCashPoints(cashPointsAsset),
};
