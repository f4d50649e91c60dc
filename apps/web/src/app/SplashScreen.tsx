import type { ReactNode } from 'react';
import { Logo } from '../ui/Logo';
import styles from './SplashScreen.module.css';

export function SplashScreen({ children }: { children: ReactNode }) {
  return (
    <main className={styles.screen}>
      <h1>
        <Logo />
      </h1>
      {children}
    </main>
  );
}
