import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { needingReminder } from '../../domain/billing/standing';
import { useMoney, useRosterStandings, type PlayerStanding } from '../../hooks/useBilling';
import { mapLive } from '../../hooks/useLive';
import { useNow } from '../../hooks/useNow';
import { useT } from '../../hooks/useT';
import { billingWords as words } from '../../i18n/billing';
import { common } from '../../i18n/common';
import { playerWords } from '../../i18n/players';
import { REMINDER_TOPICS, type BillingSettings, type ReminderTopic } from '../../types/billing';
import { owedLabel, standingLabel } from '../../utils/billingLabels';
import { dotted } from '../../utils/labels';
import { NameList } from '../seats/NameList';
import { Blank } from '../ui/Blank';
import { Button } from '../ui/Button';
import { Segments } from '../ui/Choices';
import { Loaded } from '../ui/Loaded';
import { Panel } from '../ui/Panel';
import { Portrait } from '../ui/Portrait';
import { Row } from '../ui/Row';
import { Column } from '../ui/Stack';
import { Txt } from '../ui/Txt';
import { RemindButton } from './RemindButton';

const SHOWN_AT_FIRST = 20;

/** "Who owes", "Running out", and every player. */
export function BalanceLists({ settings }: { settings: BillingSettings }): ReactNode {
  const t = useT();
  const now = useNow();
  const navigation = useNavigation();
  const money = useMoney(settings.id);
  const [topic, setTopic] = useState<ReminderTopic | null>('owed');
  const listed = mapLive(useRosterStandings(), (players) => (topic ? needingReminder(players, topic, now) : players));
  const views = [...REMINDER_TOPICS, null].map((value) => ({ value, label: t(value ? words[value] : common.all) }));

  const renderPlayer = (player: PlayerStanding): ReactNode => (
    <Row
      key={player.id}
      leading={<Portrait name={player.name} photoUrl={player.photoUrl} />}
      title={player.name}
      subtitle={dotted(
        topic !== 'pack' && player.standing.owed !== 0 && owedLabel(player.standing, t, money),
        topic !== 'owed' && standingLabel(player.standing, now, t, money),
      )}
      onPress={() => navigation.navigate('Balance', { playerId: player.id })}
      controls={topic && <RemindButton player={player} topic={topic} currency={settings.currency} />}
    />
  );

  return (
    <>
      <Segments label={t(words.title)} options={views} value={topic} onChange={setTopic} />
      <Loaded live={listed}>
        {(players) =>
          topic && players.length === 0 ? (
            <Blank
              icon="checkmark-done-outline"
              title={t(topic === 'owed' ? words.nobodyOwes : words.noPackLow)}
              body={t(words.emptyBody)}
            >
              <Button label={t(playerWords.showAll)} onPress={() => setTopic(null)} />
            </Blank>
          ) : (
            <>
              {topic === 'owed' && (
                <Panel featured>
                  <Column gap="xs">
                    <Txt kind="label">{t(words.totalOwed, { count: players.length })}</Txt>
                    <Txt kind="display">{money(players.reduce((sum, { standing }) => sum + standing.owed, 0))}</Txt>
                  </Column>
                </Panel>
              )}
              <NameList key={topic} people={players} shownAtFirst={SHOWN_AT_FIRST}>
                {renderPlayer}
              </NameList>
            </>
          )
        }
      </Loaded>
    </>
  );
}
