import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from './Button';
import { Notice } from './Notice';
import { SheetContent } from './SheetContent';

interface ConfirmationSheetProps {
  title: string;
  message?: string;
  /** A reason to reconsider, shown as a notice below the message. */
  warning?: string;
  /** Options between the message and the buttons. */
  children?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  disabledReason?: string | null;
  errorText?: string | null;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmationSheet({
  title,
  message,
  warning,
  children,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isLoading,
  disabledReason,
  errorText,
  onConfirm,
  onCancel,
}: ConfirmationSheetProps) {
  const { t } = useTranslation();
  return (
    <SheetContent title={title} message={message} hasError={Boolean(errorText)}>
      {warning ? <Notice tone="warning" message={warning} /> : null}
      {children}
      {errorText ? <Notice tone="danger" message={errorText} /> : null}
      <View>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={isLoading}
          disabledReason={disabledReason}
          onPress={onConfirm}
        />
        <Button
          label={cancelLabel ?? t('cancel')}
          variant="plain"
          isDisabled={isLoading}
          onPress={onCancel}
        />
      </View>
    </SheetContent>
  );
}
