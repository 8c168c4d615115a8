import { useMe } from '../context/account';
import { toast } from '../context/feedback';
import { blockId, type Partner } from '../domain/threads';
import { common } from '../i18n/common';
import { moderationWords as words } from '../i18n/messages';
import { call } from '../services/call';
import { write } from '../services/store';
import { reportSchema, type MessageReport } from '../types/messages';
import { useAction, type Action } from './useAction';
import { useForm, type Form } from './useForm';
import { useT } from './useT';

export function useUnblock(): Action<[blockedId: string]> {
  const { id } = useMe();
  return useAction((blockedId: string) => write((batch) => batch.delete('blocks', blockId(id, blockedId))));
}

export function useBlock({ id: blockedId, name, username }: Partner): Action {
  const t = useT();
  const userId = useMe().id;
  const unblock = useUnblock();
  return useAction(async () => {
    await write((batch) => batch.set('blocks', { id: blockId(userId, blockedId), userId, blockedId, name, username }));
    const action = { label: t(common.undo), run: () => unblock.run(blockedId) };
    toast(t(words.isBlocked, { name }), { action });
  });
}

type ReportValues = Pick<MessageReport, 'threadId' | 'messageId' | 'details'> & {
  reason?: MessageReport['reason'];
  alsoBlock: boolean;
};

export function useReportForm(
  about: Pick<MessageReport, 'threadId' | 'messageId'>,
  block: Action,
  onDone: () => void,
): Form<ReportValues> {
  const t = useT();
  return useForm<ReportValues, boolean>({
    initialValues: { ...about, details: '', alsoBlock: false },
    schema: reportSchema,
    onSubmit: ({ alsoBlock, ...report }) => call('reportMessage', reportSchema.cast(report)).then(() => alsoBlock),
    onSaved(alsoBlock) {
      onDone();
      toast(t(words.reported));
      if (alsoBlock) void block.run();
    },
  });
}
