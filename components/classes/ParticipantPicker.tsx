import { useState, type ReactNode } from 'react';
import { suggestedPlayers } from '../../domain/classDraft';
import { byId, toggled } from '../../domain/lists';
import { fold, searchFor } from '../../domain/text';
import type { Form } from '../../hooks/useForm';
import { useLevelOf } from '../../hooks/useRoster';
import { useT } from '../../hooks/useT';
import { editorWords as words, sideCounts } from '../../i18n/classEditor';
import { common, sideNames } from '../../i18n/common';
import { playerWords } from '../../i18n/players';
import { SIDES, type Span } from '../../types/basics';
import type { ClassDraft } from '../../types/classDraft';
import { CLASS_LIMITS } from '../../types/classes';
import type { Level, Player } from '../../types/roster';
import { dotted } from '../../utils/labels';
import { AvailabilityBadge } from '../availability/AvailabilityBadge';
import { Button } from '../ui/Button';
import { CheckRow } from '../ui/ChoiceRows';
import { Note } from '../ui/Note';
import { RowPanel } from '../ui/Panel';
import { Portrait } from '../ui/Portrait';
import { SearchBox } from '../ui/SearchBox';
import { Txt } from '../ui/Txt';

interface ParticipantPickerProps {
  form: Form<ClassDraft>;
  roster: Player[];
  levels: Level[];
  span?: Span;
  sessionId?: string;
}

const SUGGESTED = { atFirst: 6, more: 30 };

/** Who is in the class, over those who fit its level best. Until it has one, its first player's level stands in. */
export function ParticipantPicker({ form, roster, levels, span, sessionId }: ParticipantPickerProps): ReactNode {
  const t = useT();
  const levelOf = useLevelOf();
  const [search, setSearch] = useState('');
  const [shown, setShown] = useState(SUGGESTED.atFirst);
  const { playerIds, capacity } = form.values;

  const known = byId(roster);
  const chosen = playerIds.flatMap((id) => known.get(id) ?? []);
  const levelId = form.values.levelId ?? chosen[0]?.levelId ?? null;
  const level = levelOf(levelId);
  const ranked = suggestedPlayers(roster, levels, levelId);
  const others = ranked.filter(({ id }) => !playerIds.includes(id));
  const matches = searchFor(search);
  const offered = search ? others.filter(({ name }) => matches(fold(name))) : others;
  const addSeat = { label: t(words.addSeat), run: () => form.change({ capacity: capacity + 1 }) };

  function toggle({ id }: Player): void {
    form.change({ playerIds: toggled(playerIds, id) });
    setSearch('');
  }

  const renderPlayer = (player: Player): ReactNode => (
    <CheckRow
      key={player.id}
      leading={
        <Portrait name={player.name} photoUrl={player.photoUrl} ring={levelOf(player.levelId)?.colour} diameter={38} />
      }
      title={player.name}
      subtitle={dotted(
        player.levelId !== levelId && levelOf(player.levelId)?.name,
        player.side && t(sideNames[player.side]),
      )}
      trailing={span && <AvailabilityBadge player={player} span={span} sessionId={sessionId} />}
      value={playerIds.includes(player.id)}
      onChange={() => toggle(player)}
    />
  );

  if (roster.length === 0) return <Note text={t(words.noRoster)} />;
  return (
    <>
      {chosen.length > 0 && <RowPanel>{chosen.map(renderPlayer)}</RowPanel>}
      <SideBalance players={chosen} />
      {playerIds.length >= capacity ? (
        <Note text={t(words.full)} action={capacity < CLASS_LIMITS.capacity ? addSeat : undefined} />
      ) : (
        others.length > 0 && (
          <>
            <SearchBox
              label={t(playerWords.search)}
              value={search}
              onChange={setSearch}
              onSubmit={() => search && offered[0] && toggle(offered[0])}
            />
            {level && !search && <Txt kind="caption">{t(words.suggestedFor, { level: level.name })}</Txt>}
            {offered.length > 0 ? (
              <RowPanel>{offered.slice(0, shown).map(renderPlayer)}</RowPanel>
            ) : (
              <Note text={t(words.noMatch)} />
            )}
            {offered.length > shown && (
              <Button kind="link" label={t(common.showMore)} onPress={() => setShown(shown + SUGGESTED.more)} />
            )}
          </>
        )
      )}
    </>
  );
}

function SideBalance({ players }: { players: Player[] }): ReactNode {
  const t = useT();
  if (!players.some(({ side }) => side)) return null;
  const counts = SIDES.map((side) => {
    const count = players.filter((player) => player.side === side).length;
    return (count > 0 || side !== 'both') && t(sideCounts[side], { count });
  });
  return <Note icon="swap-horizontal" text={dotted(...counts)} />;
}
