import { classesLeft, packsLeft } from '../domain/billing/standing';
import { reminderWords as words } from '../i18n/billingNotices';
import { translator } from '../i18n/translate';
import type { Instant, Language, Phrase, Zone } from '../types/basics';
import type { Currency, ReminderTopic, Standing } from '../types/billing';
import { createFormat } from './format';
import { formatMoney } from './money';

/** What a reminder says, whether the server sends it or the coach shares it. The title takes `coachName`. */
export function balanceReminder(
  topic: ReminderTopic,
  standing: Standing,
  { currency, zone, now }: { currency: Currency; zone: Zone; now: Instant },
): { title: Phrase; body: Phrase } {
  function bodyIn(language: Language): string {
    const t = translator(language);
    if (topic === 'owed') return t(words.owedBody, { amount: formatMoney(standing.owed, currency, language) });
    const left = t(words.packBody, { count: classesLeft(standing, now) });
    const expiresAt = packsLeft(standing, now)[0]?.expiresAt;
    return expiresAt
      ? `${left} ${t(words.packEnds, { day: createFormat({ language, zone }).day(expiresAt - 1) })}`
      : left;
  }
  return {
    title: topic === 'owed' ? words.owedTitle : words.packTitle,
    body: { en: bodyIn('en'), es: bodyIn('es'), pt: bodyIn('pt') },
  };
}
