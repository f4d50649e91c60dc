import { EXPORT_SCHEDULES } from '@corporate-card/core/ledger-accounts';
import { useTranslation } from 'react-i18next';
import { FieldRow } from '../../ui/form/Form';
import { Panel } from '../../ui/Panel';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';

function BlockRow({ blockCount, height }: { blockCount: number; height: string }) {
  return (
    <FieldRow>
      {Array.from({ length: blockCount }, (_, index) => (
        <SkeletonBlock key={index} height={height} />
      ))}
    </FieldRow>
  );
}

export function SettingsSkeleton() {
  const { t } = useTranslation('accountingSetup');
  return (
    <Skeleton>
      <Panel title={t('target.title')}>
        <BlockRow blockCount={3} height="5.5rem" />
        <BlockRow blockCount={3} height="3rem" />
      </Panel>
      <Panel title={t('schedule.title')} description={t('schedule.description')}>
        <BlockRow blockCount={EXPORT_SCHEDULES.length} height="4.25rem" />
      </Panel>
      <Panel title={t('mapping.title')} description={t('mapping.description')}>
        <BlockRow blockCount={2} height="3rem" />
      </Panel>
    </Skeleton>
  );
}
