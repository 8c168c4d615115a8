import { getIn, setIn, useFormik, type FormikErrors } from 'formik';
import { useEffect, useEffectEvent, useState } from 'react';
import isEqual from 'react-fast-compare';
import { ValidationError, type AnyObjectSchema } from 'yup';
import { fieldProblems } from '../i18n/problems';
import type { Translate } from '../i18n/translate';
import type { Phrase } from '../types/basics';
import type { FieldProblem } from '../types/fields';
import { useAction, type Failure } from './useAction';
import { useT } from './useT';

/** What every input of the kit takes. */
export interface Binding<T> {
  value: T;
  onChange(value: T): void;
  error?: string;
}

export interface FormStatus {
  dirty: boolean;
  busy: boolean;
  failure?: Failure;
  /** A submit was stopped by fields that are still wrong. */
  hasErrors: boolean;
  /** The record changed on another device while there were edits here. */
  changedElsewhere: boolean;
  submit(): void;
  /** Drops the edits. */
  reset(): void;
}

export interface Form<Values> extends FormStatus {
  values: Values;
  /** The values that the edits started from. */
  initial: Values;
  change(changes: Partial<Values>): void;
  bind<K extends keyof Values & string>(name: K): Binding<Values[K]>;
  /** The error of a nested field, such as `ranges[0].to`. */
  errorAt(path: string): string | undefined;
}

interface FormOptions<Values, Result> {
  /** May be live: an untouched form follows it, and an edited one keeps what was typed. Never the current time. */
  initialValues: Values;
  /** Its messages are `problem(…)` values or phrases. Fields that it does not name pass through. */
  schema: AnyObjectSchema;
  /** Gets the values as the schema cleans them. */
  onSubmit(values: Values): Promise<Result>;
  /** Runs once the form counts as saved, so that leaving asks nothing. */
  onSaved?(result: Result): void;
}

// Formik's own `validationSchema` turns empty text into undefined and would differ from the server's check.
function errorsOf<Values>(schema: AnyObjectSchema, values: Values): FormikErrors<Values> {
  try {
    schema.validateSync(values, { abortEarly: false });
    return {};
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return error.inner.reduceRight((errors, { path = '', errors: [message] }) => setIn(errors, path, message), {});
  }
}

function worded(t: Translate, message: Partial<FieldProblem & Phrase>): string {
  if (message.problem) return t(fieldProblems[message.problem], { limit: message.limit });
  return t(message.en ? (message as Phrase) : fieldProblems.invalid);
}

export function useForm<Values extends object, Result>({
  initialValues,
  schema,
  onSubmit,
  onSaved,
}: FormOptions<Values, Result>): Form<Values> {
  const t = useT();
  const [saved, setSaved] = useState<{ result: Result }>();
  const saving = useAction(
    async (values: Values) => setSaved({ result: await onSubmit(schema.cast(values) as Values) }),
    { inline: true },
  );
  const [baseline, setBaseline] = useState({ source: initialValues, values: initialValues, saved });
  const formik = useFormik<Values>({
    initialValues: baseline.values,
    enableReinitialize: true,
    validate: (values) => errorsOf(schema, values),
    onSubmit: (values) => saving.run(values),
  });

  // Formik takes up a new baseline one render later, and in between neither check is right alone.
  const dirty = formik.dirty && !isEqual(formik.values, baseline.values);
  const sourceMoved = !isEqual(initialValues, baseline.source);
  if (saved !== baseline.saved) setBaseline({ source: initialValues, values: formik.values, saved });
  else if (sourceMoved && !dirty) setBaseline({ source: initialValues, values: initialValues, saved });

  const finish = useEffectEvent((result: Result) => onSaved?.(result));
  useEffect(() => {
    if (baseline.saved) finish(baseline.saved.result);
  }, [baseline.saved]);

  function errorAt(path: string): string | undefined {
    const message = formik.submitCount > 0 ? (getIn(formik.errors, path) as object | undefined) : undefined;
    return message && worded(t, message);
  }

  const change = (changes: Partial<Values>): void => void formik.setValues((values) => ({ ...values, ...changes }));

  return {
    values: formik.values,
    initial: baseline.values,
    dirty,
    busy: saving.busy,
    failure: saving.failure && { ...saving.failure, retry: saving.failure.retry && (() => void formik.submitForm()) },
    hasErrors: formik.submitCount > 0 && Object.keys(formik.errors).length > 0,
    changedElsewhere: sourceMoved && dirty && !saving.busy,
    submit: () => void formik.submitForm(),
    reset: () => formik.resetForm(),
    change,
    errorAt,
    bind: (name) => ({
      value: formik.values[name],
      onChange: (value) => void formik.setFieldValue(name, value),
      error: errorAt(name),
    }),
  };
}
