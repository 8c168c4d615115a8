import { phrases } from './translate';

export const rosterNotices = phrases({
  joinedTitle: { en: '{{name}} joined you', es: '{{name}} se ha unido', pt: '{{name}} juntou-se a ti' },
  joinedBody: {
    en: 'Give them a level and put them in a class.',
    es: 'Asígnale un nivel y una clase.',
    pt: 'Atribui-lhe um nível e uma aula.',
  },
  claimTitle: {
    en: '{{name}} used a personal link',
    es: '{{name}} ha usado un enlace personal',
    pt: '{{name}} usou um link pessoal',
  },
  claimBody: {
    en: 'Confirm that this is {{entry}}. They see nothing until you do.',
    es: 'Confirma que es {{entry}}. Hasta entonces no verá nada.',
    pt: 'Confirma que é {{entry}}. Até lá não vê nada.',
  },
  confirmedTitle: { en: '{{name}} confirmed you', es: '{{name}} te ha confirmado', pt: '{{name}} confirmou-te' },
  confirmedBody: {
    en: 'Your classes are now in your calendar.',
    es: 'Tus clases ya están en tu calendario.',
    pt: 'As tuas aulas já estão no teu calendário.',
  },
  declinedTitle: {
    en: '{{name}} did not confirm you',
    es: '{{name}} no te ha confirmado',
    pt: '{{name}} não te confirmou',
  },
  declinedBody: {
    en: 'That link may have been meant for someone else. Ask for a new one.',
    es: 'Puede que ese enlace fuera para otra persona. Pide uno nuevo.',
    pt: 'Esse link talvez fosse para outra pessoa. Pede um novo.',
  },
  leftTitle: { en: '{{name}} has left', es: '{{name}} se ha dado de baja', pt: '{{name}} saiu' },
  leftBody: {
    en: 'Their future seats are free, and their history is in your archive.',
    es: 'Sus próximas plazas quedan libres y su historial está en tu archivo.',
    pt: 'Os seus próximos lugares ficam livres e o histórico está no teu arquivo.',
  },
  deletedPlayer: { en: 'Deleted player', es: 'Jugador eliminado', pt: 'Jogador eliminado' },
});
