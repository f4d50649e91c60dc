import { EXPORT_SCHEDULES, EXPORT_TARGETS } from '@corporate-card/core/ledger-accounts';
import { useTranslation } from 'react-i18next';
import { FieldRow } from '../../ui/form/Form';
import { RadioCardsSkeleton } from '../../ui/form/RadioCards';
import { Panel } from '../../ui/Panel';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';

function FieldRowSkeleton({ fieldCount }: { fieldCount: number }) {
  return (
    <FieldRow>
      {Array.from({ length: fieldCount }, (_, index) => (
        <SkeletonBlock key={index} height="3rem" />
      ))}
    </FieldRow>
  );
}

export function SettingsSkeleton() {
  const { t } = useTranslation('accountingSetup');
  return (
    <Skeleton>
      <Panel title={t('target.title')}>
        <RadioCardsSkeleton optionCount={EXPORT_TARGETS.length} height="5.5rem" />
        <FieldRowSkeleton fieldCount={3} />
      </Panel>
      <Panel title={t('schedule.title')} description={t('schedule.description')}>
        <RadioCardsSkeleton optionCount={EXPORT_SCHEDULES.length} height="4.25rem" />
      </Panel>
      <Panel title={t('mapping.title')} description={t('mapping.description')}>
        <FieldRowSkeleton fieldCount={2} />
      </Panel>
    </Skeleton>
  );
}
