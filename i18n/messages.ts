import type { MessageReport } from '../types/messages';
import { phrases } from './translate';

export const messageWords = phrases({
  message: { en: 'Message', es: 'Mensaje', pt: 'Mensagem' },
  conversation: { en: 'Conversation', es: 'Conversación', pt: 'Conversa' },
  unread: {
    en: { zero: 'All read', one: '1 unread', other: '{{count}} unread' },
    es: { zero: 'Todo leído', one: '1 sin leer', other: '{{count}} sin leer' },
    pt: { zero: 'Tudo lido', one: '1 por ler', other: '{{count}} por ler' },
  },
  fromMe: { en: 'You: {{text}}', es: 'Tú: {{text}}', pt: 'Tu: {{text}}' },
  emptyTitle: { en: 'No conversations yet', es: 'Aún no hay conversaciones', pt: 'Ainda não há conversas' },
  emptyForCoach: {
    en: 'Write to one of your players, or to a whole class from its page.',
    es: 'Escribe a uno de tus jugadores, o a toda una clase desde su página.',
    pt: 'Escreve a um dos teus jogadores, ou a uma aula inteira na página dela.',
  },
  emptyForPlayer: {
    en: 'Write to your coach, or find another player by username.',
    es: 'Escribe a tu entrenador o busca a otro jugador por su nombre de usuario.',
    pt: 'Escreve ao teu treinador ou procura outro jogador pelo nome de utilizador.',
  },
  start: { en: 'Start a conversation', es: 'Empezar una conversación', pt: 'Começar uma conversa' },
  pickTitle: { en: 'Choose a conversation', es: 'Elige una conversación', pt: 'Escolhe uma conversa' },
  pickBody: {
    en: 'Enter sends, and Shift+Enter starts a new line.',
    es: 'Intro envía, y Mayús+Intro empieza una línea nueva.',
    pt: 'Enter envia, e Shift+Enter começa uma nova linha.',
  },
  firstTitle: { en: 'Say hello', es: 'Saluda', pt: 'Diz olá' },
  firstBody: {
    en: 'This conversation is between you and {{name}}.',
    es: 'Esta conversación es entre {{name}} y tú.',
    pt: 'Esta conversa é entre ti e {{name}}.',
  },
  write: { en: 'Write a message', es: 'Escribe un mensaje', pt: 'Escreve uma mensagem' },
  tooLong: {
    en: 'That is {{length}} characters, and a message holds {{most}}.',
    es: 'Son {{length}} caracteres, y en un mensaje caben {{most}}.',
    pt: 'São {{length}} caracteres, e numa mensagem cabem {{most}}.',
  },
  toClass: { en: 'To everyone in {{title}}', es: 'Para todos en {{title}}', pt: 'Para todos em {{title}}' },
  toLatest: { en: 'Go to the latest message', es: 'Ir al último mensaje', pt: 'Ir para a última mensagem' },
});

export const deliveryWords = phrases({
  sending: { en: 'Sending', es: 'Enviando', pt: 'A enviar' },
  sent: { en: 'Sent', es: 'Enviado', pt: 'Enviada' },
  seen: { en: 'Seen', es: 'Visto', pt: 'Vista' },
  failed: { en: 'Not sent', es: 'No enviado', pt: 'Não enviada' },
  refused: {
    en: 'Not sent: you can’t message this person now',
    es: 'No enviado: ahora no puedes escribir a esta persona',
    pt: 'Não enviada: agora não podes escrever a esta pessoa',
  },
});

export const newThreadWords = phrases({
  title: { en: 'New message', es: 'Nuevo mensaje', pt: 'Nova mensagem' },
  search: { en: 'Name or username', es: 'Nombre o usuario', pt: 'Nome ou utilizador' },
  find: { en: 'Find @{{username}}', es: 'Buscar a @{{username}}', pt: 'Procurar @{{username}}' },
  findHint: {
    en: 'To find someone who is not listed, type their exact username.',
    es: 'Si alguien no aparece aquí, escribe su nombre de usuario exacto.',
    pt: 'Se alguém não aparece aqui, escreve o nome de utilizador exato.',
  },
  nobody: {
    en: 'Nobody you can message has the username @{{username}}. Check the spelling.',
    es: 'Nadie a quien puedas escribir tiene el usuario @{{username}}. Revisa cómo se escribe.',
    pt: 'Ninguém a quem possas escrever tem o utilizador @{{username}}. Confirma como se escreve.',
  },
  myPlayers: { en: 'Your players with an account', es: 'Tus jugadores con cuenta', pt: 'Os teus jogadores com conta' },
  myCoaches: { en: 'Your coaches', es: 'Tus entrenadores', pt: 'Os teus treinadores' },
});

