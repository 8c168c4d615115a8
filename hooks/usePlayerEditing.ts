import { useNavigation } from '@react-navigation/native';
import { use, useState } from 'react';
import { useMe } from '../context/account';
import { askFirst } from '../context/feedback';
import { PaneContext } from '../context/pane';
import { levelChange, newPlayer } from '../domain/players';
import { playerProfileWords } from '../i18n/players';
import { currentTime } from '../services/adapters';
import { randomId } from '../services/ids';
import { write } from '../services/store';
import { playerDetailsSchema, type Player, type PlayerDetails } from '../types/roster';
import { useAction, type Action } from './useAction';
import { usePlayerMarks } from './useAttendance';
import { useCall } from './useCall';
import { useForm, type Form } from './useForm';
import { useLevelOf } from './useRoster';
import { useT } from './useT';

export type PlayerValues = PlayerDetails & Pick<Player, 'levelId'>;

/** Edits a player, or adds one who has no account. */
export function usePlayerForm(player: Player | undefined, onSaved: () => void): Form<PlayerValues> {
  const coachId = useMe().id;
  const levelOf = useLevelOf();
  // Fixed for the life of the form, so that a Retry cannot add a second player.
  const [fresh] = useState(() => newPlayer({ id: randomId(), coachId, name: '', joinedAt: currentTime() }));
  const edited = player ?? fresh;
  const { name, email, phone, birthDate, side, levelId, strengths, weaknesses } = edited;

  function save({ levelId, side, strengths, weaknesses, ...contact }: PlayerValues): Promise<void> {
    const changes = {
      side,
      strengths,
      weaknesses,
      ...(levelId !== edited.levelId && levelChange(edited, levelOf(levelId) ?? null, currentTime())),
      ...(!edited.userId && contact),
    };
    return write((batch) =>
      player ? batch.update('players', player.id, changes) : batch.set('players', { ...fresh, ...changes }),
    );
  }

  return useForm({
    initialValues: { name, email, phone, birthDate, side, levelId, strengths, weaknesses },
    schema: playerDetailsSchema,
    onSubmit: save,
    onSaved,
  });
}

export const useNotifySwitches = ({ id }: Player): Action<[Partial<Pick<Player, 'notifyEmail' | 'notifyPush'>>]> =>
  useAction((switches) => write((batch) => batch.update('players', id, switches)));

/** Whether to offer what only an entry with no history allows. The server checks more. */
export function useSeemsUnused(player: Player): boolean {
  const marks = usePlayerMarks(player).data;
  return marks?.length === 0 && player.lastEvaluatedAt === null;
}

/** Asks, moves a new joiner's account onto their older entry, and shows that profile instead. */
export function useMoveAccount(player: Player): (onto: Player) => Promise<unknown> {
  const t = useT();
  const navigation = useNavigation();
  const inPane = use(PaneContext) !== null;
  const move = useCall('moveAccount', {
    onDone: (_, { ontoId: playerId }) =>
      inPane
        ? navigation.navigate('Tabs', { screen: 'Players', params: { playerId } })
        : navigation.navigate('PlayerProfile', { playerId }),
  });
  return async ({ id, name }) =>
    (await askFirst({
      title: t(playerProfileWords.moveTitle, { name }),
      body: t(playerProfileWords.moveBody, { email: player.email }),
      action: t(playerProfileWords.moveAction),
    })) && move.run({ playerId: player.id, ontoId: id });
}
