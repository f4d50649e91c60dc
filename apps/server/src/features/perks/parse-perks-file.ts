import { CATEGORIES } from '@corporate-card/core/categories';
import type { Perk } from '@corporate-card/core/schemas/perks';
import { createLineSchema } from '@corporate-card/core/schemas/primitives';
import { z } from 'zod';
import { DomainError } from '../../errors.ts';

const MAX_PERK_COUNT = 200;

const descriptionSchema = z
  .string()
  .overwrite((text) => text.replace(/\r\n?/g, '\n'))
  .trim()
  .min(1)
  .max(2000)
  .regex(/^(?:\n|[^\p{Cc}\p{Cs}])*$/u, 'Must not contain control characters other than line breaks');

const textSchema = z.strictObject({
  title: createLineSchema(80),
  benefit: createLineSchema(24),
  description: descriptionSchema,
});

const perkSchema = z.strictObject({
  id: createLineSchema(60),
  partnerName: createLineSchema(60),
  category: z.string().trim().toLowerCase().pipe(z.enum(CATEGORIES)),
  texts: z.strictObject({ en: textSchema, de: textSchema }),
  url: createLineSchema(2000)
    .pipe(z.url({ protocol: /^https$/, normalize: true, error: 'Expected an https URL' }))
    .nullable()
    .default(null),
  promoCode: createLineSchema(40).nullable().default(null),
  validUntil: z.string().trim().pipe(z.iso.date('Expected a date as YYYY-MM-DD')).nullable().default(null),
});

const perksSchema = z.array(perkSchema).max(MAX_PERK_COUNT);

function parseJson(content: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(content));
  } catch (cause) {
    const reason = cause instanceof Error ? cause.message : String(cause);
    throw new DomainError('validation_failed', `Expected a JSON file in UTF-8: ${reason}`, { cause });
  }
}

export function parsePerksFile(content: Uint8Array): Perk[] {
  const result = perksSchema.safeParse(parseJson(content));
  if (!result.success) {
    const issues = result.error.issues.slice(0, 5);
    const messages = issues.map(({ path, message }) => `perks${z.core.toDotPath(path)}: ${message}`);
    throw new DomainError('validation_failed', messages.join('; '));
  }

  const ids = result.data.map(({ id }) => id);
  const duplicateIndex = ids.findIndex((id, index) => ids.indexOf(id) !== index);
  if (duplicateIndex >= 0) {
    throw new DomainError(
      'validation_failed',
      `perks[${duplicateIndex}].id: An earlier perk has the same id`,
    );
  }
  return result.data;
}
