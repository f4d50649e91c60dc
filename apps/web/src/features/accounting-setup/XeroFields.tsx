import {
  disconnectXero,
  selectXeroOrganisation,
  startXeroAuthorization,
} from '@corporate-card/core/client/xero';
import type { XeroAccounts, XeroConnection } from '@corporate-card/core/schemas/xero';
import { useMutation } from '@tanstack/react-query';
import { Link2 } from 'lucide-react';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api } from '../../session/session';
import { Button } from '../../ui/Button';
import { ConfirmationDialog } from '../../ui/ConfirmationDialog';
import { SelectField } from '../../ui/form/SelectField';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { QueryContent } from '../../ui/QueryContent';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { refetchAccounting } from './queries';
import type { SetupForm } from './use-setup-form';
import { useXeroAccounts, useXeroConnection } from './xero-queries';

function FieldSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height="3.75rem" />
    </Skeleton>
  );
}

function ConnectPrompt({ isExpired }: { isExpired: boolean }) {
  const { t } = useTranslation('accountingSetup');
  const authorization = useMutation({
    mutationFn: () => startXeroAuthorization(api),
    onSuccess: ({ url }) => window.location.assign(url),
  });
  const action = (
    <Button
      size="small"
      icon={Link2}
      isLoading={authorization.isPending}
      onClick={() => authorization.mutate()}
    >
      {t('xero.connect')}
    </Button>
  );
  return (
    <>
      <Notice tone={isExpired ? 'warning' : 'neutral'} action={action}>
        {t(isExpired ? 'xero.expired' : 'xero.disconnected')}
      </Notice>
      <ErrorNotice error={authorization.error} />
    </>
  );
}

function DisconnectButton() {
  const { t } = useTranslation('accountingSetup');
  const [isConfirming, setIsConfirming] = useState(false);
  const disconnection = useMutation({ mutationFn: () => disconnectXero(api), onSuccess: refetchAccounting });
  return (
    <>
      <Button variant="secondary" size="small" onClick={() => setIsConfirming(true)}>
        {t('xero.disconnect')}
      </Button>
      {isConfirming && (
        <ConfirmationDialog
          title={t('xero.disconnectTitle')}
          description={t('xero.disconnectDescription')}
          confirmLabel={t('xero.disconnect')}
          mutation={disconnection}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function OrganisationPrompt({ organisations }: Pick<XeroConnection, 'organisations'>) {
  const { t } = useTranslation('accountingSetup');
  const selection = useMutation({
    mutationFn: (organisationId: string) => selectXeroOrganisation(api, organisationId),
    onSuccess: refetchAccounting,
  });
  const buttons = organisations.map(({ id, name }) => (
    <Button
      key={id}
      variant="secondary"
      size="small"
      isLoading={selection.isPending && selection.variables === id}
      onClick={() => selection.mutate(id)}
    >
      {name}
    </Button>
  ));
  return (
    <>
      <Notice action={buttons}>{t('xero.chooseOrganisation')}</Notice>
      <ErrorNotice error={selection.error} />
      <Notice action={<DisconnectButton />}>{t('xero.otherOrganisation')}</Notice>
    </>
  );
}

function BankAccountField({ control }: Pick<SetupForm, 'control'>) {
  const { t } = useTranslation('accountingSetup');
  const query = useXeroAccounts(true);
  const selectedId = useWatch({ control, name: 'xeroBankAccountId' });
  function renderAccounts({ bankAccounts }: XeroAccounts) {
    if (bankAccounts.length === 0) return <Notice tone="warning">{t('xero.noBankAccount')}</Notice>;
    const isSelectionMissing = Boolean(selectedId) && !bankAccounts.some(({ id }) => id === selectedId);
    return (
      <>
        {isSelectionMissing && <Notice tone="warning">{t('xero.bankAccountMissing')}</Notice>}
        <SelectField
          control={control}
          name="xeroBankAccountId"
          label={t('xero.bankAccount')}
          hint={t('xero.bankAccountHint')}
          options={bankAccounts.map(({ id, name }) => ({ value: id, label: name }))}
        />
      </>
    );
  }
  return (
    <QueryContent query={query} skeleton={<FieldSkeleton />} failureText={t('xero.accountsFailed')}>
      {renderAccounts}
    </QueryContent>
  );
}

export function XeroFields({ control }: Pick<SetupForm, 'control'>) {
  const { t } = useTranslation('accountingSetup');
  const query = useXeroConnection();
  function renderConnection({ status, organisations, organisationId }: XeroConnection) {
    if (status !== 'connected') return <ConnectPrompt isExpired={status === 'expired'} />;
    const organisation = organisations.find(({ id }) => id === organisationId);
    if (!organisation) return <OrganisationPrompt organisations={organisations} />;
    return (
      <>
        <Notice tone="positive" action={<DisconnectButton />}>
          {t('xero.connected', { name: organisation.name })}
        </Notice>
        <BankAccountField control={control} />
      </>
    );
  }
  return (
    <QueryContent query={query} skeleton={<FieldSkeleton />} failureText={t('xero.connectionFailed')}>
      {renderConnection}
    </QueryContent>
  );
}
