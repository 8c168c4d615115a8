import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { toast } from '../../context/feedback';
import { useAnswer, useCall } from '../../hooks/useCall';
import { usePalette } from '../../hooks/usePalette';
import { useT } from '../../hooks/useT';
import { joinWords as words } from '../../i18n/joining';
import { space } from '../../theme/tokens';
import type { JoinOffer } from '../../types/roster';
import { dotted } from '../../utils/labels';
import { ClubJoinCard } from '../clubs/ClubJoinCard';
import { Blank } from '../ui/Blank';
import { Button } from '../ui/Button';
import { Loaded } from '../ui/Loaded';
import { FailureNote, Note } from '../ui/Note';
import { Panel } from '../ui/Panel';
import { Portrait } from '../ui/Portrait';
import { Column } from '../ui/Stack';
import { Txt } from '../ui/Txt';

const DEAD_ENDS = ['deadLink', 'playersOnly', 'tooOften'];

/** Shows whose link this is. Nothing changes until its button is pressed. */
export function JoinConfirmation({ token, onStartOver }: { token: string; onStartOver(): void }): ReactNode {
  const t = useT();
  const answer = useAnswer('readJoinLink', { token });
  if (answer.refusal && DEAD_ENDS.includes(answer.refusal.code)) {
    return (
      <Blank icon="unlink-outline" title={t(words.cannotJoin)} body={t(answer.refusal.phrase, answer.refusal.values)}>
        <Button label={t(words.tryAnother)} onPress={onStartOver} />
      </Blank>
    );
  }
  return (
    <Loaded live={answer}>
      {(offer) =>
        offer.kind === 'club' ? <ClubJoinCard token={token} /> : <CoachJoinCard token={token} offer={offer} />
      }
    </Loaded>
  );
}

function CoachJoinCard({ token, offer }: { token: string; offer: Exclude<JoinOffer, { kind: 'club' }> }): ReactNode {
  const t = useT();
  const palette = usePalette();
  const navigation = useNavigation();
  const name = offer.coachName;
  const showCoaches = (): void => navigation.dispatch(StackActions.popTo('MyCoaches'));
  const joining = useCall('joinCoach', {
    inline: true,
    onDone({ waiting }) {
      if (waiting) return showCoaches();
      toast(t(words.joined, { name }));
      navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
    },
  });
  return (
    <Panel>
      <Column gap="xs" style={styles.coach}>
        <Portrait name={name} photoUrl={offer.photoUrl} ring={palette.accent} diameter={88} />
        <Txt kind="title" centred style={styles.name}>
          {name}
        </Txt>
        <Txt kind="secondary">{dotted(t(words.coach), `@${offer.username}`)}</Txt>
      </Column>
      {offer.kind === 'joined' ? (
        <>
          <Note tone="success" text={t(words.alreadyJoined)} />
          <Button kind="lime" label={t(words.myCoaches)} onPress={showCoaches} />
        </>
      ) : (
        <>
          {offer.kind === 'personal' && <Note text={t(words.personal)} />}
          <Txt kind="secondary" centred>
            {t(words.shares)}
          </Txt>
          <FailureNote failure={joining.failure} />
          <Button
            kind="lime"
            label={t(words.joinNamed, { name })}
            busy={joining.busy}
            onPress={() => joining.run({ token })}
          />
        </>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  coach: { alignItems: 'center', paddingVertical: space.m },
  name: { marginTop: space.s },
});