export const groupWords = phrases({
  title: { en: 'Message the group', es: 'Escribir al grupo', pt: 'Escrever ao grupo' },
  hint: {
    en: 'Each player gets it in their own conversation with you.',
    es: 'Cada jugador lo recibe en su propia conversación contigo.',
    pt: 'Cada jogador recebe-a na sua conversa contigo.',
  },
  nobody: {
    en: 'This class has no players yet.',
    es: 'Esta clase aún no tiene jugadores.',
    pt: 'Esta aula ainda não tem jogadores.',
  },
  noAccount: {
    en: 'No account: {{names}}. You can share the text with them next.',
    es: 'Sin cuenta: {{names}}. Después podrás compartirles el texto.',
    pt: 'Sem conta: {{names}}. A seguir podes partilhar o texto.',
  },
  sent: {
    en: { one: 'Sent to 1 player', other: 'Sent to {{count}} players' },
    es: { one: 'Enviado a 1 jugador', other: 'Enviado a {{count}} jugadores' },
    pt: { one: 'Enviada a 1 jogador', other: 'Enviada a {{count}} jogadores' },
  },
  missed: { en: 'Not reached: {{names}}.', es: 'No ha llegado a: {{names}}.', pt: 'Não chegou a: {{names}}.' },
  share: { en: 'Share the text', es: 'Compartir el texto', pt: 'Partilhar o texto' },
});

export const moderationWords = phrases({
  menu: { en: 'Conversation options', es: 'Opciones de la conversación', pt: 'Opções da conversa' },
  stranger: {
    en: '{{name}} is not in your classes. Do you know them?',
    es: '{{name}} no está en tus clases. ¿Le conoces?',
    pt: '{{name}} não está nas tuas aulas. Conheces esta pessoa?',
  },
  block: { en: 'Block', es: 'Bloquear', pt: 'Bloquear' },
  unblock: { en: 'Unblock', es: 'Desbloquear', pt: 'Desbloquear' },
  unblockNamed: { en: 'Unblock {{name}}', es: 'Desbloquear a {{name}}', pt: 'Desbloquear {{name}}' },
  isBlocked: { en: 'You blocked {{name}}', es: 'Has bloqueado a {{name}}', pt: 'Bloqueaste {{name}}' },
  hiddenTitle: {
    en: 'This conversation is hidden',
    es: 'Esta conversación está oculta',
    pt: 'Esta conversa está oculta',
  },
  blockEffect: {
    en: 'People you block can’t message you, and their messages are hidden.',
    es: 'Las personas que bloqueas no pueden escribirte, y sus mensajes se ocultan.',
    pt: 'As pessoas que bloqueias não te podem escrever, e as mensagens delas ficam ocultas.',
  },
  blocked: { en: 'Blocked people', es: 'Personas bloqueadas', pt: 'Pessoas bloqueadas' },
  noBlocks: { en: 'You have blocked nobody', es: 'No has bloqueado a nadie', pt: 'Não bloqueaste ninguém' },
  report: { en: 'Report', es: 'Denunciar', pt: 'Denunciar' },
  reportNamed: { en: 'Report {{name}}', es: 'Denunciar a {{name}}', pt: 'Denunciar {{name}}' },
  whichMessage: { en: 'Which message?', es: '¿Qué mensaje?', pt: 'Qual mensagem?' },
  details: { en: 'Details (optional)', es: 'Detalles (opcional)', pt: 'Detalhes (opcional)' },
  alsoBlock: { en: 'Also block them', es: 'Bloquear también', pt: 'Bloquear também' },
  reportHint: {
    en: 'The moderator gets a copy of this message. Its author is not told.',
    es: 'El moderador recibe una copia de este mensaje. No se avisa a su autor.',
    pt: 'O moderador recebe uma cópia desta mensagem. O autor não é avisado.',
  },
  sendReport: { en: 'Send report', es: 'Enviar denuncia', pt: 'Enviar denúncia' },
  reported: { en: 'Report sent. Thank you.', es: 'Denuncia enviada. Gracias.', pt: 'Denúncia enviada. Obrigado.' },
});

export const reportReasons = phrases<MessageReport['reason']>({
  spam: { en: 'Spam', es: 'Spam', pt: 'Spam' },
  harassment: { en: 'Harassment', es: 'Acoso', pt: 'Assédio' },
  inappropriate: { en: 'Inappropriate', es: 'Inapropiado', pt: 'Impróprio' },
  other: { en: 'Something else', es: 'Otra cosa', pt: 'Outra coisa' },
});
