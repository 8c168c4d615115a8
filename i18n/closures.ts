import { phrases } from './translate';

export const closureWords = phrases({
  title: { en: 'Rain and holidays', es: 'Lluvia y vacaciones', pt: 'Chuva e férias' },
  emptyTitle: { en: 'No closed dates', es: 'No hay fechas cerradas', pt: 'Não há datas fechadas' },
  emptyBody: {
    en: 'Cancel a wet evening or a whole holiday in one go. Each player gets a single notice.',
    es: 'Cancela de una vez una tarde de lluvia o unas vacaciones enteras. Cada jugador recibe un solo aviso.',
    pt: 'Cancela de uma vez uma tarde de chuva ou umas férias inteiras. Cada jogador recebe um único aviso.',
  },
  closed: { en: 'Closed dates', es: 'Fechas cerradas', pt: 'Datas fechadas' },
  closedHint: {
    en: 'Repeating classes skip these dates, and players cannot request them.',
    es: 'Las clases periódicas se saltan estas fechas y los jugadores no pueden pedirlas.',
    pt: 'As aulas recorrentes saltam estas datas e os jogadores não as podem pedir.',
  },
  reopen: { en: 'Reopen', es: 'Reabrir', pt: 'Reabrir' },
  reopenTitle: { en: 'Reopen these dates?', es: '¿Reabrir estas fechas?', pt: 'Reabrir estas datas?' },
  reopenBody: {
    en: 'They can be booked again. Canceled classes stay canceled until you restore them from the calendar.',
    es: 'Se podrán volver a reservar. Las clases canceladas siguen así hasta que las restaures desde el calendario.',
    pt: 'Voltam a poder ser marcadas. As aulas canceladas ficam assim até as repores no calendário.',
  },
  closeDates: { en: 'Close dates', es: 'Cerrar fechas', pt: 'Fechar datas' },
  restOfToday: { en: 'Rest of today', es: 'Resto de hoy', pt: 'Resto de hoje' },
  nextWeek: { en: 'Next week', es: 'Próxima semana', pt: 'Próxima semana' },
  wholeDays: { en: 'Whole days', es: 'Días completos', pt: 'Dias inteiros' },
  from: { en: 'From', es: 'Desde', pt: 'Das' },
  until: { en: 'Until', es: 'Hasta', pt: 'Até às' },
  where: { en: 'Where', es: 'Dónde', pt: 'Onde' },
  everywhere: { en: 'Everywhere', es: 'En todas partes', pt: 'Em todo o lado' },
  formerClub: { en: 'A former club', es: 'Un club anterior', pt: 'Um clube anterior' },
  reasonHint: {
    en: 'Optional. Players see it.',
    es: 'Opcional. Los jugadores lo ven.',
    pt: 'Opcional. Os jogadores veem-no.',
  },
  rain: { en: 'Rain', es: 'Lluvia', pt: 'Chuva' },
  holiday: { en: 'Holiday', es: 'Vacaciones', pt: 'Férias' },
  tournament: { en: 'Tournament', es: 'Torneo', pt: 'Torneio' },
  preview: { en: 'Will be canceled', es: 'Se cancelarán', pt: 'Vão ser canceladas' },
  noClasses: {
    en: 'No class starts in this range.',
    es: 'Ninguna clase empieza en este intervalo.',
    pt: 'Nenhuma aula começa neste intervalo.',
  },
  started: { en: 'Already started', es: 'Ya empezó', pt: 'Já começou' },
  playersAffected: {
    en: {
      zero: 'This affects no players.',
      one: 'This affects 1 player.',
      other: 'This affects {{count}} players. Nobody is told twice.',
    },
    es: {
      zero: 'No afecta a ningún jugador.',
      one: 'Afecta a 1 jugador.',
      other: 'Afecta a {{count}} jugadores. Nadie recibe dos avisos.',
    },
    pt: {
      zero: 'Não afeta nenhum jogador.',
      one: 'Afeta 1 jogador.',
      other: 'Afeta {{count}} jogadores. Ninguém recebe dois avisos.',
    },
  },
  submit: {
    en: { zero: 'Close these dates', one: 'Cancel 1 class', other: 'Cancel {{count}} classes' },
    es: { zero: 'Cerrar estas fechas', one: 'Cancelar 1 clase', other: 'Cancelar {{count}} clases' },
    pt: { zero: 'Fechar estas datas', one: 'Cancelar 1 aula', other: 'Cancelar {{count}} aulas' },
  },
  confirmBody: {
    en: 'Players are told at once. Afterwards, classes can only be restored one by one.',
    es: 'Se avisa a los jugadores al momento. Después, las clases solo se pueden restaurar una a una.',
    pt: 'Os jogadores são avisados de imediato. Depois, as aulas só podem ser repostas uma a uma.',
  },
  done: {
    en: { zero: 'Dates closed', one: '1 class canceled', other: '{{count}} classes canceled' },
    es: { zero: 'Fechas cerradas', one: '1 clase cancelada', other: '{{count}} clases canceladas' },
    pt: { zero: 'Datas fechadas', one: '1 aula cancelada', other: '{{count}} aulas canceladas' },
  },
});
