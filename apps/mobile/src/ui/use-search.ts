import { useState } from 'react';
import { useDebouncedValue } from './use-debounced-value';

/** The state of a SearchField. `term` is the trimmed, debounced text, or undefined without one. */
export function useSearch() {
  const [text, setText] = useState('');
  const [isFocused, setIsFocused] = useState(false);
  return {
    term: useDebouncedValue(text.trim()) || undefined,
    isActive: isFocused || text !== '',
    clearText: () => setText(''),
    fieldProps: { value: text, onChangeText: setText, onFocusChange: setIsFocused },
  };
}
