import { phrases } from './translate';

export const accountMailWords = phrases({
  hello: { en: 'Hi {{name}},', es: 'Hola, {{name}}:', pt: 'Olá, {{name}},' },
  codeSubject: { en: 'Your Canasto code', es: 'Tu código de Canasto', pt: 'O teu código do Canasto' },
  verify: {
    en: 'Enter this code in Canasto to verify your email address. It works for {{minutes}} minutes.',
    es: 'Escribe este código en Canasto para verificar tu correo. Sirve durante {{minutes}} minutos.',
    pt: 'Escreve este código no Canasto para verificares o teu email. É válido durante {{minutes}} minutos.',
  },
  claim: {
    en: 'A sign-up with this address was started and never finished. This code removes it, and you get a new account.',
    es: 'Alguien empezó un registro con esta dirección y no lo terminó. Este código lo elimina y te da una cuenta nueva.',
    pt: 'Alguém começou um registo com este endereço e não o terminou. Este código remove-o e ficas com uma conta nova.',
  },
  notYou: {
    en: 'If you did not ask for this, you can ignore it.',
    es: 'Si no lo has pedido tú, puedes ignorarlo.',
    pt: 'Se não foste tu a pedir, podes ignorar.',
  },
  changedSubject: {
    en: 'Your Canasto email address has changed',
    es: 'Tu correo de Canasto ha cambiado',
    pt: 'O teu email do Canasto foi alterado',
  },
  changed: {
    en: 'Your account now uses {{email}}. If that was not you, sign in with your username, and change your password and your address.',
    es: 'Tu cuenta usa ahora {{email}}. Si no has sido tú, entra con tu nombre de usuario y cambia la contraseña y el correo.',
    pt: 'A tua conta usa agora {{email}}. Se não foste tu, entra com o teu nome de utilizador e altera a palavra-passe e o email.',
  },
  sms: {
    en: '{{code}} is your Canasto code. It works for {{minutes}} minutes.',
    es: '{{code}} es tu código de Canasto. Sirve durante {{minutes}} minutos.',
    pt: '{{code}} é o teu código do Canasto. É válido durante {{minutes}} minutos.',
  },
  usernameSubject: {
    en: 'Your Canasto username',
    es: 'Tu nombre de usuario de Canasto',
    pt: 'O teu nome de utilizador do Canasto',
  },
  username: {
    en: 'This address has a Canasto account. Its username is: {{username}}',
    es: 'Esta dirección tiene una cuenta de Canasto. Su nombre de usuario es: {{username}}',
    pt: 'Este endereço tem uma conta no Canasto. O nome de utilizador é: {{username}}',
  },
  noAccount: {
    en: 'No Canasto account uses this address. You may have signed up with another one.',
    es: 'Ninguna cuenta de Canasto usa esta dirección. Puede que te registraras con otra.',
    pt: 'Nenhuma conta do Canasto usa este endereço. Talvez te tenhas registado com outro.',
  },
  open: { en: 'Open Canasto', es: 'Abrir Canasto', pt: 'Abrir o Canasto' },
});
