import { hashKey, useMutation, type UseMutationOptions } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { type ApiError, toApiError } from './errors';
import { invalidateTopics, type Topic } from './query-client';

interface ApiMutationOptions<Result, Variables> extends Omit<
  UseMutationOptions<Result, ApiError, Variables>,
  'mutationFn'
> {
  mutationFn: (variables: Variables, idempotencyKey: string) => Promise<Result>;
  /** Refetched after a success. */
  invalidates?: readonly Topic[];
}

/**
 * A mutation that keeps its idempotency key until the server responds, so that a double tap or a
 * retry with the same variables is carried out once.
 */
export function useApiMutation<Result, Variables = void>({
  mutationFn,
  invalidates = [],
  ...options
}: ApiMutationOptions<Result, Variables>) {
  const unansweredKeys = useRef(new Map<string, string>());

  async function sendWithStableKey(variables: Variables): Promise<Result> {
    const variablesHash = hashKey([variables]);
    const idempotencyKey = unansweredKeys.current.get(variablesHash) ?? randomUUID();
    unansweredKeys.current.set(variablesHash, idempotencyKey);
    try {
      const result = await mutationFn(variables, idempotencyKey);
      unansweredKeys.current.delete(variablesHash);
      void invalidateTopics(invalidates);
      return result;
    } catch (cause) {
      const error = toApiError(cause);
      if (error.isRefusal) unansweredKeys.current.delete(variablesHash);
      throw error;
    }
  }

  return useMutation({ ...options, mutationFn: sendWithStableKey });
}
