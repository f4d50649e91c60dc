import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import { createStore } from 'zustand';
import { useSessionInstance } from '../session/SessionContext';
import type { RadioOption } from './RadioGroup';

interface Confirmation {
  title: string;
  message?: string;
  warning?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface Choice<Value extends string> {
  title: string;
  message?: string;
  options: readonly RadioOption<Value>[];
  value: Value | null;
}

type Prompt = ({ type: 'confirmation' } & Confirmation) | ({ type: 'choice' } & Choice<string>);

interface PromptRequest {
  prompt: Prompt;
  /** `result` is null when the user dismissed the sheet. */
  resolve: (result: string | null) => void;
}

/** Carries the request to PromptSheet: navigation parameters must not hold a function. */
export function createPromptStore() {
  return createStore<{ request: PromptRequest | null }>(() => ({ request: null }));
}

function usePrompt(): (prompt: Prompt) => Promise<string | null> {
  const navigation = useNavigation();
  const store = useSessionInstance(createPromptStore);
  return (prompt) =>
    new Promise((resolve) => {
      store.getState().request?.resolve(null);
      store.setState({ request: { prompt, resolve } });
      Keyboard.dismiss();
      navigation.navigate('Prompt');
    });
}

/** Returns the callback that asks for confirmation in a sheet. It resolves when the sheet has closed. */
export function useConfirmation(): (confirmation: Confirmation) => Promise<boolean> {
  const showPrompt = usePrompt();
  return async (confirmation) => (await showPrompt({ type: 'confirmation', ...confirmation })) !== null;
}

/** Returns the callback that offers options in a sheet. It resolves with null when the user picks none. */
export function useChoice() {
  const showPrompt = usePrompt();
  return <Value extends string>(choice: Choice<Value>) =>
    showPrompt({ type: 'choice', ...choice }) as Promise<Value | null>;
}
