import { z } from 'zod';
import { CATEGORIES } from '../categories.ts';

const perkTextSchema = z.object({
  title: z.string(),
  benefit: z.string().describe('A short label, such as "20% off"'),
  description: z.string().describe('Plain text; may contain line breaks'),
});

const perkSchema = z.object({
  id: z.string(),
  partnerName: z.string(),
  category: z.enum(CATEGORIES),
  texts: z.object({ en: perkTextSchema, de: perkTextSchema }),
  url: z.string().nullable().describe('The https page on which the perk is redeemed'),
  promoCode: z.string().nullable(),
  validUntil: z.iso.date().nullable(),
});
export type Perk = z.infer<typeof perkSchema>;

export const perkListSchema = z.object({ items: z.array(perkSchema), nextCursor: z.null() });
