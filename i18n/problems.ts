import type { FieldProblem } from '../types/fields';
import { phrases } from './translate';

export const fieldProblems = phrases<FieldProblem['problem']>({
  required: { en: 'This is required.', es: 'Este dato es obligatorio.', pt: 'Este campo é obrigatório.' },
  tooLong: {
    en: 'Use at most {{limit}} characters.',
    es: 'Usa como máximo {{limit}} caracteres.',
    pt: 'Usa no máximo {{limit}} caracteres.',
  },
  tooShort: {
    en: 'Use at least {{limit}} characters.',
    es: 'Usa al menos {{limit}} caracteres.',
    pt: 'Usa pelo menos {{limit}} caracteres.',
  },
  tooSmall: { en: 'The least is {{limit}}.', es: 'El mínimo es {{limit}}.', pt: 'O mínimo é {{limit}}.' },
  tooBig: { en: 'The most is {{limit}}.', es: 'El máximo es {{limit}}.', pt: 'O máximo é {{limit}}.' },
  tooMany: { en: 'Choose at most {{limit}}.', es: 'Elige como máximo {{limit}}.', pt: 'Escolhe no máximo {{limit}}.' },
  email: {
    en: 'Enter an address such as ana@example.com.',
    es: 'Escribe una dirección como ana@example.com.',
    pt: 'Escreve um endereço como ana@example.com.',
  },
  phone: {
    en: 'Enter a number such as +34 600 111 222.',
    es: 'Escribe un número como +34 600 111 222.',
    pt: 'Escreve um número como +351 912 345 678.',
  },
  date: { en: 'Enter a real date.', es: 'Escribe una fecha válida.', pt: 'Escreve uma data válida.' },
  invalid: { en: 'This value is not valid.', es: 'Este valor no es válido.', pt: 'Este valor não é válido.' },
});

export const refusals = phrases({
  offline: {
    en: 'No connection. This needs one; nothing you typed is lost.',
    es: 'Sin conexión. Esto la necesita; no se pierde nada de lo que has escrito.',
    pt: 'Sem ligação. Isto precisa dela; nada do que escreveste se perde.',
  },
  slow: {
    en: 'The server is not answering. Try again.',
    es: 'El servidor no responde. Inténtalo de nuevo.',
    pt: 'O servidor não responde. Tenta de novo.',
  },
  failed: {
    en: 'Something went wrong. Try again.',
    es: 'Algo ha fallado. Inténtalo de nuevo.',
    pt: 'Algo correu mal. Tenta de novo.',
  },
  signedOut: { en: 'Sign in to do this.', es: 'Inicia sesión para hacer esto.', pt: 'Inicia sessão para fazer isto.' },
  notAllowed: {
    en: 'Your account is not allowed to do this.',
    es: 'Tu cuenta no tiene permiso para hacer esto.',
    pt: 'A tua conta não tem permissão para fazer isto.',
  },
  notFound: { en: 'This no longer exists.', es: 'Esto ya no existe.', pt: 'Isto já não existe.' },
  invalidInput: {
    en: 'This value is not valid: {{path}}.',
    es: 'Este valor no es válido: {{path}}.',
    pt: 'Este valor não é válido: {{path}}.',
  },
  tooOften: {
    en: 'Too many tries. Try again in {{minutes}} min.',
    es: 'Demasiados intentos. Vuelve a probar en {{minutes}} min.',
    pt: 'Demasiadas tentativas. Tenta de novo daqui a {{minutes}} min.',
  },
});
