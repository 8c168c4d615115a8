import { ask, toast } from '../context/feedback';
import { common } from '../i18n/common';
import { dropOutWords as words } from '../i18n/dropOuts';
import { call } from '../services/call';
import type { Session } from '../types/classes';
import type { Player } from '../types/roster';
import { dotted } from '../utils/labels';
import { useAction, type Action } from './useAction';
import { useCall } from './useCall';
import { useFormat } from './useFormat';
import { useT } from './useT';

interface DropOutOptions {
  /** Whom a coach does it for. */
  player?: Pick<Player, 'id' | 'name'>;
  onDone?(): void;
}

export function useUndoDropOut(): Action<[{ dropOutId: string }]> {
  const t = useT();
  return useCall('undoDropOut', { onDone: () => toast(t(words.undone)) });
}

/** Names some upcoming classes, says whether each counts as excused or absent, and frees the seats once confirmed. */
export function useDropOut({ player, onDone }: DropOutOptions = {}): Action<[sessions: Session[]]> {
  const t = useT();
  const format = useFormat();
  const undo = useUndoDropOut();
  return useAction(async (sessions: Session[]) => {
    const count = sessions.length;
    if (count === 0) return;
    const seats = { sessionIds: sessions.map(({ id }) => id), ...(player && { playerId: player.id }) };
    const { late } = await call('previewDropOut', seats);
    const classes = sessions.map(({ title, start }) => dotted(title, format.dayTime(start)));
    const verdicts = [
      ...late.map(({ start, cutOffHours }) => t(words.late, { when: format.dayTime(start), hours: cutOffHours })),
      ...(late.length < count ? [t(late.length > 0 ? words.restInTime : words.inTime)] : []),
    ];
    const excuse = await ask({
      title: player ? t(words.playerCantCome, { name: player.name }) : t(words.question, { count }),
      body: `${classes.join('\n')}\n\n${verdicts.join(' ')}`,
      options: [
        { value: false, label: t(words.free, { count }), destructive: true },
        ...(player && late.length > 0 ? [{ value: true, label: t(words.freeAndExcuse) }] : []),
      ],
      dismiss: t(words.keep, { count }),
    });
    if (excuse === undefined) return;
    const { dropOutIds } = await call('dropOut', { ...seats, lateCount: late.length, excuse });
    const [action] = dropOutIds.map((dropOutId) => ({ label: t(common.undo), run: () => undo.run({ dropOutId }) }));
    // Several are undone one by one, on Home.
    toast(t(words.freed, { count }), { action: count === 1 ? action : undefined });
    onDone?.();
  });
}
