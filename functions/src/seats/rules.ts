import { USUAL_INVITE_RULES } from '../../../domain/seats/rules';
import type { InviteRules } from '../../../types/seats';
import type { Reader } from '../core/store';

export const inviteRulesOf = async (db: Reader, coachId: string): Promise<InviteRules> =>
  (await db.get('inviteRules', coachId)) ?? USUAL_INVITE_RULES;
