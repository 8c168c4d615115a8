import { phrases } from './translate';

export const evaluationWords = phrases({
  evaluate: { en: 'Evaluate', es: 'Evaluar', pt: 'Avaliar' },
  stars: {
    en: { one: '1 star', other: '{{count}} stars' },
    es: { one: '1 estrella', other: '{{count}} estrellas' },
    pt: { one: '1 estrela', other: '{{count}} estrelas' },
  },
  previously: {
    en: '{{stars}}, as last time',
    es: '{{stars}}, como la última vez',
    pt: '{{stars}}, como da última vez',
  },
  hint: {
    en: 'Rate only what you saw. Faint stars are the previous rating; tap a rating again to clear it.',
    es: 'Puntúa solo lo que has visto. Las estrellas tenues son la puntuación anterior; toca de nuevo para borrar.',
    pt: 'Avalia só o que viste. As estrelas esbatidas são a nota anterior; toca de novo para limpar.',
  },
  addNote: { en: 'Add note', es: 'Añadir nota', pt: 'Juntar nota' },
  addNoteOn: { en: 'Add note on {{skill}}', es: 'Añadir nota sobre {{skill}}', pt: 'Juntar nota sobre {{skill}}' },
  noteOn: { en: 'Note on {{skill}}', es: 'Nota sobre {{skill}}', pt: 'Nota sobre {{skill}}' },
  summary: { en: 'Overall note', es: 'Nota general', pt: 'Nota geral' },
  date: { en: 'Date', es: 'Fecha', pt: 'Data' },
  notYet: {
    en: 'Choose today or an earlier day.',
    es: 'Elige hoy o un día anterior.',
    pt: 'Escolhe hoje ou um dia anterior.',
  },
  blank: {
    en: 'Rate at least one skill, or write a note.',
    es: 'Puntúa al menos una habilidad o escribe una nota.',
    pt: 'Avalia pelo menos uma competência ou escreve uma nota.',
  },
  saveAndNext: { en: 'Save and next', es: 'Guardar y seguir', pt: 'Guardar e seguir' },
  next: { en: 'Next player', es: 'Siguiente jugador', pt: 'Próximo jogador' },
  nobodyTitle: { en: 'Nobody to evaluate', es: 'Nadie a quien evaluar', pt: 'Ninguém para avaliar' },
  nobodyBody: {
    en: 'Players who are absent or excused are left out.',
    es: 'No se incluye a quienes han faltado, con o sin aviso.',
    pt: 'Quem faltou, com ou sem aviso, fica de fora.',
  },
  delete: { en: 'Delete evaluation', es: 'Eliminar evaluación', pt: 'Eliminar avaliação' },
  deleteTitle: { en: 'Delete this evaluation?', es: '¿Eliminar esta evaluación?', pt: 'Eliminar esta avaliação?' },
  deleteBody: {
    en: 'Its stars and notes are lost. If it is shared, the player loses it too.',
    es: 'Se pierden sus estrellas y notas. Si está compartida, el jugador también deja de verla.',
    pt: 'As estrelas e as notas perdem-se. Se estiver partilhada, o jogador também deixa de a ver.',
  },
});

export const progressWords = phrases({
  progress: { en: 'Progress', es: 'Progreso', pt: 'Progresso' },
  evaluations: { en: 'Evaluations', es: 'Evaluaciones', pt: 'Avaliações' },
  noRatings: {
    en: 'Each skill gets a chart once you have rated it.',
    es: 'Cada habilidad tendrá su gráfico cuando la puntúes.',
    pt: 'Cada competência ganha um gráfico quando a avaliares.',
  },
  firstRating: { en: 'First rating', es: 'Primera puntuación', pt: 'Primeira avaliação' },
  changeSince: { en: '{{change}} since {{date}}', es: '{{change}} desde el {{date}}', pt: '{{change}} desde {{date}}' },
  sameSince: { en: 'Same as on {{date}}', es: 'Igual que el {{date}}', pt: 'Igual a {{date}}' },
  chartMissing: {
    en: 'The chart could not be loaded.',
    es: 'No se ha podido cargar el gráfico.',
    pt: 'Não foi possível carregar o gráfico.',
  },
  allSkills: { en: 'All {{count}} skills', es: 'Las {{count}} habilidades', pt: 'As {{count}} competências' },
  skillsRated: {
    en: { zero: 'Notes only', one: '1 skill', other: '{{count}} skills' },
    es: { zero: 'Solo notas', one: '1 habilidad', other: '{{count}} habilidades' },
    pt: { zero: 'Só notas', one: '1 competência', other: '{{count}} competências' },
  },
  movedTo: { en: 'Moved to {{level}}', es: 'Pasa a {{level}}', pt: 'Passou para {{level}}' },
});

export const frequencyWords = phrases({
  title: { en: 'Evaluation frequency', es: 'Frecuencia de evaluación', pt: 'Frequência de avaliação' },
  hint: {
    en: 'A player is due once this many days have passed since their last evaluation, or if they have never had one.',
    es: 'A un jugador le toca cuando pasan estos días desde su última evaluación, o si nunca ha tenido una.',
    pt: 'Um jogador fica por avaliar quando passam estes dias desde a última avaliação, ou se nunca teve uma.',
  },
  days: {
    en: { one: '1 day', other: '{{count}} days' },
    es: { one: '1 día', other: '{{count}} días' },
    pt: { one: '1 dia', other: '{{count}} dias' },
  },
  every: { en: 'Evaluate every', es: 'Evaluar cada', pt: 'Avaliar a cada' },
  exactDays: { en: 'Days', es: 'Días', pt: 'Dias' },
  usual: { en: 'Like everyone else', es: 'Como el resto', pt: 'Como os restantes' },
  due: { en: 'Due now', es: 'Ya le toca', pt: 'Por avaliar' },
});
