import type { ClassNews } from '../domain/classNews';
import type { Phrase } from '../types/basics';
import { phrases } from './translate';

/** A pattern that only places values, and so reads the same in every language. */
export const inAnyLanguage = (pattern: string): Phrase => ({ en: pattern, es: pattern, pt: pattern });

export const classNoticeTitles = phrases<ClassNews['kind'] | 'mixed'>({
  added: {
    en: { one: '{{coach}} added you to {{title}}', other: '{{coach}} added you to {{count}} classes' },
    es: { one: '{{coach}} te ha apuntado a {{title}}', other: '{{coach}} te ha apuntado a {{count}} clases' },
    pt: { one: '{{coach}} inscreveu-te em {{title}}', other: '{{coach}} inscreveu-te em {{count}} aulas' },
  },
  removed: {
    en: { one: '{{coach}} removed you from {{title}}', other: '{{coach}} removed you from {{count}} classes' },
    es: { one: '{{coach}} te ha quitado de {{title}}', other: '{{coach}} te ha quitado de {{count}} clases' },
    pt: { one: '{{coach}} retirou-te de {{title}}', other: '{{coach}} retirou-te de {{count}} aulas' },
  },
  moved: {
    en: { one: '{{coach}} moved {{title}}', other: '{{coach}} moved {{count}} classes' },
    es: { one: '{{coach}} ha movido {{title}}', other: '{{coach}} ha movido {{count}} clases' },
    pt: { one: '{{coach}} remarcou {{title}}', other: '{{coach}} remarcou {{count}} aulas' },
  },
  canceled: {
    en: { one: '{{coach}} canceled {{title}}', other: '{{coach}} canceled {{count}} classes' },
    es: { one: '{{coach}} ha cancelado {{title}}', other: '{{coach}} ha cancelado {{count}} clases' },
    pt: { one: '{{coach}} cancelou {{title}}', other: '{{coach}} cancelou {{count}} aulas' },
  },
  restored: {
    en: { one: '{{title}} with {{coach}} is back on', other: '{{count}} classes with {{coach}} are back on' },
    es: { one: '{{coach}} ha restablecido {{title}}', other: '{{coach}} ha restablecido {{count}} clases' },
    pt: { one: '{{coach}} repôs {{title}}', other: '{{coach}} repôs {{count}} aulas' },
  },
  mixed: {
    en: '{{coach}} changed your classes',
    es: '{{coach}} ha cambiado tus clases',
    pt: '{{coach}} alterou as tuas aulas',
  },
});

export const classNoticeLines = phrases({
  without: { en: 'Removed: {{when}}', es: 'Ya no vas: {{when}}', pt: 'Já não vais: {{when}}' },
  was: { en: 'Was: {{when}}', es: 'Antes: {{when}}', pt: 'Antes: {{when}}' },
  more: {
    en: 'And {{count}} more, until {{day}}',
    es: 'Y {{count}} más. Última: {{day}}',
    pt: 'E mais {{count}}. Última: {{day}}',
  },
  reason: { en: 'Reason: {{reason}}', es: 'Motivo: {{reason}}', pt: 'Motivo: {{reason}}' },
  coachLeft: {
    en: 'Your coach has closed their account.',
    es: 'Tu entrenador ha cerrado su cuenta.',
    pt: 'O teu treinador fechou a conta.',
  },
});

export const reminderNotice = phrases({
  title: {
    en: 'Reminder: {{title}} with {{coach}}',
    es: 'Recordatorio: {{title}} con {{coach}}',
    pt: 'Lembrete: {{title}} com {{coach}}',
  },
  cannotCome: { en: 'I can’t come', es: 'No puedo ir', pt: 'Não posso ir' },
});
