import { listStatements } from '@corporate-card/core/client/statements';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../app/use-paged-query';
import { api } from '../../session/session';
import { Page } from '../../ui/Page';
import { PagedList } from '../../ui/PagedList';
import { Skeleton, SkeletonRows } from '../../ui/Skeleton';
import { StatementDialog } from './StatementDialog';
import { StatementSummary, StatementSummarySkeleton } from './StatementSummary';
import { StatementTable } from './StatementTable';

export function StatementsPage() {
  const { t } = useTranslation(['statements', 'general']);
  const query = usePagedQuery(['statements'], (cursor) => listStatements(api, { cursor }));
  const latestStatement = query.data?.find(({ isFinal }) => isFinal) ?? query.data?.[0];
  const [openMonth, setOpenMonth] = useState<string | null>(null);
  const openStatement = query.data?.find(({ month }) => month === openMonth);
  const skeleton = (
    <Skeleton>
      <StatementSummarySkeleton />
      <SkeletonRows rowCount={3} hasHeader />
    </Skeleton>
  );

  return (
    <Page title={t('general:navigation.statements')} description={t('description')}>
      {latestStatement && <StatementSummary statement={latestStatement} />}
      <PagedList query={query} skeleton={skeleton}>
        {(statements) => <StatementTable statements={statements} onOpen={setOpenMonth} />}
      </PagedList>
      {openStatement && <StatementDialog statement={openStatement} onClose={() => setOpenMonth(null)} />}
    </Page>
  );
}
