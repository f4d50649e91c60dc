import { useTranslation } from 'react-i18next';
import styles from './CardArtwork.module.css';

const CARD_TYPES = ['physical', 'virtual'] as const;

export interface CardArtworkProps {
  companyName?: string;
  holderName?: string;
}

/** Two decorative card faces. */
export function CardArtwork({ companyName, holderName }: CardArtworkProps) {
  const { t } = useTranslation();
  return (
    <div aria-hidden className={styles.artwork}>
      {CARD_TYPES.map((type) => (
        <div key={type} className={styles[type]}>
          <strong>{companyName || t('productName')}</strong>
          <p>
            <span>{holderName?.trim() || t(`cardTypes.${type}`)}</span>
          </p>
        </div>
      ))}
    </div>
  );
}
