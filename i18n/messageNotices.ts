import { phrases } from './translate';

export const messageRefusals = phrases({
  unreachable: {
    en: 'This person can’t be messaged.',
    es: 'No se puede escribir a esta persona.',
    pt: 'Não é possível escrever a esta pessoa.',
  },
  tooYoung: {
    en: 'Until you are 16, you can message only your coaches and the players in their classes.',
    es: 'Hasta los 16 años solo puedes escribir a tus entrenadores y a los jugadores de sus clases.',
    pt: 'Até aos 16 anos só podes escrever aos teus treinadores e aos jogadores das aulas deles.',
  },
  tooManyStrangers: {
    en: 'You can start {{most}} conversations a day with people outside your classes. Try again tomorrow.',
    es: 'Puedes empezar {{most}} conversaciones al día con personas ajenas a tus clases. Inténtalo mañana.',
    pt: 'Podes começar {{most}} conversas por dia com pessoas de fora das tuas aulas. Tenta amanhã.',
  },
});

export const unreadMailWords = phrases({
  title: {
    en: '{{name}} sent you a message',
    es: '{{name}} te ha enviado un mensaje',
    pt: '{{name}} enviou-te uma mensagem',
  },
});
