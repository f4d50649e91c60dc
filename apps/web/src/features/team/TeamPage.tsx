import { listEmployees } from '@corporate-card/core/client/employees';
import { MAX_PAGE_SIZE } from '@corporate-card/core/limits';
import { UserPlus, Users } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../app/use-paged-query';
import { api } from '../../session/session';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Page } from '../../ui/Page';
import { PagedList } from '../../ui/QueryContent';
import { EmployeeTable } from './EmployeeTable';
import { InviteDialog } from './InviteDialog';
import { EMPLOYEES_QUERY_KEY } from './queries';

export function TeamPage() {
  const { t } = useTranslation(['team', 'general']);
  const [isInviting, setIsInviting] = useState(false);
  const query = usePagedQuery(EMPLOYEES_QUERY_KEY, (cursor) =>
    listEmployees(api, { cursor, pageSize: MAX_PAGE_SIZE }),
  );
  const inviteButton = (
    <Button icon={UserPlus} onClick={() => setIsInviting(true)}>
      {t('invite.open')}
    </Button>
  );
  const emptyState = (
    <EmptyState icon={Users} title={t('empty.title')} description={t('empty.description')} />
  );

  return (
    <Page title={t('general:navigation.team')} description={t('description')} actions={inviteButton}>
      <PagedList query={query} emptyState={emptyState}>
        {(employees) => (
          <>
            <EmployeeTable employees={employees} />
            {employees.length === 1 && emptyState}
          </>
        )}
      </PagedList>
      {isInviting && <InviteDialog onClose={() => setIsInviting(false)} />}
    </Page>
  );
}
