import { phrases } from './translate';

export const noticeWords = phrases({
  title: { en: 'Notices', es: 'Avisos', pt: 'Avisos' },
  unread: { en: 'New', es: 'Nuevo', pt: 'Novo' },
  emptyTitle: { en: 'No notices yet', es: 'Aún no hay avisos', pt: 'Ainda não há avisos' },
  emptyBody: {
    en: 'Changes to classes, requests and reminders arrive here.',
    es: 'Aquí llegan los cambios en las clases, las solicitudes y los recordatorios.',
    pt: 'As alterações às aulas, os pedidos e os lembretes chegam aqui.',
  },
  banner: { en: 'Notification', es: 'Notificación', pt: 'Notificação' },
  dismiss: { en: 'Hide notification', es: 'Ocultar notificación', pt: 'Ocultar notificação' },
});

export const permissionWords = phrases({
  allow: { en: 'Allow alerts on this device', es: 'Permitir alertas aquí', pt: 'Permitir alertas aqui' },
  allowBody: {
    en: 'Hear of messages and canceled classes while Canasto is out of sight.',
    es: 'Entérate de mensajes y clases canceladas aunque no tengas Canasto a la vista.',
    pt: 'Fica a saber de mensagens e aulas canceladas mesmo sem o Canasto à vista.',
  },
  denied: { en: 'Alerts are blocked', es: 'Las alertas están bloqueadas', pt: 'Os alertas estão bloqueados' },
  deniedOnPhone: {
    en: 'You could miss a canceled class. Allow them in your phone’s settings.',
    es: 'Podrías no enterarte de una cancelación. Permítelas en los ajustes del teléfono.',
    pt: 'Podes não saber de um cancelamento. Permite-os nas definições do telemóvel.',
  },
  deniedInBrowser: {
    en: 'Allow them for this site from your browser’s address bar.',
    es: 'Permítelas para este sitio desde la barra de direcciones del navegador.',
    pt: 'Permite-os para este site na barra de endereço do navegador.',
  },
});

export const reminderWords = phrases({
  title: { en: 'Class reminders', es: 'Recordatorios', pt: 'Lembretes' },
  lead: {
    en: { zero: 'Off', one: '1 h before', other: '{{count}} h before' },
    es: { zero: 'Desactivados', one: '1 h antes', other: '{{count}} h antes' },
    pt: { zero: 'Desligados', one: '1 h antes', other: '{{count}} h antes' },
  },
  hint: {
    en: 'Players are reminded of each class, and can say from the email that they can’t come. A reminder waits for your quiet hours to end, and is not sent if the class has started by then.',
    es: 'Recordamos cada clase a tus jugadores, que pueden avisar desde el correo si no van. El recordatorio espera a que acaben tus horas de silencio y no se envía si la clase ya ha empezado.',
    pt: 'Lembramos cada aula aos teus jogadores, que podem avisar pelo email se não forem. O lembrete espera pelo fim das tuas horas de silêncio e não é enviado se a aula já tiver começado.',
  },
});

export const seenWords = phrases({
  everyone: {
    en: 'Everyone has seen the cancellation.',
    es: 'Todos han visto la cancelación.',
    pt: 'Todos viram o cancelamento.',
  },
  notYet: { en: 'Not seen yet · {{count}}', es: 'Aún sin ver · {{count}}', pt: 'Ainda não viram · {{count}}' },
  unopened: { en: 'Has not opened the notice', es: 'No ha abierto el aviso', pt: 'Não abriu o aviso' },
  emailOnly: {
    en: 'No account: reached only by email',
    es: 'Sin cuenta: solo recibe correo',
    pt: 'Sem conta: só recebe email',
  },
  untold: { en: 'No account: tell them yourself', es: 'Sin cuenta: avísale tú', pt: 'Sem conta: avisa tu' },
  call: { en: 'Call {{name}}', es: 'Llamar a {{name}}', pt: 'Ligar a {{name}}' },
  share: { en: 'Share the cancellation', es: 'Compartir la cancelación', pt: 'Partilhar o cancelamento' },
  shared: {
    en: 'Class canceled: {{title}}, {{when}}. {{reason}}',
    es: 'Clase cancelada: {{title}}, {{when}}. {{reason}}',
    pt: 'Aula cancelada: {{title}}, {{when}}. {{reason}}',
  },
});
