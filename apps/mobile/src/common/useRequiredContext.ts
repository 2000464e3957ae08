import { useContext, type Context } from 'react';

/** Reads a context that has no usable default. `providerName` identifies it in the error. */
export function useRequiredContext<Value>(
  context: Context<Value | null>,
  providerName: string,
): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`This component requires a ${providerName} ancestor`);
  }
  return value;
}
