import { phrases } from './translate';

export const activationWords = phrases({
  finishTitle: { en: 'Finish signing up', es: 'Termina tu registro', pt: 'Termina o teu registo' },
  finishBody: {
    en: 'Your account needs these details before we send your code.',
    es: 'Tu cuenta necesita estos datos antes de enviarte el código.',
    pt: 'A tua conta precisa destes dados antes de te enviarmos o código.',
  },
  role: { en: 'I am a', es: 'Soy', pt: 'Sou' },
  startAgain: { en: 'Start again', es: 'Empezar de nuevo', pt: 'Começar de novo' },
  verifyBody: {
    en: 'Enter the code that we sent to {{to}}.',
    es: 'Escribe el código que hemos enviado a {{to}}.',
    pt: 'Escreve o código que enviámos para {{to}}.',
  },
  correctEmail: { en: 'Correct the address', es: 'Corregir la dirección', pt: 'Corrigir o endereço' },
  consentTitle: { en: 'Waiting for your guardian', es: 'Esperando a tu tutor', pt: 'À espera do teu responsável' },
  consentBody: {
    en: 'We have asked {{to}} to agree. This screen moves on as soon as they do, or they can type their code here.',
    es: 'Hemos pedido permiso a {{to}}. Esta pantalla avanzará en cuanto acepte; también puede escribir aquí su código.',
    pt: 'Pedimos autorização a {{to}}. Este ecrã avança assim que aceitar; também pode escrever aqui o seu código.',
  },
  declinedTitle: { en: 'Your guardian said no', es: 'Tu tutor ha dicho que no', pt: 'O teu responsável disse que não' },
  withdrawnTitle: {
    en: 'Your guardian withdrew consent',
    es: 'Tu tutor ha retirado su permiso',
    pt: 'O teu responsável retirou a autorização',
  },
  refusedBody: {
    en: 'Your account is closed for now. If they change their mind, send a new code to {{to}}. After {{days}} days without consent it is deleted.',
    es: 'Tu cuenta está cerrada por ahora. Si cambia de idea, envía otro código a {{to}}. Tras {{days}} días sin permiso se elimina.',
    pt: 'A tua conta está fechada por agora. Se mudar de ideias, envia outro código para {{to}}. Ao fim de {{days}} dias sem autorização é eliminada.',
  },
  suspendedTitle: { en: 'Your account is suspended', es: 'Tu cuenta está suspendida', pt: 'A tua conta está suspensa' },
  suspendedBody: {
    en: 'It cannot be used for now. If you think this is a mistake, contact support.',
    es: 'De momento no se puede usar. Si crees que es un error, ponte en contacto con nosotros.',
    pt: 'Por agora não pode ser usada. Se achas que é um engano, fala connosco.',
  },
  closingTitle: {
    en: 'This account is being deleted',
    es: 'Esta cuenta se está eliminando',
    pt: 'Esta conta está a ser eliminada',
  },
  closingBody: {
    en: 'There is nothing more to do. It finishes even if you close the app.',
    es: 'No tienes que hacer nada más. Terminará aunque cierres la app.',
    pt: 'Não precisas de fazer mais nada. Termina mesmo que feches a app.',
  },
});
