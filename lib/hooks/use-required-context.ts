import { useContext, type Context } from 'react';

/** Reads a context that has no default value. */
export function useRequiredContext<Value>(context: Context<Value | null>): Value {
  const value = useContext(context);
  if (value === null) throw new Error('useRequiredContext was called outside the context provider');
  return value;
}
