import { phrases } from './translate';

export const reminderWords = phrases({
  owedTitle: {
    en: 'Payment reminder from {{coachName}}',
    es: 'Recordatorio de pago de {{coachName}}',
    pt: 'Lembrete de pagamento de {{coachName}}',
  },
  owedBody: {
    en: 'You have {{amount}} to pay for your padel classes.',
    es: 'Tienes pendiente el pago de {{amount}} por tus clases de pádel.',
    pt: 'Tens {{amount}} por pagar das tuas aulas de padel.',
  },
  packTitle: {
    en: 'Your pack with {{coachName}} is running out',
    es: 'Tu bono con {{coachName}} se está acabando',
    pt: 'O teu pack com {{coachName}} está a acabar',
  },
  packBody: {
    en: {
      zero: 'Your padel pack has no classes left.',
      one: 'Your padel pack has 1 class left.',
      other: 'Your padel pack has {{count}} classes left.',
    },
    es: {
      zero: 'No quedan clases en tu bono de pádel.',
      one: 'Queda 1 clase en tu bono de pádel.',
      other: 'Quedan {{count}} clases en tu bono de pádel.',
    },
    pt: {
      zero: 'O teu pack de padel já não tem aulas.',
      one: 'Resta 1 aula no teu pack de padel.',
      other: 'Restam {{count}} aulas no teu pack de padel.',
    },
  },
  packEnds: { en: 'Last day: {{day}}.', es: 'Último día: {{day}}.', pt: 'Último dia: {{day}}.' },
});

export const billingRefusals = phrases({
  switchedOff: {
    en: 'Switch on packs and payments first.',
    es: 'Activa primero los bonos y pagos.',
    pt: 'Ativa primeiro os packs e pagamentos.',
  },
  currencyInUse: {
    en: 'You have amounts recorded in {{currency}}, so the currency cannot change.',
    es: 'Tienes importes anotados en {{currency}}, así que no se puede cambiar la moneda.',
    pt: 'Tens valores registados em {{currency}}, por isso a moeda não pode mudar.',
  },
  badDate: {
    en: 'Choose today or a day in the past year.',
    es: 'Elige hoy o un día del último año.',
    pt: 'Escolhe hoje ou um dia do último ano.',
  },
  expiresBeforeStart: {
    en: 'A pack cannot expire before it starts.',
    es: 'Un bono no puede caducar antes de empezar.',
    pt: 'Um pack não pode expirar antes de começar.',
  },
  notDeletable: {
    en: 'This line changes with the attendance mark or the way of paying.',
    es: 'Esta línea cambia con la asistencia o con la forma de pago.',
    pt: 'Esta linha muda com a presença ou com a forma de pagamento.',
  },
  nothingToRemind: {
    en: 'There is nothing to remind them of any more.',
    es: 'Ya no hay nada que recordar.',
    pt: 'Já não há nada para lembrar.',
  },
  unreachable: {
    en: 'This player has neither the app nor email switched on.',
    es: 'Este jugador no tiene la app ni el correo activado.',
    pt: 'Este jogador não tem a app nem o email ativado.',
  },
  remindedLately: {
    en: '{{name}} was already reminded in the last 24 hours.',
    es: 'Ya has enviado un recordatorio a {{name}} en las últimas 24 horas.',
    pt: 'Já enviaste um lembrete a {{name}} nas últimas 24 horas.',
  },
});
