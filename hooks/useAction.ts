import { useRef, useState } from 'react';
import { toast } from '../context/feedback';
import { common } from '../i18n/common';
import { explain, isPassing } from '../services/failures';
import type { Refusal } from '../types/contract';
import { useT } from './useT';

export interface Failure {
  refusal: Refusal;
  message: string;
  /** Set where trying again may help. */
  retry?(): void;
}

export interface Action<Args extends unknown[] = []> {
  /** Resolves to whether it worked, and never rejects. */
  run(...args: Args): Promise<boolean>;
  busy: boolean;
  failure?: Failure;
}

interface ActionOptions<Args extends unknown[]> {
  /** The screen shows `failure` itself, with `FailureNote`. Otherwise a toast does. */
  inline?: boolean;
  /** Takes back what the screen showed in advance. */
  rollback?(...args: Args): void;
}

/** Gives a button its spinner, its error with Retry, and its rollback. A double tap runs once. */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
  { inline, rollback }: ActionOptions<Args> = {},
): Action<Args> {
  const t = useT();
  const running = useRef(new Set<string>());
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<Failure>();

  async function attempt(args: Args, again: () => void): Promise<boolean> {
    const signature = JSON.stringify(args);
    if (running.current.has(signature)) return false;
    running.current.add(signature);
    setBusy(true);
    setFailure(undefined);
    const refusal = await (async () => void (await work(...args)))().catch(explain);
    running.current.delete(signature);
    setBusy(running.current.size > 0);
    if (!refusal) return true;

    rollback?.(...args);
    const message = t(refusal.phrase, refusal.values);
    const retry = isPassing(refusal) ? again : undefined;
    setFailure({ refusal, message, retry });
    if (!inline) toast(message, { isError: true, action: retry && { label: t(common.retry), run: retry } });
    return false;
  }

  return { run: (...args) => repeatable((again) => attempt(args, again)), busy, failure };
}

const repeatable = <T>(task: (again: () => void) => T): T => task(() => void repeatable(task));
