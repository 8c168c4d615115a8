import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Candidates } from '../../components/seats/Candidates';
import { Blank } from '../../components/ui/Blank';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Loaded } from '../../components/ui/Loaded';
import { FailureNote, Note } from '../../components/ui/Note';
import { Screen } from '../../components/ui/Screen';
import { toast } from '../../context/feedback';
import { nextBatch } from '../../domain/seats/plan';
import { useAnswer, useCall } from '../../hooks/useCall';
import { useFormat } from '../../hooks/useFormat';
import { useLiveRecord } from '../../hooks/useLive';
import { useNow } from '../../hooks/useNow';
import { useParams } from '../../hooks/useParams';
import { useT } from '../../hooks/useT';
import { invitationRefusals, invitationWords as words } from '../../i18n/invitations';
import { inviteRulesWords } from '../../i18n/inviteRules';
import type { Session } from '../../types/classes';
import type { InvitationPlan } from '../../types/seats';
import { dotted } from '../../utils/labels';

export function FillSeatScreen(): ReactNode {
  const t = useT();
  const session = useLiveRecord('sessions', useParams<'FillSeat'>().sessionId);
  return (
    <Loaded live={session} screenTitle={t(words.fill)}>
      {(loaded) => <Ranking key={loaded.revision} session={loaded} />}
    </Loaded>
  );
}

function Ranking({ session }: { session: Session }): ReactNode {
  const t = useT();
  const format = useFormat();
  const navigation = useNavigation();
  // It asks again on the way back from the restrictions, which may have changed.
  const answer = useAnswer('planInvitations', useIsFocused() ? { sessionId: session.id } : null);
  const [ticked, setTicked] = useState<string[]>();
  const plan = answer.data;
  const chosen = plan
    ? (ticked ?? nextBatch(plan)).filter((id) => plan.candidates.some(({ playerId }) => playerId === id))
    : [];
  const canSend = plan && !plan.obstacle && plan.candidates.length > 0;
  const openRules = (): void => navigation.navigate('InviteRules');
  return (
    <Screen
      title={t(words.fill)}
      subtitle={dotted(format.dayTime(session.start), session.title)}
      width="form"
      actions={<IconButton icon="options-outline" label={t(inviteRulesWords.title)} onPress={openRules} />}
      footer={canSend && <Sending sessionId={session.id} plan={plan} playerIds={chosen} />}
    >
      <Loaded live={answer}>
        {(loaded) =>
          loaded.obstacle ? (
            <Blank icon="mail-outline" title={t(words.cannotInvite)} body={t(invitationRefusals[loaded.obstacle])} />
          ) : (
            <Candidates plan={loaded} value={chosen} onChange={setTicked} />
          )
        }
      </Loaded>
    </Screen>
  );
}

function Sending({ plan, ...batch }: { plan: InvitationPlan; sessionId: string; playerIds: string[] }): ReactNode {
  const t = useT();
  const format = useFormat();
  const now = useNow();
  const navigation = useNavigation();
  const sending = useCall('sendInvitations', {
    inline: true,
    onDone({ count, heldUntil }) {
      toast(heldUntil ? t(words.sentLater, { time: format.time(heldUntil) }) : t(words.sent, { count }));
      navigation.goBack();
    },
  });
  const count = batch.playerIds.length;
  const times = { when: format.nearDayTime(plan.arrivesAt, now), by: format.nearDayTime(plan.expiresAt, now) };
  return (
    <>
      <FailureNote failure={sending.failure} />
      {count > plan.room ? (
        <Note tone="danger" text={t(invitationRefusals.batchLimit, { count: plan.room })} />
      ) : (
        <Note
          tone={plan.isHeld ? 'warning' : 'muted'}
          icon={plan.isHeld ? 'moon-outline' : 'time-outline'}
          text={t(plan.isHeld ? words.arrivesLater : words.arrivesNow, times)}
        />
      )}
      <Button
        kind="lime"
        label={t(words.send, { count })}
        disabled={count === 0 || count > plan.room}
        busy={sending.busy}
        onPress={() => sending.run(batch)}
      />
    </>
  );
}
