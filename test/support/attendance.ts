import { markId } from '../../domain/sessions';
import { db } from './world';

const statusesOf = (page, name) => page.getByRole('radiogroup', { name });

export const mark = (page, name, status) => statusesOf(page, name).getByRole('radio', { name: status }).click();

export const chosen = (page, name) => statusesOf(page, name).getByRole('radio', { checked: true });

/** The server's status for each participant, in the session's order. */
export const storedMarks = ({ id, playerIds }) =>
  Promise.all(playerIds.map(async (playerId) => (await db.get('marks', markId(id, playerId)))?.status));
