import { DAY, type Instant } from '../../types/basics';
import { BILLING_LIMITS, type ReminderTopic, type Standing } from '../../types/billing';

export const CLEAN_SLATE: Standing = {
  plan: null,
  monthPrice: 0,
  classPrice: 0,
  owed: 0,
  packs: [],
  uncovered: 0,
  makeUps: [],
};

/** Those still good at an instant, the first to expire first. */
const unexpired = <T extends { expiresAt: Instant | null }>(items: T[], at: Instant): T[] =>
  items
    .filter(({ expiresAt }) => expiresAt === null || expiresAt > at)
    .sort((a, b) => (a.expiresAt ?? Number.MAX_SAFE_INTEGER) - (b.expiresAt ?? Number.MAX_SAFE_INTEGER));

export const packsLeft = ({ packs }: Standing, at: Instant): Standing['packs'] => unexpired(packs, at);

export const makeUpsLeft = ({ makeUps }: Standing, at: Instant): Standing['makeUps'] => unexpired(makeUps, at);

export const classesLeft = (standing: Standing, at: Instant): number =>
  packsLeft(standing, at).reduce((sum, { left }) => sum + left, 0);

/** Few classes are left, or will be once a pack expires in the coming days. */
const isRunningOut = (standing: Standing, now: Instant): boolean =>
  standing.uncovered > 0 ||
  (standing.plan === 'pack' && classesLeft(standing, now + BILLING_LIMITS.lowDays * DAY) <= BILLING_LIMITS.lowClasses);

export const needsReminder = (standing: Standing, topic: ReminderTopic, now: Instant): boolean =>
  topic === 'owed' ? standing.owed > 0 : isRunningOut(standing, now);

/** The most pressing first. Someone who has left may still owe, but needs no new pack. */
export function needingReminder<T extends { standing: Standing; archived: boolean }>(
  players: T[],
  topic: ReminderTopic,
  now: Instant,
): T[] {
  const urgency = ({ standing }: T): number =>
    topic === 'owed' ? standing.owed : standing.uncovered - classesLeft(standing, now);
  return players
    .filter(({ standing, archived }) => needsReminder(standing, topic, now) && (topic === 'owed' || !archived))
    .sort((a, b) => urgency(b) - urgency(a));
}
