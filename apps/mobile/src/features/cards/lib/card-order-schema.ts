import { z } from 'zod';

import { addressSchema } from '@/shared/address';
import { holderNameSchema } from '@/shared/cards';

const commonFields = { accountId: z.string(), holderName: holderNameSchema };

export const cardOrderSchema = z.discriminatedUnion('kind', [
  z.object({ ...commonFields, kind: z.literal('virtual') }),
  z.object({ ...commonFields, kind: z.literal('physical'), address: addressSchema }),
]);

export type CardOrderValues = z.infer<typeof cardOrderSchema>;
