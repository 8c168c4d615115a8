import { useRef } from 'react';
import { useMe } from '../context/account';
import { toast } from '../context/feedback';
import { changesBetween, datesAskedFor, draftOf, newClassOf, repeatOf } from '../domain/classDraft';
import { classWords } from '../i18n/classDetail';
import { editorWords } from '../i18n/classEditor';
import { common } from '../i18n/common';
import { call } from '../services/call';
import type { PlainDate } from '../types/basics';
import { classDraftSchema, repeatDraftSchema, type ClassDraft, type RepeatDraft } from '../types/classDraft';
import { classesCalls, type Scope, type Session } from '../types/classes';
import type { CallInput } from '../types/calls';
import { dotted } from '../utils/labels';
import { useForm, type Form } from './useForm';
import { useFormat } from './useFormat';
import { useAskScope, useChangeClass, useSkippingClashes } from './useSeriesQuestions';
import { useT } from './useT';

export function useNewClassForm(
  initialValues: ClassDraft,
  onSaved: (first: { sessionId: string; date: PlainDate }) => void,
): Form<ClassDraft> {
  const t = useT();
  const me = useMe();
  const { zone } = useFormat();
  const skippingClashes = useSkippingClashes();
  return useForm({
    initialValues,
    schema: classDraftSchema,
    onSubmit: async (draft) => {
      const dates = datesAskedFor(draft);
      const { sessionId, count } = await skippingClashes(
        (skipClashes) => call('createClass', { ...newClassOf(draft, zone, me.zone), skipClashes }),
        (clashes) => clashes.length < dates.length,
      );
      toast(t(editorWords.created, { count }));
      return { sessionId, date: dates[0] ?? draft.date };
    },
    onSaved,
  });
}

/** The values carry what they started from, which stays put while the record changes elsewhere. */
type Edited = ClassDraft & { original: ClassDraft };

export function useEditClassForm(session: Session, onSaved: () => void): Form<ClassDraft> {
  const t = useT();
  const { zone } = useFormat();
  const askScope = useAskScope();
  const changeClass = useChangeClass();
  const scope = useRef<Scope>('one');
  const stored = draftOf(session, zone);
  const form = useForm<Edited, void>({
    initialValues: { ...stored, original: stored },
    schema: classDraftSchema,
    onSubmit: async ({ original, ...draft }) =>
      toast(t(editorWords.updated, await changeClass(session, scope.current, changesBetween(original, draft, zone)))),
    onSaved,
  });

  async function submit(): Promise<void> {
    if (!form.dirty) return onSaved();
    const chosen = classDraftSchema.isValidSync(form.values) ? await askScope(session) : scope.current;
    if (!chosen) return;
    scope.current = chosen;
    form.submit();
  }

  return { ...(form as Form<ClassDraft>), submit };
}

export function useRepeatForm(sessionId: string, initialValues: RepeatDraft, onSaved: () => void): Form<RepeatDraft> {
  const t = useT();
  const skippingClashes = useSkippingClashes();
  return useForm({
    initialValues,
    schema: repeatDraftSchema,
    async onSubmit(draft) {
      const { added, canceled } = await skippingClashes(
        (skipClashes) => call('changeRepeat', { sessionId, repeat: repeatOf(draft), skipClashes }),
        () => true,
      );
      const news = dotted(
        added > 0 && t(editorWords.created, { count: added }),
        canceled > 0 && t(classWords.canceled, { count: canceled }),
      );
      toast(news || t(common.saved));
    },
    onSaved,
  });
}

export function useCancelClassForm(session: Session, onSaved: () => void): Form<CallInput<'cancelClass'>> {
  const t = useT();
  return useForm<CallInput<'cancelClass'>, void>({
    initialValues: { sessionId: session.id, scope: 'one', reason: '' },
    schema: classesCalls.cancelClass.schema,
    onSubmit: async (input) => toast(t(classWords.canceled, await call('cancelClass', input))),
    onSaved,
  });
}
