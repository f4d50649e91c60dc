import { UserPlus, Users } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Page } from '../../ui/Page';
import { PagedList } from '../../ui/PagedList';
import { Skeleton, SkeletonRows } from '../../ui/Skeleton';
import { EmployeeTable } from './EmployeeTable';
import { InviteDialog } from './InviteDialog';
import { useEmployees } from './queries';

export function TeamPage() {
  const { t } = useTranslation(['team', 'general']);
  const [isInviting, setIsInviting] = useState(false);
  const query = useEmployees();
  const inviteButton = (
    <Button icon={UserPlus} onClick={() => setIsInviting(true)}>
      {t('invite.open')}
    </Button>
  );
  const skeleton = (
    <Skeleton>
      <SkeletonRows rowCount={5} leading="avatar" hasHeader />
    </Skeleton>
  );

  return (
    <Page title={t('general:navigation.team')} description={t('description')} actions={inviteButton}>
      <PagedList query={query} skeleton={skeleton}>
        {(employees) => (
          <>
            <EmployeeTable employees={employees} />
            {employees.length === 1 && (
              <EmptyState icon={Users} title={t('empty.title')} description={t('empty.description')} />
            )}
          </>
        )}
      </PagedList>
      {isInviting && <InviteDialog onClose={() => setIsInviting(false)} />}
    </Page>
  );
}
