import { WEB_PATHS } from '@corporate-card/core/web-paths';
import { CalendarCheck, FileText, FolderDown, Settings2, Users } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { NavLink, Outlet, ScrollRestoration } from 'react-router';
import { LanguageSelect } from '../i18n/LanguageSelect';
import { useProfile } from '../session/profile';
import { SignOutButton } from '../session/SignOutButton';
import { Avatar } from '../ui/Avatar';
import { Logo } from '../ui/Logo';
import styles from './AdminLayout.module.css';

const NAVIGATION_ITEMS = [
  { page: 'monthEnd', Icon: CalendarCheck },
  { page: 'exports', Icon: FolderDown },
  { page: 'statements', Icon: FileText },
  { page: 'team', Icon: Users },
  { page: 'accountingSetup', Icon: Settings2 },
] as const;

export function AdminLayout() {
  const { t } = useTranslation();
  const { user, company } = useProfile();
  return (
    <div className={styles.layout}>
      <header className={styles.sidebar}>
        <a className={styles.skipLink} href="#content">
          {t('skipToContent')}
        </a>
        <div className={styles.brand}>
          <Logo />
        </div>
        <nav className={styles.navigation}>
          {NAVIGATION_ITEMS.map(({ page, Icon }) => (
            <NavLink key={page} to={WEB_PATHS[page]}>
              <Icon />
              {t(`navigation.${page}`)}
            </NavLink>
          ))}
        </nav>
      </header>
      <main id="content" className={styles.content}>
        <Outlet />
      </main>
      <footer className={styles.account}>
        <div className={styles.user}>
          <Avatar name={user.fullName} isCurrentUser />
          <p>
            <strong>{user.fullName}</strong>
            <small>{company.name}</small>
          </p>
        </div>
        <div className={styles.accountActions}>
          <LanguageSelect />
          <SignOutButton variant="plain" size="small" />
        </div>
      </footer>
      <ScrollRestoration getKey={({ pathname }) => pathname} />
    </div>
  );
}
