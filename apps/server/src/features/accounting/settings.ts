import { getDefaultAccounts, getDefaultSchedule } from '@corporate-card/core/ledger-accounts';
import { getCalendarDate } from '@corporate-card/core/periods';
import {
  type AccountingSettings,
  type ExportSettings,
  updateAccountingSettingsSchema,
} from '@corporate-card/core/schemas/accounting';
import type { z } from 'zod';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { DomainError } from '../../errors.ts';
import type { Actor } from '../access/actor.ts';
import { recordAuditEvent } from '../audit/record-audit-event.ts';
import { getNextExportDate } from './export-schedule.ts';

type SettingsInput = z.output<typeof updateAccountingSettingsSchema>;

function applyDefaults(input: SettingsInput): ExportSettings {
  const defaults = getDefaultAccounts(input);
  return {
    ...input,
    schedule: input.schedule ?? getDefaultSchedule(input.exportTarget),
    cardAccount: input.cardAccount ?? defaults.cardAccount,
    cashbackAccount: input.cashbackAccount ?? defaults.cashbackAccount,
    categoryAccounts: { ...defaults.categoryAccounts, ...input.categoryAccounts },
  };
}

export async function getAccountingSettings(database: Database, actor: Actor): Promise<AccountingSettings> {
  const row = await database
    .selectFrom('accountingSettings')
    .select(['settings', 'nextExportOn'])
    .where('companyId', '=', actor.companyId)
    .executeTakeFirst();
  if (row) return { ...row.settings, isConfigured: true, nextExportOn: row.nextExportOn };

  const defaults = applyDefaults(updateAccountingSettingsSchema.parse({ exportTarget: 'csv' }));
  const exportTarget = actor.currency === 'EUR' ? 'datev' : 'csv';
  return { ...defaults, exportTarget, isConfigured: false, nextExportOn: null };
}

export async function updateAccountingSettings(
  context: ServerContext,
  actor: Actor,
  input: SettingsInput,
): Promise<AccountingSettings> {
  const { companyId, userId, currency, timeZone } = actor;
  if (input.exportTarget === 'datev' && currency !== 'EUR') {
    throw new DomainError(
      'datev_requires_eur',
      `exportTarget datev requires the currency EUR, not ${currency}`,
    );
  }
  const settings = applyDefaults(input);
  const now = context.clock.now();

  return context.database.transaction().execute(async (database) => {
    const previous = await getAccountingSettings(database, actor);
    // Saving other fields must not skip an export that is due.
    const keepsSchedule = previous.isConfigured && previous.schedule === settings.schedule;
    const nextExportOn = keepsSchedule
      ? previous.nextExportOn
      : getNextExportDate(settings.schedule, getCalendarDate(now, timeZone));
    const locale = database.selectFrom('users').select('locale').where('id', '=', userId);
    const values = { settings, nextExportOn, locale };

    await database
      .insertInto('accountingSettings')
      .values({ companyId, ...values })
      .onConflict((conflict) => conflict.column('companyId').doUpdateSet(values))
      .execute();
    await recordAuditEvent(database, {
      companyId,
      actorId: userId,
      action: 'accounting_settings.updated',
      oldValues: previous.isConfigured ? previous : {},
      newValues: settings,
      at: now,
    });
    return { ...settings, isConfigured: true, nextExportOn };
  });
}
