import { useEffect, useId, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { feedbackStore } from '../../context/feedback';
import { without } from '../../domain/lists';
import { useT } from '../../hooks/useT';
import { common } from '../../i18n/common';
import { Button } from './Button';
import { SheetFrame } from './SheetFrame';
import { ToastBar } from './ToastBar';
import { Txt } from './Txt';

/** Shows the current toast and question, if no sheet is open above it. */
export function FeedbackLayer(): ReactNode {
  const t = useT();
  const id = useId();
  const { toast, question, layers } = useStore(feedbackStore);

  useEffect(() => {
    feedbackStore.setState((feedback) => ({ layers: [...feedback.layers, id] }));
    return () => feedbackStore.setState((feedback) => ({ layers: without(feedback.layers, [id]) }));
  }, [id]);

  if (layers.at(-1) !== id) return null;
  if (!question) return toast && <ToastBar toast={toast} />;

  const dismiss = (): void => question.answer(undefined);
  const buttons = (
    <>
      {question.options.map(({ value, label, destructive }) => (
        <Button
          key={label}
          kind={destructive ? 'danger' : 'plain'}
          label={label}
          onPress={() => question.answer(value)}
        />
      ))}
      <Button kind="outline" label={question.dismiss ?? t(common.cancel)} onPress={dismiss} />
    </>
  );
  return (
    <SheetFrame title={question.title} onClose={dismiss} footer={buttons}>
      {question.body ? <Txt tone="muted">{question.body}</Txt> : null}
    </SheetFrame>
  );
}
