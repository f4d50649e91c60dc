import type { LucideIcon } from 'lucide-react';
import type { ComponentProps, MouseEvent } from 'react';
import { Link, type LinkProps } from 'react-router';
import styles from './Button.module.css';
import { Spinner } from './Spinner';

export interface ButtonAppearance {
  variant?: 'primary' | 'secondary' | 'plain' | 'danger';
  size?: 'small' | 'medium' | 'large';
}

interface ButtonProps extends ButtonAppearance, Omit<ComponentProps<'button'>, 'disabled'> {
  icon?: LucideIcon;
  isDisabled?: boolean;
  isLoading?: boolean;
}

function ignoreClick(event: MouseEvent): void {
  event.preventDefault();
}

/** Without children it is a round icon button and needs an aria-label. */
export function Button({
  variant = 'primary',
  size = 'medium',
  icon: Icon,
  isDisabled = false,
  isLoading = false,
  onClick,
  children,
  ...props
}: ButtonProps) {
  const ignoresClicks = isDisabled || isLoading;
  return (
    <button
      type="button"
      {...props}
      className={styles.button}
      data-variant={variant}
      data-size={size}
      data-icon-only={children === undefined}
      data-label-hidden={isLoading && !Icon}
      data-disabled={isDisabled}
      // With the disabled attribute, a button that its own click disables would lose the keyboard focus.
      aria-disabled={ignoresClicks || undefined}
      onClick={ignoresClicks ? ignoreClick : onClick}
    >
      {isLoading ? <Spinner /> : Icon && <Icon />}
      {children}
    </button>
  );
}

export function LinkButton({ variant = 'primary', size = 'medium', ...props }: ButtonAppearance & LinkProps) {
  return <Link {...props} className={styles.button} data-variant={variant} data-size={size} />;
}
