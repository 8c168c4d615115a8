import { byId } from '../../../domain/lists';
import { levelChange, newPlayer } from '../../../domain/players';
import { levelsOf, playersOf } from '../../../domain/queries/roster';
import { fold, sortedByName } from '../../../domain/text';
import { dateOf } from '../../../domain/time';
import { sideNames, tabNames } from '../../../i18n/common';
import { importCauses, importFieldNames, importWords } from '../../../i18n/importing';
import { translator } from '../../../i18n/translate';
import { HOUR } from '../../../types/basics';
import { refusal } from '../../../types/contract';
import { levelColourAt, type Level } from '../../../types/roster';
import { IMPORT_FIELDS, IMPORT_LIMITS, type transferCalls } from '../../../types/transfer';
import type { Handler } from '../core/callable';
import type { Tx } from '../core/context';
import { newId } from '../core/store';
import { throttle } from '../core/throttle';
import { importedId } from './duplicates';
import { spreadsheet } from './spreadsheet';

const CALLS = { most: 200, per: HOUR };

export const previewImport: Handler<typeof transferCalls.previewImport> = async ({ source, choices }, call) => {
  const { me, db, now } = call;
  await throttle(call, `import/${me.id}`, CALLS);
  // The parsers are loaded here so that other calls do not wait for them on a cold start.
  const [{ buildPreview }, roster, levels] = await Promise.all([
    import('./preview'),
    db.find(playersOf(me.id)),
    db.find(levelsOf(me.id)),
  ]);
  return buildPreview(source, choices, { coach: me, roster, levels, now });
};

/** A look-up of the coach's levels by name, which adds a missing one above the others. */
async function levelMaker(tx: Tx, coachId: string): Promise<(name: string) => Level> {
  const levels = await tx.find(levelsOf(coachId));
  return (name) => {
    const known = levels.find((level) => fold(level.name) === fold(name));
    if (known) return known;
    if (levels.length >= IMPORT_LIMITS.levels) throw refusal(importCauses, 'tooManyLevels');
    const rank = (levels.at(-1)?.rank ?? -1) + 1;
    const level = { id: newId(), coachId, name, rank, colour: levelColourAt(rank) };
    levels.push(level);
    tx.set('levels', level);
    return level;
  };
}

export const importPlayers: Handler<typeof transferCalls.importPlayers> = async ({ players }, call) => {
  const coachId = call.me.id;
  await throttle(call, `import/${coachId}`, CALLS);
  return call.transact(async (tx) => {
    const wanted = byId(players.map((player) => ({ ...player, id: importedId(coachId, player) })));
    const [stored, levelNamed] = await Promise.all([tx.getAll('players', [...wanted.keys()]), levelMaker(tx, coachId)]);
    for (const { id } of stored) wanted.delete(id);
    for (const { level, ...details } of wanted.values()) {
      const player = newPlayer({ ...details, coachId, joinedAt: tx.now });
      tx.set('players', { ...player, ...levelChange(player, level ? levelNamed(level) : null, tx.now) });
    }
    return { added: wanted.size };
  });
};

const EXPORTED = IMPORT_FIELDS.filter((field) => field !== 'middleName' && field !== 'lastName');

export const exportPlayers: Handler<typeof transferCalls.exportPlayers> = async (_, { me, db, now }) => {
  const t = translator(me.language);
  const [players, levels] = await Promise.all([db.find(playersOf(me.id)), db.find(levelsOf(me.id)).then(byId)]);
  const rows = sortedByName(players).map((player) => {
    const cells = {
      ...player,
      birthDate: player.birthDate && { date: player.birthDate },
      level: levels.get(player.levelId ?? '')?.name ?? null,
      side: player.side && t(sideNames[player.side]),
      archived: player.archived ? t(importWords.yes) : null,
    };
    return EXPORTED.map((field) => cells[field]);
  });
  const headers = EXPORTED.map((field) => t(importFieldNames[field]));
  return spreadsheet(`${t(tabNames.Players)} ${dateOf(now, me.zone)}`, headers, rows);
};
