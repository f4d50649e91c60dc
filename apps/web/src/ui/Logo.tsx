import { useTranslation } from 'react-i18next';
import styles from './Logo.module.css';
import logoUrl from './logo.svg';

export function Logo() {
  const { t } = useTranslation();
  return (
    <span className={styles.logo}>
      <img src={logoUrl} alt="" width={32} height={32} />
      {t('productName')}
    </span>
  );
}
