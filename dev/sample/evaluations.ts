import { newEvaluation, viewOf } from '../../domain/evaluations';
import { addDays, instantAt } from '../../domain/time';
import { starterSkills } from '../../i18n/skills';
import { translator } from '../../i18n/translate';
import { DAY } from '../../types/basics';
import type { Evaluation, Skill } from '../../types/evaluations';
import type { Player } from '../../types/roster';
import type { Academy } from './academy';

/** Adds `<coach>-skill-<key>`. */
const addSkills = (academy: Academy, coach: string): Skill[] =>
  Object.entries(starterSkills).map(([key, name], sortOrder) =>
    academy.add('skills', {
      id: academy.id(`${coach}-skill-${key}`),
      coachId: academy.id(coach),
      name: translator('en')(name),
      active: true,
      sortOrder,
    }),
  );

/** Adds `<player>-evaluation-<n>`, the latest being 0. Stars tend to rise. */
function addHistory(academy: Academy, player: Player, skills: Skill[], daysSinceLast: number): Evaluation[] {
  const { evaluationsAPlayer: count, historyWeeks } = academy.size;
  const talents = skills.map(({ id }) => ({ id, first: 1.6 + academy.random() * 1.3, gain: 1 + academy.random() }));
  const history = Array.from({ length: count }, (_, age) => {
    const daysAgo = daysSinceLast + Math.floor((age * (historyWeeks * 7 - daysSinceLast)) / count);
    const date = instantAt(addDays(academy.today, -daysAgo), '19:00', academy.zone);
    const progress = 1 - age / Math.max(1, count - 1);
    const stars = talents.map(({ id, first, gain }) => [
      id,
      Math.round(first + gain * progress + academy.random() * 0.5),
    ]);
    return academy.add(
      'evaluations',
      newEvaluation({
        id: `${player.id}-evaluation-${age}`,
        coachId: player.coachId,
        playerId: player.id,
        date,
        updatedAt: date,
        stars: Object.fromEntries(stars),
      }),
    );
  });
  player.lastEvaluatedAt = history[0]?.date ?? null;
  return history;
}

function shareLatest(academy: Academy, [latest, ...history]: Evaluation[], skills: Skill[]): void {
  if (!latest) return;
  const { id, coachId, playerId, date } = latest;
  const parts = { skills: true, notes: true, chart: true };
  latest.summary = 'A good month: you hold the net much longer. Next we work on moving up after the lob.';
  latest.notes = { [academy.id('carla-skill-bandeja')]: 'Turn side-on earlier and hit in front of you.' };
  latest.share = { at: date, version: latest.updatedAt, parts };
  const view = viewOf(latest, parts, { coachName: academy.get('users', 'carla').name, skills, history });
  academy.add('sharedEvaluations', { ...view, id, evaluationId: id, coachId, playerId, sharedAt: date });
}

export function addEvaluations(academy: Academy): void {
  const skills = addSkills(academy, 'carla');
  addSkills(academy, 'marcos');
  const roster = academy.all('players').filter(({ coachId }) => coachId === academy.id('carla'));
  roster.forEach((player, index) => {
    const isDue = index % 7 === 2;
    const history = addHistory(academy, player, skills, isDue ? 33 : 3 + (index % 20));
    if (index === 0) shareLatest(academy, history, skills);
  });
  academy.get('players', 'player-0').levelHistory = [{ name: 'Intermediate', at: academy.now - 12 * DAY }];
}
