import { phrases } from './translate';

export const noticeMailWords = phrases({
  open: { en: 'Open in Canasto', es: 'Abrir en Canasto', pt: 'Abrir no Canasto' },
  stop: { en: 'Stop these emails', es: 'Dejar de recibir estos correos', pt: 'Deixar de receber estes emails' },
  stopBody: {
    en: 'Your coach uses Canasto to tell you about your classes. If you stop these emails, you will not hear from us when a class is moved or canceled. This cannot be undone.',
    es: 'Tu entrenador usa Canasto para avisarte de tus clases. Si dejas de recibir estos correos, no te avisaremos cuando una clase cambie o se cancele. No se puede deshacer.',
    pt: 'O teu treinador usa o Canasto para te avisar sobre as aulas. Se deixares de receber estes emails, não te avisamos quando uma aula for remarcada ou cancelada. Não é possível anular.',
  },
  stopped: { en: 'These emails have stopped', es: 'Ya no recibirás estos correos', pt: 'Já não recebes estes emails' },
  stoppedBody: {
    en: 'No coach can email this address through Canasto, unless you create an account with it.',
    es: 'Ningún entrenador podrá escribir a esta dirección desde Canasto, salvo que crees una cuenta con ella.',
    pt: 'Nenhum treinador pode escrever para este endereço pelo Canasto, a não ser que cries uma conta com ele.',
  },
});

export const mailCapNotice = phrases({
  title: {
    en: 'Some emails were not sent',
    es: 'Algunos correos no se han enviado',
    pt: 'Alguns emails não foram enviados',
  },
  body: {
    en: 'You have reached the limit of {{most}} emails a day to players with no account. Until {{until}}, tell them of changes yourself.',
    es: 'Has llegado al límite de {{most}} correos al día a jugadores sin cuenta. Avísales tú de los cambios hasta entonces: {{until}}.',
    pt: 'Chegaste ao limite de {{most}} emails por dia para jogadores sem conta. Avisa-os tu das alterações até lá: {{until}}.',
  },
});
