import { HOUR, type Instant } from '../../types/basics';
import type { InviteRules } from '../../types/seats';
import { USUAL_QUIET_HOURS } from '../quietHours';

export const USUAL_INVITE_RULES: InviteRules = {
  ...USUAL_QUIET_HOURS,
  maxAtOnce: 3,
  maxPerClass: 12,
  maxPerPlayerDay: 2,
  leastNoticeHours: 2,
  answerMinutes: 120,
  excludedPlayerIds: [],
  autoFill: false,
  cutOffHours: 24,
};

export const isPastCutOff = (start: Instant, cutOffHours: number, now: Instant): boolean =>
  start - now < cutOffHours * HOUR;
