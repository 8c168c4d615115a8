import { useEffect, useEffectEvent, useState } from 'react';
import { object } from 'yup';
import { toast } from '../context/feedback';
import { codeWords } from '../i18n/signUp';
import { currentTime } from '../services/adapters';
import { explain } from '../services/failures';
import type { Instant } from '../types/basics';
import { CODE_DIGITS, credential, digitsOf, type CodeTimes } from '../types/signUp';
import { useAction, type Failure } from './useAction';
import { useForm, type Binding } from './useForm';
import { useNow } from './useNow';
import { useT } from './useT';

interface CodeChannel {
  send(resend: boolean): Promise<CodeTimes>;
  verify(code: string): Promise<unknown>;
}

export interface CodeEntry {
  code: Binding<string>;
  /** They count down. Undefined until a code has been sent. */
  times?: CodeTimes;
  failure?: Failure;
  sending: boolean;
  checking: boolean;
  submit(): void;
  resend(): void;
}

const schema = object({ code: credential.code() });

/** Sends a code when the screen opens, and checks it as soon as it is whole. */
export function useCodeEntry({ send, verify }: CodeChannel): CodeEntry {
  const t = useT();
  const now = useNow(1000);
  const [told, setTold] = useState<CodeTimes & { at: Instant }>();
  const [latest, setLatest] = useState<'sending' | 'checking'>('sending');
  const countFrom = (times: CodeTimes): void => setTold({ ...times, at: currentTime() });

  function heed(error: unknown): never {
    const refusal = explain(error);
    if (refusal.code === 'codeLocked') countFrom({ expiresIn: 0, lockedFor: Number(refusal.values.lockedFor) });
    // This one takes the screen away, so an inline error would go unread.
    if (refusal.code === 'signUpAgain') toast(t(refusal.phrase), { isError: true });
    throw refusal;
  }

  const form = useForm({
    initialValues: { code: '' },
    schema,
    onSubmit(typed) {
      setLatest('checking');
      return verify(typed.code).catch(heed);
    },
  });
  const sending = useAction(
    async (resend: boolean) => {
      setLatest('sending');
      if (resend) form.reset();
      countFrom(await send(resend).catch(heed));
      if (resend) toast(t(codeWords.resent));
    },
    { inline: true },
  );

  const { code } = form.values;
  const sendFirst = useEffectEvent(() => void sending.run(false));
  const submit = useEffectEvent(form.submit);
  useEffect(() => sendFirst(), []);
  useEffect(() => {
    if (code.length === CODE_DIGITS) submit();
  }, [code]);

  const left = (span: number): number => Math.max(0, span - Math.max(0, now - (told?.at ?? now)));
  const { failure } = latest === 'sending' ? sending : form;
  return {
    code: { ...form.bind('code'), onChange: (typed) => form.change({ code: digitsOf(typed).slice(0, CODE_DIGITS) }) },
    times: told && { expiresIn: left(told.expiresIn), lockedFor: left(told.lockedFor) },
    // The countdown tells of a lock.
    failure: failure?.refusal.code === 'codeLocked' ? undefined : failure,
    sending: sending.busy,
    checking: form.busy,
    submit: form.submit,
    resend: () => void sending.run(true),
  };
}
