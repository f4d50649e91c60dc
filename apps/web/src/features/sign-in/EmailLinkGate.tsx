import type { ApiClient } from '@corporate-card/core/client/api-client';
import { hasErrorCode } from '@corporate-card/core/client/api-error';
import type { LinkPreview } from '@corporate-card/core/schemas/onboarding';
import { WEB_PATHS } from '@corporate-card/core/web-paths';
import { useQuery } from '@tanstack/react-query';
import { Unlink } from 'lucide-react';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocation } from 'react-router';
import { SplashScreen } from '../../app/SplashScreen';
import { publicApi } from '../../session/session';
import { LinkButton } from '../../ui/Button';
import { StandalonePage } from '../../ui/StandalonePage';

export interface EmailLink {
  token: string;
  preview: LinkPreview;
}

interface EmailLinkGateProps {
  previewLink: (api: ApiClient, token: string) => Promise<LinkPreview>;
  Step: ComponentType<EmailLink>;
  /** What the recipient of an invalid link can do. */
  recovery: { description: string; label: string; path: string };
}

/** Checks the token in the URL's fragment without consuming it, then shows `Step`. */
export function EmailLinkGate({ previewLink, Step, recovery }: EmailLinkGateProps) {
  const { t } = useTranslation(['signIn', 'general']);
  const { pathname, hash } = useLocation();
  const token = hash.slice(1);
  const query = useQuery({
    queryKey: ['email-link', pathname, token],
    queryFn: () => previewLink(publicApi, token),
    // A refetch after the link was used would replace the success page with an error.
    staleTime: Infinity,
    gcTime: 0,
  });

  if (query.data) return <Step key={token} token={token} preview={query.data} />;
  if (!hasErrorCode(query.error, 'link_invalid', 'validation_failed')) {
    return <SplashScreen error={query.error} />;
  }
  return (
    <StandalonePage icon={Unlink} title={t('invalidLink')} description={recovery.description}>
      <LinkButton to={recovery.path} size="large">
        {recovery.label}
      </LinkButton>
      {recovery.path !== WEB_PATHS.signIn && (
        <LinkButton variant="plain" to={WEB_PATHS.signIn}>
          {t('general:signIn')}
        </LinkButton>
      )}
    </StandalonePage>
  );
}
