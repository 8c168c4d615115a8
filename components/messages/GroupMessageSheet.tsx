import { useState, type ReactNode } from 'react';
import { toast } from '../../context/feedback';
import { useGroupMessageForm } from '../../hooks/useGroupMessage';
import { useParticipants } from '../../hooks/useRoster';
import { useShare } from '../../hooks/useShare';
import { useT } from '../../hooks/useT';
import { common } from '../../i18n/common';
import { groupWords as words, messageWords } from '../../i18n/messages';
import type { CallResult } from '../../types/calls';
import type { Session } from '../../types/classes';
import type { Player } from '../../types/roster';
import { Button } from '../ui/Button';
import { FormSheet } from '../ui/Forms';
import { Note } from '../ui/Note';
import { Sheet } from '../ui/Sheet';
import { TextBox } from '../ui/TextBox';

export function GroupMessageSheet({ session, onClose }: { session: Session; onClose(): void }): ReactNode {
  const t = useT();
  const { share } = useShare();
  const players = useParticipants(session).data ?? [];
  const [partial, setPartial] = useState<CallResult<'messageGroup'>>();
  const form = useGroupMessageForm(session.id, (outcome) => {
    if (outcome.missedIds.length > 0) return setPartial(outcome);
    onClose();
    toast(t(words.sent, { count: outcome.count }));
  });
  const namesOf = (test: (player: Player) => boolean): string =>
    players.flatMap((player) => (test(player) ? player.name : [])).join(', ');

  if (partial) {
    const shareText = (): unknown => share(form.values.text.trim());
    return (
      <Sheet
        title={t(words.title)}
        onClose={onClose}
        footer={<Button kind="lime" icon="share-outline" label={t(words.share)} onPress={shareText} />}
      >
        {partial.count > 0 && <Note tone="success" text={t(words.sent, { count: partial.count })} />}
        <Note tone="warning" text={t(words.missed, { names: namesOf(({ id }) => partial.missedIds.includes(id)) })} />
      </Sheet>
    );
  }

  const names = namesOf(({ userId }) => !userId);
  return (
    <FormSheet title={t(words.title)} form={form} submitLabel={t(common.send)} onClose={onClose}>
      <TextBox label={t(messageWords.message)} hint={t(words.hint)} multiline autoFocus {...form.bind('text')} />
      {names ? <Note text={t(words.noAccount, { names })} /> : null}
    </FormSheet>
  );
}
