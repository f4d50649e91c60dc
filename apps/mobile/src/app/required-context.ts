import { createContext, use } from 'react';

/** Creates a context without a default value, and the hook that reads it. */
export function createRequiredContext<Value>(name: string) {
  const Context = createContext<Value | null>(null);

  function useRequiredValue(): Value {
    const value = use(Context);
    if (value === null) throw new Error(`${name} has no provider above this component`);
    return value;
  }

  return [Context, useRequiredValue] as const;
}
