import { phrases } from './translate';

export const sharingWords = phrases({
  title: { en: 'Share evaluation', es: 'Compartir evaluación', pt: 'Partilhar avaliação' },
  shareDated: {
    en: 'Share the evaluation of {{date}}',
    es: 'Compartir la evaluación del {{date}}',
    pt: 'Partilhar a avaliação de {{date}}',
  },
  parts: { en: 'What to share', es: 'Qué compartir', pt: 'O que partilhar' },
  skills: { en: 'Skills', es: 'Habilidades', pt: 'Competências' },
  skillsHint: {
    en: 'The stars of this evaluation',
    es: 'Las estrellas de esta evaluación',
    pt: 'As estrelas desta avaliação',
  },
  notes: { en: 'Notes', es: 'Notas', pt: 'Notas' },
  notesHint: { en: 'What you wrote in it', es: 'Lo que escribiste en ella', pt: 'O que escreveste nela' },
  chart: { en: 'Chart', es: 'Gráfico', pt: 'Gráfico' },
  chartHint: {
    en: 'Its stars beside earlier ones',
    es: 'Sus estrellas junto a las anteriores',
    pt: 'As estrelas ao lado das anteriores',
  },
  preview: { en: 'Preview', es: 'Vista previa', pt: 'Pré-visualização' },
  nothingToShare: {
    en: 'These choices leave nothing to share.',
    es: 'Con estas opciones no queda nada que compartir.',
    pt: 'Com estas opções não fica nada para partilhar.',
  },
  sendAgain: { en: 'Send again', es: 'Enviar de nuevo', pt: 'Enviar de novo' },
  stop: { en: 'Stop sharing', es: 'Dejar de compartir', pt: 'Deixar de partilhar' },
  sent: { en: 'Shared with {{name}}', es: 'Compartida con {{name}}', pt: 'Partilhada com {{name}}' },
  stopped: { en: '{{name}} no longer sees it', es: '{{name}} ya no la ve', pt: '{{name}} já não a vê' },
  shared: { en: 'Shared', es: 'Compartida', pt: 'Partilhada' },
  edited: { en: 'Edits not sent', es: 'Sin reenviar', pt: 'Por reenviar' },
  sharedOn: {
    en: 'Shared on {{date}}. Later edits stay private until you send again.',
    es: 'Compartida el {{date}}. Los cambios posteriores son privados hasta que la envíes de nuevo.',
    pt: 'Partilhada a {{date}}. As alterações seguintes ficam privadas até a enviares de novo.',
  },
  editedSince: {
    en: 'The player sees what you sent on {{date}}. Your edits stay private until you send again.',
    es: 'El jugador ve lo que enviaste el {{date}}. Tus cambios son privados hasta que la envíes de nuevo.',
    pt: 'O jogador vê o que enviaste a {{date}}. As tuas alterações ficam privadas até a enviares de novo.',
  },
  noAccount: {
    en: '{{name}} has no account yet, and will see this after joining.',
    es: '{{name}} aún no tiene cuenta y la verá cuando se una.',
    pt: '{{name}} ainda não tem conta e vai vê-la quando aderir.',
  },
  sharedWithMe: { en: 'Shared by your coach', es: 'Compartido por tu entrenador', pt: 'Partilhado pelo teu treinador' },
  evaluation: { en: 'Evaluation', es: 'Evaluación', pt: 'Avaliação' },
  evaluationOf: { en: 'Evaluation of {{date}}', es: 'Evaluación del {{date}}', pt: 'Avaliação de {{date}}' },
  goneTitle: { en: 'Not shared with you', es: 'No está compartida contigo', pt: 'Não está partilhada contigo' },
  goneBody: {
    en: 'Your coach may have stopped sharing this evaluation.',
    es: 'Puede que tu entrenador haya dejado de compartir esta evaluación.',
    pt: 'O teu treinador pode ter deixado de partilhar esta avaliação.',
  },
});

export const sharedNotice = phrases({
  title: { en: 'You have an evaluation', es: 'Tienes una evaluación', pt: 'Tens uma avaliação' },
  body: {
    en: '{{coach}} shared your evaluation of {{day}}.',
    es: '{{coach}} ha compartido tu evaluación ({{day}}).',
    pt: '{{coach}} partilhou a tua avaliação ({{day}}).',
  },
});
