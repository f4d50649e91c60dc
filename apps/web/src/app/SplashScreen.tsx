import { LanguageSelect } from '../i18n/LanguageSelect';
import { ErrorState } from '../ui/ErrorState';
import { Logo } from '../ui/Logo';
import { Skeleton } from '../ui/Skeleton';
import { Spinner } from '../ui/Spinner';
import styles from './SplashScreen.module.css';

/** Shown until it is known which page the user may see. */
export function SplashScreen({ error }: { error: Error | null }) {
  return (
    <main className={styles.screen}>
      <h1>
        <Logo />
      </h1>
      {error ? (
        <>
          <div className={styles.error}>
            <ErrorState error={error} />
          </div>
          <LanguageSelect />
        </>
      ) : (
        <Skeleton>
          <Spinner />
        </Skeleton>
      )}
    </main>
  );
}
