import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../ui/use-prompt';

/**
 * Asks before the screen closes with unsaved input, also on a swipe or Android's back button.
 * Returns the callback that closes the screen after a successful save, without asking.
 */
export function useDiscardConfirmation(hasUnsavedInput: boolean): () => void {
  const { t } = useTranslation('forms');
  const navigation = useNavigation();
  const confirm = useConfirmation();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isSaved.current) {
      navigation.dispatch(data.action);
      return;
    }
    void confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    }).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  return function closeSavedForm() {
    isSaved.current = true;
    // After a double tap, or when the user left during the request, going back would close another screen.
    if (navigation.isFocused()) navigation.goBack();
  };
}
