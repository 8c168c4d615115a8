import type { RequestStatus } from '../types/availability';
import { phrases } from './translate';

export const requestWords = phrases({
  title: { en: 'Requests', es: 'Solicitudes', pt: 'Pedidos' },
  mine: { en: 'My requests', es: 'Mis solicitudes', pt: 'Os meus pedidos' },
  requestClass: { en: 'Request class', es: 'Pedir clase', pt: 'Pedir aula' },
  privateClass: { en: 'Private class', es: 'Clase particular', pt: 'Aula particular' },
  spotIn: { en: 'Spot in {{title}}', es: 'Plaza en {{title}}', pt: 'Lugar em {{title}}' },
  noticeBody: { en: '{{what}}: {{when}}', es: '{{what}}: {{when}}', pt: '{{what}}: {{when}}' },
  firstAsked: { en: 'Instead of {{when}}', es: 'En lugar de: {{when}}', pt: 'Em vez de: {{when}}' },
  toAnswer: { en: 'To answer', es: 'Por responder', pt: 'Por responder' },
  withPlayer: { en: 'Waiting for the player', es: 'A la espera del jugador', pt: 'À espera do jogador' },
  earlier: { en: 'Recently closed', es: 'Cerradas hace poco', pt: 'Fechados há pouco' },
  emptyTitle: { en: 'No requests to answer', es: 'No hay solicitudes pendientes', pt: 'Não há pedidos por responder' },
  emptyBody: {
    en: 'Players can ask for a class in your working hours, or for a spot in a class with room.',
    es: 'Tus jugadores pueden pedir una clase en tu horario o una plaza en una clase con sitio.',
    pt: 'Os teus jogadores podem pedir uma aula no teu horário ou um lugar numa aula com vagas.',
  },
  accept: { en: 'Accept', es: 'Aceptar', pt: 'Aceitar' },
  acceptTitle: { en: 'Accept request', es: 'Aceptar solicitud', pt: 'Aceitar pedido' },
  decline: { en: 'Decline', es: 'Rechazar', pt: 'Recusar' },
  declineTitle: { en: 'Decline this request?', es: '¿Rechazar esta solicitud?', pt: 'Recusar este pedido?' },
  declineTimeTitle: { en: 'Decline this time?', es: '¿Rechazar esta hora?', pt: 'Recusar esta hora?' },
  withdraw: { en: 'Withdraw', es: 'Retirar', pt: 'Retirar' },
  withdrawTitle: { en: 'Withdraw this request?', es: '¿Retirar esta solicitud?', pt: 'Retirar este pedido?' },
  willBeTold: { en: '{{name}} will be told.', es: 'Avisaremos a {{name}}.', pt: 'Vamos avisar {{name}}.' },
  suggest: { en: 'Suggest time', es: 'Proponer hora', pt: 'Sugerir hora' },
  sendSuggestion: { en: 'Send suggestion', es: 'Enviar propuesta', pt: 'Enviar sugestão' },
  booked: { en: 'Booked', es: 'Reservada', pt: 'Marcada' },
  openClass: { en: 'Open class', es: 'Ver clase', pt: 'Ver aula' },
  coach: { en: 'Coach', es: 'Entrenador', pt: 'Treinador' },
  joinClass: { en: 'Join a class', es: 'Unirme a una clase', pt: 'Entrar numa aula' },
  duration: { en: 'Duration', es: 'Duración', pt: 'Duração' },
  day: { en: 'Day', es: 'Día', pt: 'Dia' },
  time: { en: 'Start', es: 'Hora de inicio', pt: 'Hora de início' },
  note: {
    en: 'Note for your coach (optional)',
    es: 'Nota para tu entrenador (opcional)',
    pt: 'Nota para o treinador (opcional)',
  },
  send: { en: 'Send request', es: 'Enviar solicitud', pt: 'Enviar pedido' },
  sent: { en: 'Request sent', es: 'Solicitud enviada', pt: 'Pedido enviado' },
  myLevel: { en: 'My level only', es: 'Solo mi nivel', pt: 'Só o meu nível' },
  seatsLeft: {
    en: { one: '1 seat left', other: '{{count}} seats left' },
    es: { one: '1 plaza libre', other: '{{count}} plazas libres' },
    pt: { one: '1 lugar livre', other: '{{count}} lugares livres' },
  },
  noFreeTime: { en: 'No free time', es: 'No hay huecos', pt: 'Sem horas livres' },
  noFreeTimeBody: {
    en: 'Your coach has nothing free of this length in the next four weeks. Try a shorter class, or join one.',
    es: 'Tu entrenador no tiene huecos de esta duración en las próximas cuatro semanas. Prueba con menos tiempo o únete a una clase.',
    pt: 'O teu treinador não tem vagas com esta duração nas próximas quatro semanas. Tenta uma aula mais curta ou entra numa.',
  },
  noTimeAtAllBody: {
    en: 'Your coach has no hours open to requests in the next four weeks. Ask them for a time, or join a class.',
    es: 'Tu entrenador no tiene horas abiertas a solicitudes en las próximas cuatro semanas. Pídele hora o únete a una clase.',
    pt: 'O teu treinador não tem horas abertas a pedidos nas próximas quatro semanas. Pede-lhe uma hora ou entra numa aula.',
  },
  noOwnFreeTime: {
    en: 'Your working hours leave nothing of this length in the next four weeks.',
    es: 'Tu horario no deja huecos de esta duración en las próximas cuatro semanas.',
    pt: 'O teu horário não deixa vagas com esta duração nas próximas quatro semanas.',
  },
  noRoom: { en: 'No class has room', es: 'No hay clases con plaza', pt: 'Não há aulas com vagas' },
  noRoomBody: {
    en: 'There is no free seat in the next four weeks. You can ask for a private class.',
    es: 'No hay plazas libres en las próximas cuatro semanas. Puedes pedir una clase particular.',
    pt: 'Não há lugares livres nas próximas quatro semanas. Podes pedir uma aula particular.',
  },
  noCoach: { en: 'Join a coach first', es: 'Únete antes a un entrenador', pt: 'Junta-te primeiro a um treinador' },
  noCoachBody: {
    en: 'Ask your coach for their link or QR code.',
    es: 'Pide a tu entrenador su enlace o su código QR.',
    pt: 'Pede ao teu treinador o link ou o código QR.',
  },
  joinCoach: { en: 'Join a coach', es: 'Unirme a un entrenador', pt: 'Juntar-me a um treinador' },
});

