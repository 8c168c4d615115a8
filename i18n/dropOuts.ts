import { phrases } from './translate';

export const dropOutWords = phrases({
  cantCome: { en: 'I can’t come', es: 'No puedo ir', pt: 'Não posso ir' },
  playerCantCome: { en: '{{name}} can’t come', es: '{{name}} no puede venir', pt: '{{name}} não pode vir' },
  question: {
    en: { one: 'Give up your seat?', other: 'Give up your seat in {{count}} classes?' },
    es: { one: '¿Liberar tu plaza?', other: '¿Liberar tu plaza en {{count}} clases?' },
    pt: { one: 'Libertar o teu lugar?', other: 'Libertar o teu lugar em {{count}} aulas?' },
  },
  inTime: {
    en: 'This is in good time, so it counts as excused.',
    es: 'El aviso llega a tiempo, así que cuenta como falta justificada.',
    pt: 'O aviso chega a tempo, por isso conta como falta justificada.',
  },
  late: {
    en: '{{when}} is less than {{hours}} h away, so it counts as absent.',
    es: 'Faltan menos de {{hours}} h ({{when}}), así que cuenta como ausencia.',
    pt: 'Faltam menos de {{hours}} h ({{when}}), por isso conta como falta.',
  },
  restInTime: {
    en: 'The rest count as excused.',
    es: 'Las demás cuentan como faltas justificadas.',
    pt: 'As restantes contam como faltas justificadas.',
  },
  free: {
    en: { one: 'Free the seat', other: 'Free the seats' },
    es: { one: 'Liberar la plaza', other: 'Liberar las plazas' },
    pt: { one: 'Libertar o lugar', other: 'Libertar os lugares' },
  },
  freeAndExcuse: { en: 'Free it and excuse them', es: 'Liberarla y justificar', pt: 'Libertar e justificar' },
  keep: {
    en: { one: 'Keep the seat', other: 'Keep the seats' },
    es: { one: 'Mantener la plaza', other: 'Mantener las plazas' },
    pt: { one: 'Manter o lugar', other: 'Manter os lugares' },
  },
  notComing: { en: 'Not coming', es: 'No vienen', pt: 'Não vêm' },
  missing: { en: 'Classes you will miss', es: 'Clases a las que no irás', pt: 'Aulas a que vais faltar' },
  undoFor: { en: 'Undo: {{what}}', es: 'Deshacer: {{what}}', pt: 'Anular: {{what}}' },
  undone: { en: 'Back in the class', es: 'De nuevo en la clase', pt: 'De volta à aula' },
  coachKnows: {
    en: 'Your coach has been told.',
    es: 'Tu entrenador ya lo sabe.',
    pt: 'O teu treinador já foi avisado.',
  },
  ifComing: {
    en: 'If you are coming, there is nothing to do.',
    es: 'Si vas a ir, no tienes que hacer nada.',
    pt: 'Se vais à aula, não tens de fazer nada.',
  },
  freed: {
    en: { one: 'Seat freed', other: '{{count}} seats freed' },
    es: { one: 'Plaza liberada', other: '{{count}} plazas liberadas' },
    pt: { one: 'Lugar libertado', other: '{{count}} lugares libertados' },
  },
});

export const dropOutNotices = phrases({
  leftTitle: dropOutWords.playerCantCome,
  freedTitle: {
    en: 'Your coach freed your seat',
    es: 'Tu entrenador ha liberado tu plaza',
    pt: 'O teu treinador libertou o teu lugar',
  },
  excusedBody: {
    en: '{{title}}, {{when}}. It counts as excused.',
    es: '{{title}}, {{when}}. Cuenta como falta justificada.',
    pt: '{{title}}, {{when}}. Conta como falta justificada.',
  },
  absentBody: {
    en: '{{title}}, {{when}}. It counts as absent.',
    es: '{{title}}, {{when}}. Cuenta como ausencia.',
    pt: '{{title}}, {{when}}. Conta como falta.',
  },
  backTitle: { en: '{{name}} is coming after all', es: '{{name}} al final sí viene', pt: '{{name}} afinal vem' },
  restoredTitle: { en: 'You have your seat back', es: 'Vuelves a tener tu plaza', pt: 'Tens o teu lugar de volta' },
  classBody: { en: '{{title}}, {{when}}.', es: '{{title}}, {{when}}.', pt: '{{title}}, {{when}}.' },
  severalBody: {
    en: '{{count}} classes. The first is {{title}}, {{when}}.',
    es: '{{count}} clases. La primera es {{title}}, {{when}}.',
    pt: '{{count}} aulas. A primeira é {{title}}, {{when}}.',
  },
});

export const dropOutRefusals = phrases({
  notUpcoming: {
    en: 'This class has already started or is canceled.',
    es: 'Esta clase ya ha empezado o está cancelada.',
    pt: 'Esta aula já começou ou está cancelada.',
  },
  seatTaken: { en: 'Seat taken', es: 'Plaza ocupada', pt: 'Lugar ocupado' },
  undoLimit: {
    en: 'At most {{most}} drop-outs can be undone in a day.',
    es: 'Solo se pueden deshacer {{most}} bajas al día.',
    pt: 'Só é possível anular {{most}} desistências por dia.',
  },
  cutOffPassed: {
    en: 'The cut-off has just passed, so it would now count as absent. Nothing was changed.',
    es: 'El plazo de aviso acaba de terminar y ahora contaría como ausencia. No se ha cambiado nada.',
    pt: 'O prazo de aviso acabou de terminar e agora contaria como falta. Nada foi alterado.',
  },
});
