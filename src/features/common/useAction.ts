import { useMutation, type UseMutationOptions } from '@tanstack/react-query';
import { useRef } from 'react';

export interface Action<Input> {
  /** Does nothing while an earlier call is pending, so a double tap runs the operation once. */
  runAction: (input: Input) => void;
  clearResult: () => void;
  isPending: boolean;
  isSuccess: boolean;
  error: Error | null;
}

/** Binds a button to an asynchronous operation. A rejection is logged and returned as `error`. */
export function useAction<Input = void, Result = void>(
  operation: (input: Input) => Promise<Result>,
  callbacks: Pick<UseMutationOptions<Result, Error, Input>, 'onSuccess' | 'onError'> = {},
): Action<Input> {
  // `isPending` changes one render later, which a second tap can precede.
  const isRunning = useRef(false);
  const { mutate, reset, isPending, isSuccess, error } = useMutation({
    mutationFn: operation,
    onSettled: () => {
      isRunning.current = false;
    },
    ...callbacks,
  });

  function runAction(input: Input): void {
    if (isRunning.current) return;
    isRunning.current = true;
    mutate(input);
  }

  return { runAction, clearResult: reset, isPending, isSuccess, error };
}