export const requestStatuses = phrases<RequestStatus>({
  pending: { en: 'Pending', es: 'Pendiente', pt: 'Pendente' },
  countered: { en: 'New time suggested', es: 'Otra hora propuesta', pt: 'Nova hora sugerida' },
  accepted: { en: 'Accepted', es: 'Aceptada', pt: 'Aceite' },
  declined: { en: 'Declined', es: 'Rechazada', pt: 'Recusado' },
  withdrawn: { en: 'Withdrawn', es: 'Retirada', pt: 'Retirado' },
});

export const requestNotices = phrases({
  asked: { en: '{{name}} sent a request', es: '{{name}} ha enviado una solicitud', pt: '{{name}} enviou um pedido' },
  withdrawn: {
    en: '{{name}} withdrew a request',
    es: '{{name}} ha retirado una solicitud',
    pt: '{{name}} retirou um pedido',
  },
  accepted: {
    en: '{{name}} accepted your request',
    es: '{{name}} ha aceptado tu solicitud',
    pt: '{{name}} aceitou o teu pedido',
  },
  declined: {
    en: '{{name}} declined your request',
    es: '{{name}} ha rechazado tu solicitud',
    pt: '{{name}} recusou o teu pedido',
  },
  suggested: {
    en: '{{name}} suggests another time',
    es: '{{name}} propone otra hora',
    pt: '{{name}} sugere outra hora',
  },
  suggestionAccepted: {
    en: '{{name}} accepted the time you suggested',
    es: '{{name}} ha aceptado la hora que propusiste',
    pt: '{{name}} aceitou a hora que sugeriste',
  },
  suggestionDeclined: {
    en: '{{name}} declined the time you suggested',
    es: '{{name}} ha rechazado la hora que propusiste',
    pt: '{{name}} recusou a hora que sugeriste',
  },
  classCanceled: {
    en: 'The class you asked to join is canceled',
    es: 'Se ha cancelado la clase en la que pediste plaza',
    pt: 'A aula em que pediste lugar foi cancelada',
  },
  lapsed: {
    en: 'Your request to {{name}} has expired',
    es: 'Tu solicitud a {{name}} ha caducado',
    pt: 'O teu pedido a {{name}} expirou',
  },
});

export const requestRefusals = phrases({
  outOfReach: {
    en: 'Choose a time in the next {{days}} days.',
    es: 'Elige una hora dentro de los próximos {{days}} días.',
    pt: 'Escolhe uma hora nos próximos {{days}} dias.',
  },
  outsideHours: {
    en: 'That time is outside the working hours.',
    es: 'Esa hora queda fuera del horario de trabajo.',
    pt: 'Essa hora fica fora do horário de trabalho.',
  },
  slotTaken: {
    en: 'That time is no longer free.',
    es: 'Esa hora ya no está libre.',
    pt: 'Essa hora já não está livre.',
  },
  clubClosed: {
    en: 'That club is closed at that time.',
    es: 'Ese club está cerrado a esa hora.',
    pt: 'Esse clube está fechado a essa hora.',
  },
  classGone: {
    en: 'This class has started or is canceled.',
    es: 'Esta clase ya ha empezado o está cancelada.',
    pt: 'Esta aula já começou ou foi cancelada.',
  },
  alreadyIn: { en: 'You are already in this class.', es: 'Ya estás en esta clase.', pt: 'Já estás nesta aula.' },
  archived: {
    en: 'You are not among the current players of {{coach}}. Ask them to bring you back.',
    es: 'No estás entre los jugadores actuales de {{coach}}. Pídele que te reactive.',
    pt: 'Não estás entre os jogadores atuais de {{coach}}. Pede-lhe que te reative.',
  },
  tooManyOpen: {
    en: 'You have {{limit}} unanswered requests with this coach. Withdraw one, or wait for an answer.',
    es: 'Tienes {{limit}} solicitudes sin responder con este entrenador. Retira una o espera respuesta.',
    pt: 'Tens {{limit}} pedidos sem resposta com este treinador. Retira um ou aguarda resposta.',
  },
  tooManyToday: {
    en: 'You can send {{limit}} requests a day. Try again tomorrow.',
    es: 'Puedes enviar {{limit}} solicitudes al día. Vuelve a probar mañana.',
    pt: 'Podes enviar {{limit}} pedidos por dia. Tenta de novo amanhã.',
  },
  withdrawn: {
    en: 'This request was withdrawn, or its time has passed.',
    es: 'Esta solicitud se ha retirado o su hora ya ha pasado.',
    pt: 'Este pedido foi retirado ou a hora já passou.',
  },
  answered: {
    en: 'This request has already been answered.',
    es: 'Esta solicitud ya tiene respuesta.',
    pt: 'Este pedido já teve resposta.',
  },
  suggestionChanged: {
    en: 'The suggested time has changed. Check the new one.',
    es: 'La hora propuesta ha cambiado. Revisa la nueva.',
    pt: 'A hora sugerida mudou. Vê a nova.',
  },
});
