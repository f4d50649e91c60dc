import type { TintName } from '@corporate-card/core/design-tokens';
import type { LucideIcon } from 'lucide-react';
import type { CSSProperties } from 'react';
import type { Tone } from './Badge';
import styles from './IconTile.module.css';

export function getTintStyle(tint: TintName): CSSProperties {
  return { color: `var(--tint-${tint}-foreground)`, background: `var(--tint-${tint}-background)` };
}

interface IconTileProps {
  icon: LucideIcon;
  /** The colour of a category. */
  tint?: TintName;
  /** The colour of a status. */
  tone?: Tone;
  isLarge?: boolean;
}

/** Without `tint` and `tone`, the tile has the accent colour. */
export function IconTile({ icon: Icon, tint, tone, isLarge }: IconTileProps) {
  return (
    <span className={styles.tile} data-tone={tone} data-large={isLarge} style={tint && getTintStyle(tint)}>
      <Icon />
    </span>
  );
}
