import { WEB_PATHS } from '@corporate-card/core/web-paths';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Navigate, useLocation } from 'react-router';
import { CardholderPage } from '../features/onboarding/CardholderPage';
import { UnderReviewPage } from '../features/onboarding/UnderReviewPage';
import { ProfileContext, profileQuery } from '../session/profile';
import { subscribeToSessionChanges } from '../session/session';
import { SignOutButton } from '../session/SignOutButton';
import { AdminLayout } from './AdminLayout';
import { SplashScreen } from './SplashScreen';

/** Shows the admin pages to an admin of an approved company, and the fitting page to everyone else. */
export function AdminGate() {
  const query = useQuery(profileQuery);
  const { pathname, search } = useLocation();
  useEffect(() => subscribeToSessionChanges(() => window.location.reload()), []);

  const profile = query.data;
  if (profile === undefined) return <SplashScreen error={query.error} />;
  if (profile === null) {
    return <Navigate to={WEB_PATHS.signIn} state={{ returnPath: pathname + search }} replace />;
  }
  if (profile.user.role !== 'admin') return <CardholderPage profile={profile} />;
  if (profile.company.status === 'under_review') {
    return (
      <UnderReviewPage companyName={profile.company.name} email={profile.user.email}>
        <SignOutButton variant="secondary" size="large" />
      </UnderReviewPage>
    );
  }
  return (
    <ProfileContext value={profile}>
      <AdminLayout />
    </ProfileContext>
  );
}
