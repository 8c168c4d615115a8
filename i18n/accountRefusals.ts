import { phrases } from './translate';

export const accountRefusals = phrases({
  usernameTaken: {
    en: 'That username is taken. Choose another.',
    es: 'Ese nombre de usuario ya está en uso. Elige otro.',
    pt: 'Esse nome de utilizador já está a ser usado. Escolhe outro.',
  },
  wrongCode: {
    en: { one: 'That code is wrong. 1 try is left.', other: 'That code is wrong. {{count}} tries are left.' },
    es: {
      one: 'El código no es correcto. Queda 1 intento.',
      other: 'El código no es correcto. Quedan {{count}} intentos.',
    },
    pt: {
      one: 'O código está errado. Resta 1 tentativa.',
      other: 'O código está errado. Restam {{count}} tentativas.',
    },
  },
  codeMissing: {
    en: 'Enter the 6 digits from the email.',
    es: 'Escribe los 6 dígitos del correo.',
    pt: 'Escreve os 6 dígitos do email.',
  },
  codeExpired: {
    en: 'That code no longer works. Ask for a new one.',
    es: 'Ese código ya no sirve. Pide uno nuevo.',
    pt: 'Esse código já não funciona. Pede um novo.',
  },
  codeLocked: {
    en: 'Too many wrong codes. Try again in {{minutes}} min.',
    es: 'Demasiados códigos incorrectos. Vuelve a probar en {{minutes}} min.',
    pt: 'Demasiados códigos errados. Tenta de novo daqui a {{minutes}} min.',
  },
  notSent: {
    en: 'We could not send it. Check where it is going, and try again.',
    es: 'No hemos podido enviarlo. Revisa el destinatario e inténtalo de nuevo.',
    pt: 'Não conseguimos enviar. Confirma o destinatário e tenta de novo.',
  },
  guardianFixed: {
    en: 'Your guardian has answered, so their address can no longer be changed.',
    es: 'Tu tutor ya ha respondido, así que su dirección no se puede cambiar.',
    pt: 'O teu responsável já respondeu, por isso o endereço não pode ser alterado.',
  },
  addressVerified: {
    en: 'This address has an account. Sign in, or reset its password.',
    es: 'Esta dirección ya tiene cuenta. Inicia sesión o restablece la contraseña.',
    pt: 'Este endereço já tem conta. Inicia sessão ou repõe a palavra-passe.',
  },
  addressTaken: {
    en: 'Another account uses this address.',
    es: 'Otra cuenta usa esta dirección.',
    pt: 'Outra conta usa este endereço.',
  },
  sameAddress: {
    en: 'That is already your address.',
    es: 'Esa ya es tu dirección.',
    pt: 'Esse já é o teu endereço.',
  },
  signUpAgain: {
    en: 'That sign-up was never verified, so we removed it. Create your own account.',
    es: 'Ese registro nunca se verificó y lo hemos eliminado. Crea tu propia cuenta.',
    pt: 'Esse registo nunca foi verificado e foi removido. Cria a tua própria conta.',
  },
  phoneIncomplete: {
    en: 'Save your whole number with its country code, such as +34 600 111 222.',
    es: 'Guarda tu número completo con el prefijo del país, como +34 600 111 222.',
    pt: 'Guarda o teu número completo com o indicativo do país, como +351 912 345 678.',
  },
  passwordNeeded: {
    en: 'Enter your password again to do this.',
    es: 'Vuelve a escribir tu contraseña para hacer esto.',
    pt: 'Volta a escrever a tua palavra-passe para fazer isto.',
  },
});
