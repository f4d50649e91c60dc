import { WEB_PATHS } from '@corporate-card/core/web-paths';
import { CalendarCheck, FileText, FolderDown, Menu, Settings2, Users, X } from 'lucide-react';
import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NavLink } from 'react-router';
import { LanguageSelect } from '../i18n/LanguageSelect';
import { useProfile } from '../session/profile';
import { SignOutButton } from '../session/SignOutButton';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Logo } from '../ui/Logo';
import styles from './Sidebar.module.css';

const NAVIGATION_ITEMS = [
  { page: 'monthEnd', Icon: CalendarCheck },
  { page: 'exports', Icon: FolderDown },
  { page: 'statements', Icon: FileText },
  { page: 'team', Icon: Users },
  { page: 'accountingSetup', Icon: Settings2 },
] as const;

/** In a narrow window it is a top bar, whose button expands the menu. */
export function Sidebar() {
  const { t } = useTranslation();
  const { user, company } = useProfile();
  const menuId = useId();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <header className={styles.sidebar}>
      <div className={styles.bar}>
        <Logo />
        <Button
          variant="plain"
          icon={isExpanded ? X : Menu}
          aria-label={t('menu')}
          aria-controls={menuId}
          aria-expanded={isExpanded}
          onClick={() => setIsExpanded(!isExpanded)}
        />
      </div>
      <div id={menuId} className={styles.menu} data-expanded={isExpanded}>
        <nav className={styles.navigation}>
          {NAVIGATION_ITEMS.map(({ page, Icon }) => (
            <NavLink key={page} to={WEB_PATHS[page]} onClick={() => setIsExpanded(false)}>
              <Icon />
              {t(`navigation.${page}`)}
            </NavLink>
          ))}
        </nav>
        <div className={styles.user}>
          <Avatar name={user.fullName} isCurrentUser />
          <p>
            <strong title={user.fullName}>{user.fullName}</strong>
            <small title={company.name}>{company.name}</small>
          </p>
        </div>
        <div className={styles.accountActions}>
          <LanguageSelect />
          <SignOutButton variant="plain" size="small" />
        </div>
      </div>
    </header>
  );
}
