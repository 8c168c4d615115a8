import type { InvitationState, RankReason, SkipReason } from '../types/seats';
import { classRefusals } from './classRefusals';
import { dropOutRefusals } from './dropOuts';
import { phrases } from './translate';

export const invitationWords = phrases({
  invitation: { en: 'Invitation', es: 'Invitación', pt: 'Convite' },
  invitations: { en: 'Invitations', es: 'Invitaciones', pt: 'Convites' },
  fill: { en: 'Fill the seat', es: 'Cubrir la plaza', pt: 'Preencher o lugar' },
  seatsFree: {
    en: { one: '1 seat free', other: '{{count}} seats free' },
    es: { one: '1 plaza libre', other: '{{count}} plazas libres' },
    pt: { one: '1 lugar livre', other: '{{count}} lugares livres' },
  },
  searching: { en: 'Filling automatically', es: 'Se cubre automáticamente', pt: 'A preencher automaticamente' },
  accept: { en: 'Take the seat', es: 'Quiero la plaza', pt: 'Quero o lugar' },
  decline: { en: 'No, thanks', es: 'No, gracias', pt: 'Agora não' },
  answerBy: { en: 'Deadline: {{by}}', es: 'Plazo: {{by}}', pt: 'Prazo: {{by}}' },
  firstWins: {
    en: 'The first to accept gets it. Deadline: {{by}}.',
    es: 'Es para quien acepte primero. Plazo: {{by}}.',
    pt: 'Fica para quem aceitar primeiro. Prazo: {{by}}.',
  },
  arrives: { en: 'Arrives: {{when}}', es: 'Llega: {{when}}', pt: 'Chega: {{when}}' },
  withdraw: {
    en: 'Withdraw the invitation to {{name}}',
    es: 'Retirar la invitación a {{name}}',
    pt: 'Retirar o convite a {{name}}',
  },
  withdrawAction: { en: 'Withdraw', es: 'Retirar', pt: 'Retirar' },
  best: {
    en: 'Best first · up to {{room}} at once',
    es: 'Por afinidad · hasta {{room}} a la vez',
    pt: 'Por afinidade · até {{room}} de cada vez',
  },
  search: { en: 'Search players', es: 'Buscar jugadores', pt: 'Procurar jogadores' },
  noMatch: { en: 'No players found.', es: 'No se han encontrado jugadores.', pt: 'Nenhum jogador encontrado.' },
  skipped: { en: 'Skipped', es: 'No se invita a', pt: 'Ficam de fora' },
  arrivesNow: {
    en: 'Arrives at once. Deadline to answer: {{by}}.',
    es: 'Llega al momento. Plazo para responder: {{by}}.',
    pt: 'Chega de imediato. Prazo para responder: {{by}}.',
  },
  arrivesLater: {
    en: 'Quiet hours. Arrives: {{when}}. Deadline to answer: {{by}}.',
    es: 'Horas de silencio. Llega: {{when}}. Plazo para responder: {{by}}.',
    pt: 'Horas de silêncio. Chega: {{when}}. Prazo para responder: {{by}}.',
  },
  send: {
    en: { zero: 'Choose whom to invite', one: 'Invite 1 player', other: 'Invite {{count}} players' },
    es: { zero: 'Elige a quién invitar', one: 'Invitar a 1 jugador', other: 'Invitar a {{count}} jugadores' },
    pt: { zero: 'Escolhe quem convidar', one: 'Convidar 1 jogador', other: 'Convidar {{count}} jogadores' },
  },
  sent: {
    en: { one: 'Invitation sent', other: '{{count}} invitations sent' },
    es: { one: 'Invitación enviada', other: '{{count}} invitaciones enviadas' },
    pt: { one: 'Convite enviado', other: '{{count}} convites enviados' },
  },
  sentLater: { en: 'Held until {{time}}', es: 'En espera hasta las {{time}}', pt: 'Em espera até às {{time}}' },
  cannotInvite: { en: 'No invitations can go out', es: 'No se puede invitar', pt: 'Não é possível convidar' },
  nobodyTitle: { en: 'Nobody to invite', es: 'No hay a quién invitar', pt: 'Não há quem convidar' },
  nobodyBody: {
    en: 'An invitation needs a player outside this class who has the app, or email switched on in their profile.',
    es: 'Hace falta un jugador de fuera de esta clase que tenga la app o el correo activado en su perfil.',
    pt: 'É preciso um jogador de fora desta aula que tenha a app ou o email ativado no perfil.',
  },
});

export const rankReasons = phrases<RankReason>({
  waiting: { en: 'Waiting', es: 'En espera', pt: 'Em espera' },
  sameLevel: { en: 'Same level', es: 'Mismo nivel', pt: 'Mesmo nível' },
  otherLevel: { en: 'Another level', es: 'Otro nivel', pt: 'Outro nível' },
  makeUp: { en: 'Owed a make-up', es: 'Tiene una recuperación', pt: 'Tem uma compensação' },
  side: { en: 'Side needed', es: 'Lado que falta', pt: 'Lado em falta' },
  free: { en: 'Free then', es: 'Disponible', pt: 'Disponível' },
  askedLately: { en: 'Asked lately', es: 'Invitación reciente', pt: 'Convite recente' },
  silent: { en: 'Did not answer', es: 'No respondió', pt: 'Não respondeu' },
  withdrawn: { en: 'Invitation withdrawn', es: 'Invitación retirada', pt: 'Convite retirado' },
});

