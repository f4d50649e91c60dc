import { updateAccountingSettings } from '@corporate-card/core/client/accounting';
import { EXPORT_SCHEDULES } from '@corporate-card/core/ledger-accounts';
import type { AccountingSettings } from '@corporate-card/core/schemas/accounting';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBlocker, useSearchParams } from 'react-router';
import { useFormatters } from '../../i18n/use-formatters';
import { api } from '../../session/session';
import { Button } from '../../ui/Button';
import { DiscardDialog } from '../../ui/DiscardDialog';
import { Form } from '../../ui/form/Form';
import { RadioCards } from '../../ui/form/RadioCards';
import { ErrorNotice } from '../../ui/Notice';
import { Panel } from '../../ui/Panel';
import { MappingPanel } from './MappingPanel';
import { refetchAccounting } from './queries';
import styles from './SettingsForm.module.css';
import { TargetPanel } from './TargetPanel';
import { useSetupForm, type SetupOutput } from './use-setup-form';

export function SettingsForm({ settings }: { settings: AccountingSettings }) {
  const { t } = useTranslation(['accountingSetup', 'exports', 'general']);
  const { formatDate } = useFormatters();
  const [searchParams] = useSearchParams();
  const form = useSetupForm(settings, searchParams.get('target') === 'xero' ? 'xero' : settings.exportTarget);
  const { isDirty, errors } = form.formState;
  const blocker = useBlocker(isDirty);
  const saving = useMutation({
    mutationFn: (input: SetupOutput) => updateAccountingSettings(api, input),
    async onSuccess(savedSettings) {
      await refetchAccounting();
      form.reset(savedSettings);
    },
  });

  function getSaveStatus(): ReactNode {
    if (Object.keys(errors).length > 0) return t('status.invalid');
    if (!settings.isConfigured) return t('status.notConfigured');
    if (isDirty || form.format.exportTarget !== settings.exportTarget) return t('status.unsaved');
    const nextExport =
      settings.nextExportOn && t('exports:nextExport', { date: formatDate(settings.nextExportOn, 'date') });
    return (
      <>
        {t('status.saved')} <span className={styles.nextExport}>{nextExport}</span>
      </>
    );
  }

  return (
    <Form onSubmit={form.handleSubmit((input) => saving.mutate(input))}>
      <TargetPanel form={form} />
      <Panel title={t('schedule.title')} description={t('schedule.description')}>
        <RadioCards
          control={form.control}
          name="schedule"
          label={t('schedule.title')}
          isLabelHidden
          options={EXPORT_SCHEDULES.map((value) => ({
            value,
            label: t(`schedule.${value}.label`),
            description: t(`schedule.${value}.description`),
          }))}
        />
      </Panel>
      <MappingPanel form={form} />
      <div className={styles.saveBar}>
        {saving.isError ? (
          <ErrorNotice error={saving.error} />
        ) : (
          <small role="status">{getSaveStatus()}</small>
        )}
        <Button type="submit" isLoading={saving.isPending}>
          {t('general:save')}
        </Button>
      </div>
      {blocker.state === 'blocked' && <DiscardDialog onDiscard={blocker.proceed} onKeep={blocker.reset} />}
    </Form>
  );
}
