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

const storeBlock = (userId: string, { id: blockedId, name, username }: Partner): Promise<void> =>
  write((batch) => batch.set('blocks', { id: blockId(userId, blockedId), userId, blockedId, name, username }));

export function useUnblock(): Action<[blockedId: string]> {
  const { id } = useMe();
  return useAction((blockedId: string) => write((batch) => batch.delete('blocks', blockId(id, blockedId))));
}

export function useBlock(partner: Partner): Action {
  const t = useT();
  const { id } = useMe();
  const unblock = useUnblock();
  return useAction(async () => {
    await storeBlock(id, partner);
    const action = { label: t(common.undo), run: () => unblock.run(partner.id) };
    toast(t(words.isBlocked, { name: partner.name }), { action });
  });
}

type ReportValues = Pick<MessageReport, 'threadId' | 'messageId' | 'details'> & {
  reason?: MessageReport['reason'];
  alsoBlock: boolean;
};

export function useReportForm(
  about: Pick<MessageReport, 'threadId' | 'messageId'>,
  partner: Partner,
  onDone: () => void,
): Form<ReportValues> {
  const t = useT();
  const { id } = useMe();
  return useForm<ReportValues, void>({
    initialValues: { ...about, details: '', alsoBlock: false },
    schema: reportSchema,
    async onSubmit({ alsoBlock, ...report }) {
      await call('reportMessage', reportSchema.cast(report));
      if (alsoBlock) await storeBlock(id, partner);
    },
    onSaved() {
      onDone();
      toast(t(words.reported));
    },
  });
}
