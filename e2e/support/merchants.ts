import type { Simulator } from './simulator';

export type TestMerchant = { id: string; code: string; link: string };

/** Creates an accredited merchant. */
export function createMerchant(simulator: Simulator, name = 'Padaria Aurora'): Promise<TestMerchant> {
  return simulator.post('/merchants', { name });
}
