import type { Instant } from '../types/basics';
import type { Mark, Session } from '../types/classes';
import type { Evaluation, EvaluationView, Ratings, ShareParts, Skill, SkillTrend } from '../types/evaluations';
import { isMarked } from './attendance';
import { came, markId } from './sessions';

export const sharedEvaluationPath = (evaluationId: string): string => `/evaluations/${evaluationId}`;

/** An evaluation with nothing filled in but what is given. `updatedAt` is 0 until it is saved. */
export const newEvaluation = (
  given: Pick<Evaluation, 'id' | 'coachId' | 'playerId' | 'date'> & Partial<Evaluation>,
): Evaluation => ({
  sessionId: null,
  title: '',
  stars: {},
  notes: {},
  summary: '',
  updatedAt: 0,
  share: null,
  ...given,
});

/** Its id comes from the class and the player, so a class can never give someone two. */
export const newClassEvaluation = ({ id, coachId, title, start }: Session, playerId: string): Evaluation =>
  newEvaluation({ id: markId(id, playerId), coachId, playerId, sessionId: id, title, date: start });

/** Someone who is not marked yet counts, so that a class can be rated without taking attendance first. */
export const mayHaveCome = (mark: Mark | undefined): boolean => !isMarked(mark) || came(mark.status);

export const isSaved = (evaluation: Evaluation): boolean => evaluation.updatedAt > 0;

export const hasUnsentEdits = ({ share, updatedAt }: Evaluation): boolean =>
  share !== null && share.version !== updatedAt;

export const isBlank = ({ stars, notes, summary }: Ratings): boolean =>
  Object.keys(stars).length === 0 && ![summary, ...Object.values(notes)].join('').trim();

/** Leaves out empty notes and unrated skills. */
export const filledOnly = <T extends string | number>(bySkill: Record<string, T>): Record<string, T> =>
  Object.fromEntries(Object.entries(bySkill).filter(([, value]) => value));

/** The active skills, and any that was switched off after this evaluation used it. */
export const skillsToRate = (skills: Skill[], { stars, notes }: Ratings): Skill[] =>
  skills.filter(({ id, active }) => active || stars[id] || notes[id]);

/** Each rated skill's stars over time, whether or not the skill is still active. */
export function trendsOf(skills: Skill[], evaluations: Evaluation[]): SkillTrend[] {
  const oldestFirst = [...evaluations].sort((a, b) => a.date - b.date || a.updatedAt - b.updatedAt);
  const pointsOf = (id: string): SkillTrend['points'] =>
    oldestFirst.flatMap(({ date, stars }) => (stars[id] ? { date, stars: stars[id] } : []));
  return skills.map(({ id, name }) => ({ id, name, points: pointsOf(id) })).filter(({ points }) => points.length > 0);
}

export const latestStars = ({ points }: SkillTrend): number => points.at(-1)?.stars ?? 0;

export const changeSinceFirst = (trend: SkillTrend): number => latestStars(trend) - (trend.points[0]?.stars ?? 0);

/** Each skill's last rating before a date. */
export function starsBefore(date: Instant, skills: Skill[], evaluations: Evaluation[]): Ratings['stars'] {
  const earlier = evaluations.filter((evaluation) => evaluation.date < date);
  return Object.fromEntries(trendsOf(skills, earlier).map((trend) => [trend.id, latestStars(trend)]));
}

interface ViewSources {
  coachName: string;
  skills: Skill[];
  /** The player's other evaluations. */
  history: Evaluation[];
}

/** What the player gets: both the coach's preview and the server's copy. The chart ends at this evaluation. */
export function viewOf(
  evaluation: Evaluation,
  parts: ShareParts,
  { coachName, skills, history }: ViewSources,
): EvaluationView {
  const { date, title, stars, notes, summary } = evaluation;
  const ratings = skills.map(({ id, name }) => ({
    id,
    name,
    stars: parts.skills ? (stars[id] ?? null) : null,
    note: parts.notes ? (notes[id]?.trim() ?? '') : '',
  }));
  const rated = skills.filter(({ id }) => stars[id]);
  return {
    date,
    title,
    coachName,
    ratings: ratings.filter((rating) => rating.stars || rating.note),
    summary: parts.notes ? summary : '',
    trends: parts.chart ? trendsOf(rated, [...history.filter((other) => other.date < date), evaluation]) : [],
  };
}

export const showsNothing = ({ ratings, summary, trends }: EvaluationView): boolean =>
  ratings.length + trends.length === 0 && !summary;

/** Which of a chart's points get a date under them: the first, the last, and some evenly between. */
export function labelledPoints(count: number, most: number): number[] {
  const shown = Math.min(count, most);
  const step = shown > 1 ? Math.ceil((count - 1) / (shown - 1)) : 1;
  const indexes = Array.from({ length: count }, (_, index) => index);
  return indexes.filter((index) => index === count - 1 || (index % step === 0 && count - 1 - index >= step * 0.75));
}
