import { connectXero } from '@corporate-card/core/client/xero';
import { connectXeroSchema } from '@corporate-card/core/schemas/xero';
import { WEB_PATHS } from '@corporate-card/core/web-paths';
import { skipToken, useQuery } from '@tanstack/react-query';
import { Unlink } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Navigate, useSearchParams } from 'react-router';
import { useErrorText } from '../../i18n/use-error-text';
import { api } from '../../session/session';
import { LinkButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Page } from '../../ui/Page';
import { SettingsSkeleton } from './SettingsSkeleton';

const SETUP_LOCATION = { pathname: WEB_PATHS.accountingSetup, search: 'target=xero' };

/** Xero redirects here with `code` and `state`, or with `error` when the admin declined. */
export function XeroCallbackPage() {
  const { t } = useTranslation(['accountingSetup', 'general']);
  const getErrorText = useErrorText();
  const [searchParams] = useSearchParams();
  const grant = connectXeroSchema.safeParse(Object.fromEntries(searchParams)).data;
  // The code is single use. A query, unlike an effect, runs once however often the page mounts.
  const query = useQuery({
    queryKey: ['xero-grant', grant],
    queryFn: grant ? () => connectXero(api, grant) : skipToken,
    staleTime: 'static',
    refetchOnWindowFocus: false,
  });

  if (query.isSuccess) return <Navigate to={SETUP_LOCATION} replace />;
  return (
    <Page
      title={t('general:navigation.accountingSetup')}
      description={t(query.isLoading ? 'xero.connecting' : 'description')}
    >
      {query.isLoading ? (
        <SettingsSkeleton />
      ) : (
        <EmptyState
          isError
          icon={Unlink}
          title={t('xero.notConnected')}
          description={query.isError ? getErrorText(query.error) : t('xero.declined')}
          action={
            <LinkButton to={SETUP_LOCATION} replace>
              {t('xero.backToSetup')}
            </LinkButton>
          }
        />
      )}
    </Page>
  );
}
