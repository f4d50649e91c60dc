import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';
import type { RootScreenProps } from '../navigation/routes';
import { useSessionInstance } from '../session/SessionContext';
import { ConfirmationSheet } from './ConfirmationSheet';
import { RadioGroup } from './RadioGroup';
import { SheetContent } from './SheetContent';
import { createPromptStore } from './use-prompt';

/** The route behind useConfirmation and useChoice. */
export function PromptSheet({ navigation }: RootScreenProps<'Prompt'>) {
  const request = useStore(useSessionInstance(createPromptStore), (state) => state.request);
  const resultRef = useRef<string | null>(null);

  // Resolving on unmount covers a swipe and Android's back button, and lets the caller navigate next.
  useEffect(() => () => request?.resolve(resultRef.current), [request]);

  function closeSheet(result: string | null) {
    if (!navigation.isFocused()) return;
    resultRef.current = result;
    navigation.goBack();
  }

  if (!request) return null;
  const { prompt } = request;
  if (prompt.type === 'confirmation') {
    return (
      <ConfirmationSheet
        {...prompt}
        onConfirm={() => closeSheet('confirmed')}
        onCancel={() => closeSheet(null)}
      />
    );
  }
  return (
    <SheetContent title={prompt.title} message={prompt.message}>
      <RadioGroup label={prompt.title} options={prompt.options} value={prompt.value} onChange={closeSheet} />
    </SheetContent>
  );
}
