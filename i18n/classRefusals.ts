import { phrases } from './translate';

export const classRefusals = phrases({
  classFull: { en: 'Class is full', es: 'La clase está completa', pt: 'A aula está cheia' },
  overCapacity: {
    en: 'That is more players than seats on {{dates}}.',
    es: 'Hay más jugadores que plazas: {{dates}}.',
    pt: 'Há mais jogadores do que lugares: {{dates}}.',
  },
  clash: {
    en: 'The coach or the court is already booked on {{dates}}.',
    es: 'El entrenador o la pista ya tienen clase: {{dates}}.',
    pt: 'O treinador ou o campo já têm aula: {{dates}}.',
  },
  noDates: {
    en: 'These days and dates give no class.',
    es: 'Con estos días y fechas no sale ninguna clase.',
    pt: 'Estes dias e datas não dão nenhuma aula.',
  },
  tooLongAgo: {
    en: 'A repeating class can start at most {{weeks}} weeks ago.',
    es: 'Una clase periódica puede empezar como mucho {{weeks}} semanas atrás.',
    pt: 'Uma aula recorrente pode começar, no máximo, há {{weeks}} semanas.',
  },
  isCanceled: { en: 'This class is canceled.', es: 'Esta clase está cancelada.', pt: 'Esta aula está cancelada.' },
  badRange: {
    en: 'Choose an end after the start, at most {{days}} days later.',
    es: 'Elige un final posterior al inicio, como mucho {{days}} días después.',
    pt: 'Escolhe um fim depois do início, no máximo {{days}} dias depois.',
  },
});

export const skippedClassNotice = phrases({
  title: {
    en: 'A class could not be scheduled',
    es: 'No se ha podido programar una clase',
    pt: 'Não foi possível marcar uma aula',
  },
  body: {
    en: '{{title}} was skipped on {{when}}: you or the court are already booked.',
    es: 'Se ha omitido {{title}} ({{when}}): tú o la pista ya tenéis clase.',
    pt: '{{title}} não foi marcada ({{when}}): tu ou o campo já têm aula.',
  },
});
