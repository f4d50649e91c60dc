import { WEB_PATHS } from '@corporate-card/core/web-paths';
import { createBrowserRouter, Navigate } from 'react-router';
import { AccountingSetupPage } from '../features/accounting-setup/AccountingSetupPage';
import { XeroCallbackPage } from '../features/accounting-setup/XeroCallbackPage';
import { ExportsPage } from '../features/exports/ExportsPage';
import { MonthEndPage } from '../features/month-end/MonthEndPage';
import { AcceptInvitationPage } from '../features/onboarding/AcceptInvitationPage';
import { ConfirmRegistrationPage } from '../features/onboarding/ConfirmRegistrationPage';
import { RegisterPage } from '../features/onboarding/RegisterPage';
import { NewPasswordPage } from '../features/sign-in/NewPasswordPage';
import { ResetPasswordPage } from '../features/sign-in/ResetPasswordPage';
import { SignInPage } from '../features/sign-in/SignInPage';
import { StatementsPage } from '../features/statements/StatementsPage';
import { TeamPage } from '../features/team/TeamPage';
import { AdminGate } from './AdminGate';
import { NotFoundPage } from './NotFoundPage';
import { RecoveryPage } from './RecoveryPage';

export const router = createBrowserRouter([
  {
    ErrorBoundary: RecoveryPage,
    children: [
      { path: WEB_PATHS.signIn, Component: SignInPage },
      { path: WEB_PATHS.resetPassword, Component: ResetPasswordPage },
      { path: WEB_PATHS.newPassword, Component: NewPasswordPage },
      { path: WEB_PATHS.register, Component: RegisterPage },
      { path: WEB_PATHS.confirmRegistration, Component: ConfirmRegistrationPage },
      { path: WEB_PATHS.acceptInvitation, Component: AcceptInvitationPage },
      {
        Component: AdminGate,
        children: [
          { path: WEB_PATHS.home, element: <Navigate to={WEB_PATHS.monthEnd} replace /> },
          { path: WEB_PATHS.monthEnd, Component: MonthEndPage },
          { path: WEB_PATHS.exports, Component: ExportsPage },
          { path: WEB_PATHS.statements, Component: StatementsPage },
          { path: WEB_PATHS.team, Component: TeamPage },
          { path: WEB_PATHS.accountingSetup, Component: AccountingSetupPage },
          { path: WEB_PATHS.xeroCallback, Component: XeroCallbackPage },
        ],
      },
      { path: '*', Component: NotFoundPage },
    ],
  },
]);
