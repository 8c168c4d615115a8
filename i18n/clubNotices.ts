import { phrases } from './translate';

export const clubRefusals = phrases({
  tooManyClubs: {
    en: 'An account can be in at most {{limit}} clubs. Leave one first.',
    es: 'Una cuenta puede estar como mucho en {{limit}} clubes. Sal antes de alguno.',
    pt: 'Uma conta pode estar, no máximo, em {{limit}} clubes. Sai primeiro de um.',
  },
  tooManyCourts: {
    en: 'A club has at most {{limit}} courts.',
    es: 'Un club tiene como mucho {{limit}} pistas.',
    pt: 'Um clube tem, no máximo, {{limit}} campos.',
  },
  courtNameTaken: {
    en: 'There is already a court called {{name}}.',
    es: 'Ya hay una pista que se llama {{name}}.',
    pt: 'Já existe um campo chamado {{name}}.',
  },
  courtRetired: {
    en: '{{name}} is retired. Choose another court.',
    es: '{{name}} está retirada. Elige otra pista.',
    pt: '{{name}} está desativado. Escolhe outro campo.',
  },
  notClubCoach: {
    en: 'You no longer coach at this club. Choose another place for the class.',
    es: 'Ya no entrenas en este club. Elige otro lugar para la clase.',
    pt: 'Já não treinas neste clube. Escolhe outro local para a aula.',
  },
  tooManyRequests: {
    en: 'This club has too many requests waiting. Try again later.',
    es: 'Este club tiene demasiadas solicitudes pendientes. Inténtalo más tarde.',
    pt: 'Este clube tem demasiados pedidos pendentes. Tenta mais tarde.',
  },
  askedTooOften: {
    en: 'You have already asked this club several times today. Try again tomorrow.',
    es: 'Hoy ya se lo has pedido varias veces a este club. Inténtalo mañana.',
    pt: 'Hoje já pediste várias vezes a este clube. Tenta amanhã.',
  },
  clubFull: {
    en: 'A club has at most {{coaches}} coaches and {{players}} players.',
    es: 'Un club tiene como mucho {{coaches}} entrenadores y {{players}} jugadores.',
    pt: 'Um clube tem, no máximo, {{coaches}} treinadores e {{players}} jogadores.',
  },
  requestGone: {
    en: 'This request was already answered or withdrawn.',
    es: 'Esta solicitud ya se ha respondido o retirado.',
    pt: 'Este pedido já foi respondido ou retirado.',
  },
  ownerStays: {
    en: 'Hand the club to another coach, or close it, before you leave.',
    es: 'Antes de salir, cede el club a otro entrenador o ciérralo.',
    pt: 'Antes de saíres, passa o clube a outro treinador ou encerra-o.',
  },
});

const asked = { en: '{{name}} asks to join', es: '{{name}} quiere unirse', pt: '{{name}} pede para entrar' };
const welcome = { en: 'You are in {{club}}', es: 'Ya estás en {{club}}', pt: 'Já fazes parte de {{club}}' };
const removed = {
  en: 'You are no longer in {{club}}',
  es: 'Ya no estás en {{club}}',
  pt: 'Já não fazes parte de {{club}}',
};

export const clubNotices = {
  coachAsked: phrases({
    title: asked,
    body: {
      en: '{{name}} would like to coach at {{club}}.',
      es: '{{name}} quiere entrenar en {{club}}.',
      pt: '{{name}} quer dar aulas em {{club}}.',
    },
  }),
  playerAsked: phrases({
    title: asked,
    body: {
      en: '{{name}} would like to play at {{club}}.',
      es: '{{name}} quiere jugar en {{club}}.',
      pt: '{{name}} quer jogar em {{club}}.',
    },
  }),
  coachApproved: phrases({
    title: welcome,
    body: {
      en: 'Your request was approved. You can now book its courts.',
      es: 'Han aprobado tu solicitud. Ya puedes reservar sus pistas.',
      pt: 'O teu pedido foi aprovado. Já podes reservar os campos.',
    },
  }),
  playerApproved: phrases({
    title: welcome,
    body: { en: 'Your request was approved.', es: 'Han aprobado tu solicitud.', pt: 'O teu pedido foi aprovado.' },
  }),
  rejected: phrases({
    title: { en: '{{club}} has answered', es: '{{club}} ha respondido', pt: '{{club}} respondeu' },
    body: {
      en: 'Your request to join was not accepted.',
      es: 'No han aceptado tu solicitud para unirte.',
      pt: 'O teu pedido para entrar não foi aceite.',
    },
  }),
  coachRemoved: phrases({
    title: removed,
    body: {
      en: 'The owner removed you. Your upcoming classes there stay in your calendar, with no place.',
      es: 'El responsable te ha dado de baja. Tus próximas clases allí siguen en tu calendario, sin lugar.',
      pt: 'O responsável removeu-te. As tuas próximas aulas lá continuam no calendário, sem local.',
    },
  }),
  playerRemoved: phrases({
    title: removed,
    body: {
      en: 'The owner removed you. Your classes do not change.',
      es: 'El responsable te ha dado de baja. Tus clases no cambian.',
      pt: 'O responsável removeu-te. As tuas aulas não mudam.',
    },
  }),
  coachLeft: phrases({
    title: { en: '{{name}} has left {{club}}', es: '{{name}} ha dejado {{club}}', pt: '{{name}} saiu de {{club}}' },
    body: {
      en: 'The courts that they had booked are free again.',
      es: 'Las pistas que tenía reservadas vuelven a estar libres.',
      pt: 'Os campos que tinha reservados voltam a estar livres.',
    },
  }),
  handedOver: phrases({
    title: { en: 'You now run {{club}}', es: 'Ahora llevas {{club}}', pt: 'Agora geres {{club}}' },
    body: {
      en: '{{name}} has left its courts, members and requests in your hands.',
      es: '{{name}} ha dejado en tus manos sus pistas, miembros y solicitudes.',
      pt: '{{name}} deixou contigo os campos, os membros e os pedidos.',
    },
  }),
  closed: phrases({
    title: { en: '{{club}} has closed', es: '{{club}} ha cerrado', pt: '{{club}} encerrou' },
    body: {
      en: 'It is no longer on Canasto. Classes that are already booked there stay as they are.',
      es: 'Ya no está en Canasto. Las clases ya reservadas allí siguen como están.',
      pt: 'Já não está no Canasto. As aulas já marcadas lá ficam como estão.',
    },
  }),
  courtRetired: phrases({
    title: { en: '{{name}} is retired', es: '{{name}} está retirada', pt: '{{name}} foi desativado' },
    body: {
      en: 'You still have classes on this court of {{club}}. Choose another court for them.',
      es: 'Aún tienes clases en esta pista de {{club}}. Elige otra pista para ellas.',
      pt: 'Ainda tens aulas neste campo de {{club}}. Escolhe outro campo para elas.',
    },
  }),
};