export const skipReasons = phrases<SkipReason>({
  droppedOut: { en: 'Left this class', es: 'Baja en esta clase', pt: 'Saída desta aula' },
  invited: { en: 'Already invited', es: 'Invitación ya enviada', pt: 'Convite já enviado' },
  declined: { en: 'Said no', es: 'Invitación rechazada', pt: 'Convite recusado' },
  excluded: { en: 'Excluded by you', es: 'En tu lista de excluidos', pt: 'Na tua lista de excluídos' },
  unreachable: { en: 'No app or email to reach them', es: 'Sin app ni correo activo', pt: 'Sem app nem email ativo' },
  unavailable: { en: 'Unavailable then', es: 'Sin disponibilidad', pt: 'Sem disponibilidade' },
  dayLimit: { en: 'Asked enough for one day', es: 'Límite diario alcanzado', pt: 'Limite diário atingido' },
});

/** As the coach sees them. */
export const invitationStates = phrases<InvitationState>({
  held: { en: 'Held', es: 'Retenida', pt: 'Retido' },
  open: { en: 'Invited', es: 'Enviada', pt: 'Enviado' },
  accepted: { en: 'Accepted', es: 'Aceptada', pt: 'Aceite' },
  declined: { en: 'Declined', es: 'Rechazada', pt: 'Recusado' },
  taken: dropOutRefusals.seatTaken,
  withdrawn: { en: 'Withdrawn', es: 'Retirada', pt: 'Retirado' },
  lapsed: { en: 'Lapsed', es: 'Sin efecto', pt: 'Sem efeito' },
  expired: { en: 'No answer', es: 'Sin respuesta', pt: 'Sem resposta' },
});

/** What the player is told of an invitation that cannot be answered. */
export const invitationOutcomes = phrases<Exclude<InvitationState, 'open'>>({
  held: {
    en: 'This invitation is not open yet',
    es: 'Esta invitación aún no está abierta',
    pt: 'Este convite ainda não abriu',
  },
  accepted: { en: 'The seat is yours', es: 'La plaza es tuya', pt: 'O lugar é teu' },
  declined: { en: 'You turned this seat down', es: 'Has rechazado esta plaza', pt: 'Recusaste este lugar' },
  taken: dropOutRefusals.seatTaken,
  withdrawn: {
    en: 'Your coach withdrew this invitation',
    es: 'Tu entrenador ha retirado esta invitación',
    pt: 'O teu treinador retirou este convite',
  },
  lapsed: {
    en: 'This seat is no longer offered',
    es: 'Esta plaza ya no se ofrece',
    pt: 'Este lugar já não está disponível',
  },
  expired: {
    en: 'The time to answer has passed',
    es: 'El plazo para responder ha terminado',
    pt: 'O prazo para responder terminou',
  },
});

export const invitationRefusals = phrases({
  notUpcoming: dropOutRefusals.notUpcoming,
  classFull: classRefusals.classFull,
  tooLate: {
    en: 'An invitation would arrive with less notice than your restrictions allow.',
    es: 'La invitación llegaría con menos antelación de la que permiten tus límites.',
    pt: 'O convite chegaria com menos antecedência do que as tuas restrições permitem.',
  },
  classLimit: {
    en: 'This class has sent as many invitations as your restrictions allow.',
    es: 'Esta clase ya ha enviado todas las invitaciones que permiten tus límites.',
    pt: 'Esta aula já enviou todos os convites que as tuas restrições permitem.',
  },
  batchLimit: {
    en: {
      one: 'Your restrictions allow 1 invitation now.',
      other: 'Your restrictions allow {{count}} invitations now.',
    },
    es: {
      one: 'Tus límites permiten ahora 1 invitación.',
      other: 'Tus límites permiten ahora {{count}} invitaciones.',
    },
    pt: {
      one: 'As tuas restrições permitem agora 1 convite.',
      other: 'As tuas restrições permitem agora {{count}} convites.',
    },
  },
  allSkipped: {
    en: 'None of these players can be invited now.',
    es: 'Ahora no se puede invitar a ninguno de estos jugadores.',
    pt: 'Nenhum destes jogadores pode ser convidado agora.',
  },
});

export const invitationNotices = phrases({
  offerTitle: { en: 'A seat has opened', es: 'Hay una plaza libre', pt: 'Abriu um lugar' },
  offerBody: {
    en: '{{coachName}} invites you: {{what}}, {{when}}. The first to accept gets it. Deadline: {{by}}.',
    es: '{{coachName}} te invita: {{what}}, {{when}}. Es para quien acepte primero. Plazo: {{by}}.',
    pt: '{{coachName}} convida-te: {{what}}, {{when}}. Fica para quem aceitar primeiro. Prazo: {{by}}.',
  },
  answer: { en: 'Answer the invitation', es: 'Responder a la invitación', pt: 'Responder ao convite' },
  filledTitle: { en: '{{name}} took the seat', es: '{{name}} ha ocupado la plaza', pt: '{{name}} ficou com o lugar' },
  unfilledTitle: { en: 'Nobody took the seat', es: 'Nadie ha ocupado la plaza', pt: 'Ninguém ficou com o lugar' },
  unfilledBody: {
    en: {
      zero: '{{title}}, {{when}}. Nobody could be invited within your restrictions.',
      one: '{{title}}, {{when}}. 1 invitation went out.',
      other: '{{title}}, {{when}}. {{count}} invitations went out.',
    },
    es: {
      zero: '{{title}}, {{when}}. Con tus límites no se ha podido invitar a nadie.',
      one: '{{title}}, {{when}}. Se envió 1 invitación.',
      other: '{{title}}, {{when}}. Se enviaron {{count}} invitaciones.',
    },
    pt: {
      zero: '{{title}}, {{when}}. Com as tuas restrições não foi possível convidar ninguém.',
      one: '{{title}}, {{when}}. Foi enviado 1 convite.',
      other: '{{title}}, {{when}}. Foram enviados {{count}} convites.',
    },
  },
});
