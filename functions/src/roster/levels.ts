import { levelChange } from '../../../domain/players';
import { playersAtLevel } from '../../../domain/queries/roster';
import { levelWords, starterLevels } from '../../../i18n/levels';
import { translator } from '../../../i18n/translate';
import { refusal } from '../../../types/contract';
import { levelColourAt, type rosterCalls } from '../../../types/roster';
import type { Handler } from '../core/callable';
import type { Listeners } from '../core/context';
import { newId } from '../core/store';

export const addStarterLevels: Listeners['accountActivated'] = ({ account }, tx) => {
  if (account.role !== 'coach') return;
  Object.values(starterLevels).forEach((name, rank) =>
    tx.set('levels', {
      id: newId(),
      coachId: account.id,
      name: translator(account.language)(name),
      rank,
      colour: levelColourAt(rank),
    }),
  );
};

export const deleteLevel: Handler<typeof rosterCalls.deleteLevel> = ({ levelId, replacementId }, { me, transact }) =>
  transact(async (tx) => {
    const [players, replacement] = await Promise.all([
      tx.find(playersAtLevel(me.id, levelId)),
      replacementId && replacementId !== levelId ? tx.needOwn('levels', replacementId, me.id) : null,
      tx.needOwn('levels', levelId, me.id),
    ]);
    if (players.length > 0 && !replacement) throw refusal(levelWords, 'levelHasPlayers');
    for (const player of players) tx.update('players', player.id, levelChange(player, replacement, tx.now));
    tx.delete('levels', levelId);
    await tx.emit('levelDeleted', { coachId: me.id, levelId, replacementId: replacement?.id ?? null });
  });
