import { getInitials, getTintName } from '@corporate-card/core/avatar';
import { getTintStyle } from './IconTile';
import styles from './IconTile.module.css';

export function Avatar({ name, isCurrentUser = false }: { name: string; isCurrentUser?: boolean }) {
  return (
    <span
      aria-hidden
      className={styles.avatar}
      style={isCurrentUser ? undefined : getTintStyle(getTintName(name))}
    >
      {getInitials(name)}
    </span>
  );
}
