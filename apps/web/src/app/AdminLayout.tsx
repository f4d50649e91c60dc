import { useTranslation } from 'react-i18next';
import { Outlet, ScrollRestoration } from 'react-router';
import { ToastProvider } from '../ui/ToastProvider';
import styles from './AdminLayout.module.css';
import { Sidebar } from './Sidebar';

export function AdminLayout() {
  const { t } = useTranslation();
  return (
    <div className={styles.layout}>
      <a className={styles.skipLink} href="#content">
        {t('skipToContent')}
      </a>
      <Sidebar />
      <main id="content" className={styles.content}>
        <ToastProvider>
          <Outlet />
        </ToastProvider>
      </main>
      <ScrollRestoration />
    </div>
  );
}
