import type { ReactNode } from 'react';
import { useDiscardGuard, useMayDiscard } from '../../hooks/useDiscardGuard';
import type { FormStatus } from '../../hooks/useForm';
import { useT } from '../../hooks/useT';
import { common } from '../../i18n/common';
import { Button } from './Button';
import { FailureNote, Note } from './Note';
import { Screen, type ScreenProps } from './Screen';
import { Sheet } from './Sheet';
import type { SheetProps } from './SheetFrame';

interface FormProps {
  form: FormStatus;
  /** "Save" unless given. */
  submitLabel?: string;
  destructive?: boolean;
}

/** A form's state in words, and its button. */
export function FormFooter({ form, submitLabel, destructive }: FormProps): ReactNode {
  const t = useT();
  return (
    <>
      {form.changedElsewhere && <Note tone="warning" text={t(common.changedElsewhere)} />}
      {form.hasErrors ? <Note tone="danger" text={t(common.checkFields)} /> : <FailureNote failure={form.failure} />}
      <Button
        kind={destructive ? 'danger' : 'lime'}
        label={submitLabel ?? t(common.save)}
        busy={form.busy}
        onPress={form.submit}
      />
    </>
  );
}

/** A screen that is one form. It asks before edits are lost. */
export function FormScreen({
  form,
  submitLabel,
  destructive,
  ...screen
}: FormProps & Omit<ScreenProps, 'footer'>): ReactNode {
  useDiscardGuard(form.dirty);
  return (
    <Screen
      width="form"
      {...screen}
      footer={<FormFooter form={form} submitLabel={submitLabel} destructive={destructive} />}
    />
  );
}

/** A short form in a sheet. It asks before edits are lost. */
export function FormSheet({
  form,
  submitLabel,
  destructive,
  onClose,
  ...sheet
}: FormProps & Omit<SheetProps, 'footer'>): ReactNode {
  const mayDiscard = useMayDiscard(form.dirty);
  const close = async (): Promise<unknown> => (await mayDiscard()) && onClose();
  return (
    <Sheet
      {...sheet}
      onClose={close}
      footer={<FormFooter form={form} submitLabel={submitLabel} destructive={destructive} />}
    />
  );
}
