import { classesLeft, makeUpsLeft } from '../domain/billing/standing';
import { billingWords as words, planNames } from '../i18n/billing';
import type { Translate } from '../i18n/translate';
import type { Instant } from '../types/basics';
import type { Standing, Terms } from '../types/billing';
import { dotted } from './labels';

type Money = (amount: number) => string;

/** "€45 to pay" */
export const owedLabel = ({ owed }: Standing, t: Translate, money: Money): string =>
  owed === 0 ? t(words.settled) : t(owed > 0 ? words.toPay : words.inCredit, { amount: money(Math.abs(owed)) });

/** "€60 a month" */
export function termsLabel({ plan, monthPrice, classPrice }: Terms, t: Translate, money: Money): string {
  if (plan === 'month') return t(words.perMonth, { amount: money(monthPrice) });
  return plan === 'class' ? t(words.perClass, { amount: money(classPrice) }) : t(planNames[plan ?? 'none']);
}

/** "3 classes left", or "€60 a month · 1 make-up" */
export function standingLabel(standing: Standing, now: Instant, t: Translate, money: Money): string {
  const { plan, uncovered } = standing;
  const classes = classesLeft(standing, now);
  const makeUps = makeUpsLeft(standing, now).length;
  return dotted(
    plan !== 'pack' && termsLabel(standing, t, money),
    (classes > 0 || (plan === 'pack' && uncovered === 0)) && t(words.classesLeft, { count: classes }),
    uncovered > 0 && t(words.uncovered, { count: uncovered }),
    makeUps > 0 && t(words.makeUps, { count: makeUps }),
  );
}
