import { phrases } from './translate';

export const levelWords = phrases({
  title: { en: 'Levels', es: 'Niveles', pt: 'Níveis' },
  hint: {
    en: 'Lowest first. Hold a handle and drag to reorder.',
    es: 'De menor a mayor. Mantén pulsado y arrastra para ordenar.',
    pt: 'Do mais baixo ao mais alto. Mantém premido e arrasta para ordenar.',
  },
  add: { en: 'Add level', es: 'Añadir nivel', pt: 'Adicionar nível' },
  edit: { en: 'Edit level', es: 'Editar nivel', pt: 'Editar nível' },
  colour: { en: 'Colour', es: 'Color', pt: 'Cor' },
  emptyTitle: { en: 'No levels yet', es: 'Aún no hay niveles', pt: 'Ainda não há níveis' },
  emptyBody: {
    en: 'Levels colour your calendar and suggest who fits a class.',
    es: 'Los niveles dan color a tu calendario y sugieren quién encaja en una clase.',
    pt: 'Os níveis dão cor ao teu calendário e sugerem quem encaixa numa aula.',
  },
  players: {
    en: { zero: 'No players', one: '1 player', other: '{{count}} players' },
    es: { zero: 'Sin jugadores', one: '1 jugador', other: '{{count}} jugadores' },
    pt: { zero: 'Sem jogadores', one: '1 jogador', other: '{{count}} jogadores' },
  },
  deleteNamed: { en: 'Delete {{name}}', es: 'Eliminar {{name}}', pt: 'Eliminar {{name}}' },
  moveTo: {
    en: 'Move its players and classes to',
    es: 'Pasar sus jugadores y clases a',
    pt: 'Passar os seus jogadores e aulas para',
  },
  set: { en: 'Set level', es: 'Asignar nivel', pt: 'Atribuir nível' },
  noneYet: { en: 'No level yet.', es: 'Aún sin nivel.', pt: 'Ainda sem nível.' },
  noLevel: { en: 'No level', es: 'Sin nivel', pt: 'Sem nível' },
  levelHasPlayers: {
    en: 'Its players need another level first.',
    es: 'Antes, sus jugadores necesitan otro nivel.',
    pt: 'Primeiro, os seus jogadores precisam de outro nível.',
  },
});

export const starterLevels = phrases({
  beginner: { en: 'Beginner', es: 'Iniciación', pt: 'Iniciação' },
  intermediate: { en: 'Intermediate', es: 'Intermedio', pt: 'Intermédio' },
  advanced: { en: 'Advanced', es: 'Avanzado', pt: 'Avançado' },
  competition: { en: 'Competition', es: 'Competición', pt: 'Competição' },
});
