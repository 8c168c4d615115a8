import { skipToken, useQuery } from '@tanstack/react-query';
import { call } from '../services/call';
import { liveClient } from '../services/live';
import type { CallInput, CallName, CallResult } from '../types/calls';
import type { Refusal } from '../types/contract';
import { useAction, type Action } from './useAction';
import { liveStatus, type Live } from './useLive';
import { useOnline } from './useOnline';

interface CallOptions<N extends CallName> {
  inline?: boolean;
  /** Also runs after a Retry, unlike code that awaits `run`. */
  onDone?(result: CallResult<N>, input: CallInput<N>): unknown;
}

/** A button's action that is one callable. */
export const useCall = <N extends CallName>(name: N, { inline, onDone }: CallOptions<N> = {}): Action<[CallInput<N>]> =>
  useAction(
    async (input: CallInput<N>) => {
      const result = await call(name, input);
      await onDone?.(result, input);
    },
    { inline },
  );

/** Data that only a callable can give. It is fetched for each new input, on `retry`, and when a connection returns. */
export function useAnswer<N extends CallName>(
  name: N,
  input: CallInput<N> | null,
): Live<CallResult<N>> & { refusal?: Refusal } {
  const online = useOnline();
  const { data, error, refetch } = useQuery<CallResult<N>, Refusal>(
    {
      queryKey: ['answer', name, input],
      queryFn: input ? () => call(name, input) : skipToken,
      enabled: online && input !== null,
      staleTime: 0,
      gcTime: 0,
    },
    liveClient,
  );
  return {
    data,
    status: liveStatus(data, Boolean(error), online),
    retry: () => void refetch(),
    refusal: error ?? undefined,
  };
}
