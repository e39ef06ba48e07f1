import type { CashPointService } from '@/services/cash-points/cash-point';
import { deserializeCashPoints } from '@/services/cash-points/cash-point-geojson';

import sampleCashPointsAsset from '../cash-points/sample-cash-points.geojson';
import { fetchAsset } from './fetch-asset';

export const cashPoints: CashPointService = {
  isSample: true,

  async loadCashPoints() {
    const response = await fetchAsset(sampleCashPointsAsset);
    return deserializeCashPoints(await response.text());
  },
};
