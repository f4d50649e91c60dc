import type { TintName } from '@corporate-card/core/design-tokens';
import type { LucideIcon } from 'lucide-react';
import type { CSSProperties } from 'react';
import styles from './IconTile.module.css';

export function getTintStyle(tint: TintName): CSSProperties {
  return { color: `var(--tint-${tint}-foreground)`, background: `var(--tint-${tint}-background)` };
}

/** Without a tint the tile has the accent colour. */
export function IconTile({
  icon: Icon,
  tint,
  isLarge,
}: {
  icon: LucideIcon;
  tint?: TintName;
  isLarge?: boolean;
}) {
  return (
    <span className={styles.tile} data-large={isLarge} style={tint && getTintStyle(tint)}>
      <Icon />
    </span>
  );
}
