import { phrases } from './translate';

export const calendarWords = phrases({
  view: { en: 'View', es: 'Vista', pt: 'Vista' },
  day: { en: 'Day', es: 'Día', pt: 'Dia' },
  week: { en: 'Week', es: 'Semana', pt: 'Semana' },
  month: { en: 'Month', es: 'Mes', pt: 'Mês' },
  newClass: { en: 'New class', es: 'Nueva clase', pt: 'Nova aula' },
  classes: {
    en: { zero: 'No classes', one: '1 class', other: '{{count}} classes' },
    es: { zero: 'Sin clases', one: '1 clase', other: '{{count}} clases' },
    pt: { zero: 'Sem aulas', one: '1 aula', other: '{{count}} aulas' },
  },
  seats: {
    en: { one: '{{taken}} of 1 seat', other: '{{taken}} of {{count}} seats' },
    es: { one: '{{taken}} de 1 plaza', other: '{{taken}} de {{count}} plazas' },
    pt: { one: '{{taken}} de 1 lugar', other: '{{taken}} de {{count}} lugares' },
  },
  more: { en: '+{{count}} more', es: '+{{count}} más', pt: 'mais {{count}}' },
  request: { en: 'Request', es: 'Solicitud', pt: 'Pedido' },
  onNow: { en: 'On now', es: 'Ahora', pt: 'Agora' },
  inMinutes: { en: 'In {{minutes}} min', es: 'En {{minutes}} min', pt: 'Daqui a {{minutes}} min' },
  withCoach: { en: '{{title}} with {{coach}}', es: '{{title}} con {{coach}}', pt: '{{title}} com {{coach}}' },
  emptyTitle: { en: 'Create your first class', es: 'Crea tu primera clase', pt: 'Cria a tua primeira aula' },
  emptyBody: {
    en: 'One-off or every week. Your players see it as soon as you save.',
    es: 'Puntual o cada semana. Tus jugadores la ven en cuanto la guardas.',
    pt: 'Pontual ou todas as semanas. Os teus jogadores veem-na assim que a guardas.',
  },
  retimed: { en: 'Now {{day}}, {{times}}', es: 'Pasa a {{day}}, {{times}}', pt: 'Passa para {{day}}, {{times}}' },
});

export const previousPeriod = phrases({
  day: { en: 'Previous day', es: 'Día anterior', pt: 'Dia anterior' },
  week: { en: 'Previous week', es: 'Semana anterior', pt: 'Semana anterior' },
  month: { en: 'Previous month', es: 'Mes anterior', pt: 'Mês anterior' },
});

export const nextPeriod = phrases({
  day: { en: 'Next day', es: 'Día siguiente', pt: 'Dia seguinte' },
  week: { en: 'Next week', es: 'Semana siguiente', pt: 'Semana seguinte' },
  month: { en: 'Next month', es: 'Mes siguiente', pt: 'Mês seguinte' },
});

export const inThisPeriod = phrases({
  day: { en: '{{classes}} today', es: '{{classes}} hoy', pt: '{{classes}} hoje' },
  week: { en: '{{classes}} this week', es: '{{classes}} esta semana', pt: '{{classes}} esta semana' },
  month: { en: '{{classes}} this month', es: '{{classes}} este mes', pt: '{{classes}} este mês' },
});

export const homeWords = phrases({
  greeting: { en: 'Hi, {{name}}', es: 'Hola, {{name}}', pt: 'Olá, {{name}}' },
  nextClass: { en: 'Next class', es: 'Próxima clase', pt: 'Próxima aula' },
  comingUp: { en: 'Coming up', es: 'Próximamente', pt: 'A seguir' },
  seeAll: { en: 'See all', es: 'Ver todas', pt: 'Ver todas' },
  nothingBooked: { en: 'No class booked', es: 'No tienes clases reservadas', pt: 'Não tens aulas marcadas' },
  nothingBookedBody: {
    en: 'Classes show here when your coach adds you. You can also ask for one.',
    es: 'Las clases aparecen aquí cuando tu entrenador te apunta. También puedes pedir una.',
    pt: 'As aulas aparecem aqui quando o teu treinador te inscreve. Também podes pedir uma.',
  },
  noCoachBody: {
    en: 'Ask your coach for their QR code or link, and your classes will show here.',
    es: 'Pide a tu entrenador su código QR o su enlace y tus clases aparecerán aquí.',
    pt: 'Pede ao teu treinador o código QR ou o link e as tuas aulas aparecem aqui.',
  },
});
