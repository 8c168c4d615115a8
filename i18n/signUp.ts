import type { ApplicantProblem } from '../domain/applicants';
import { phrases } from './translate';

export const signUpWords = phrases({
  signUp: { en: 'Sign up', es: 'Registrarse', pt: 'Registar' },
  create: { en: 'Create account', es: 'Crear cuenta', pt: 'Criar conta' },
  step: { en: 'Step {{step}} of {{steps}}', es: 'Paso {{step}} de {{steps}}', pt: 'Passo {{step}} de {{steps}}' },
  roleTitle: { en: 'How will you use Canasto?', es: '¿Cómo vas a usar Canasto?', pt: 'Como vais usar o Canasto?' },
  aboutTitle: { en: 'About you', es: 'Sobre ti', pt: 'Sobre ti' },
  loginTitle: { en: 'How you sign in', es: 'Tus datos de acceso', pt: 'Os teus dados de acesso' },
  birthDate: { en: 'Birth date', es: 'Fecha de nacimiento', pt: 'Data de nascimento' },
  birthDateHint: {
    en: 'It cannot be changed later.',
    es: 'No se puede cambiar después.',
    pt: 'Não pode ser alterada depois.',
  },
  guardianEmail: { en: 'Guardian’s email', es: 'Correo de tu tutor', pt: 'Email do teu responsável' },
  guardianHint: {
    en: 'You are under 16, so we will ask a parent or guardian to agree.',
    es: 'Tienes menos de 16 años, así que pediremos permiso a tu madre, padre o tutor.',
    pt: 'Tens menos de 16 anos, por isso vamos pedir autorização à tua mãe, pai ou responsável.',
  },
  username: { en: 'Username', es: 'Nombre de usuario', pt: 'Nome de utilizador' },
  usernameHint: {
    en: 'Others use it to message you, such as ana.garcia.',
    es: 'Los demás lo usan para escribirte, como ana.garcia.',
    pt: 'Os outros usam-no para te escrever, como ana.garcia.',
  },
  passwordHint: {
    en: 'At least {{least}} characters.',
    es: 'Al menos {{least}} caracteres.',
    pt: 'Pelo menos {{least}} caracteres.',
  },
  agreement: {
    en: 'By creating an account you accept:',
    es: 'Al crear una cuenta aceptas:',
    pt: 'Ao criares uma conta aceitas:',
  },
  inUseTitle: {
    en: 'This address is in use',
    es: 'Esta dirección ya está en uso',
    pt: 'Este endereço já está a ser usado',
  },
  inUseBody: {
    en: 'We have written to {{email}}. If you have an account, the email holds your username. If a sign-up was left unfinished, it holds a code that gives you a new account.',
    es: 'Hemos escrito a {{email}}. Si tienes cuenta, el correo trae tu usuario. Si quedó un registro sin terminar, trae un código que te da una cuenta nueva.',
    pt: 'Escrevemos para {{email}}. Se tens conta, o email traz o teu utilizador. Se ficou um registo por terminar, traz um código que te dá uma conta nova.',
  },
});

export const accountRoleNames = phrases({
  coach: { en: 'Coach', es: 'Entrenador', pt: 'Treinador' },
  player: { en: 'Player', es: 'Jugador', pt: 'Jogador' },
});

export const accountRoleHints = phrases({
  coach: {
    en: 'Plan classes, take attendance and follow your players.',
    es: 'Planifica clases, pasa lista y sigue a tus jugadores.',
    pt: 'Planeia aulas, marca presenças e acompanha os teus jogadores.',
  },
  player: {
    en: 'See your classes and progress, and talk to your coach.',
    es: 'Consulta tus clases y tu progreso, y habla con tu entrenador.',
    pt: 'Vê as tuas aulas e o teu progresso, e fala com o teu treinador.',
  },
});

export const applicantRefusals = phrases<ApplicantProblem['code']>({
  unlikelyBirthDate: {
    en: 'Check the year of your birth date.',
    es: 'Revisa el año de tu fecha de nacimiento.',
    pt: 'Confirma o ano da tua data de nascimento.',
  },
  coachTooYoung: {
    en: 'A coach must be 18 or over.',
    es: 'Un entrenador debe tener al menos 18 años.',
    pt: 'Um treinador tem de ter pelo menos 18 anos.',
  },
  guardianNeeded: {
    en: 'Enter the address of a parent or guardian.',
    es: 'Escribe la dirección de tu madre, padre o tutor.',
    pt: 'Escreve o endereço da tua mãe, pai ou responsável.',
  },
  guardianIsSelf: {
    en: 'You and your guardian need different addresses.',
    es: 'Tu tutor y tú necesitáis direcciones distintas.',
    pt: 'Tu e o teu responsável precisam de endereços diferentes.',
  },
  badUsername: {
    en: 'Use 3 to 24 letters or digits, with no spaces or accents. Dots and dashes may go in between.',
    es: 'Usa de 3 a 24 letras o números, sin espacios, tildes ni ñ. Puede llevar puntos y guiones en medio.',
    pt: 'Usa 3 a 24 letras ou números, sem espaços nem acentos. Pode ter pontos e hífenes pelo meio.',
  },
});

export const codeWords = phrases({
  label: { en: '6-digit code', es: 'Código de 6 dígitos', pt: 'Código de 6 dígitos' },
  verify: { en: 'Verify', es: 'Verificar', pt: 'Verificar' },
  resend: { en: 'Send a new code', es: 'Enviar otro código', pt: 'Enviar outro código' },
  sending: { en: 'Sending…', es: 'Enviando…', pt: 'A enviar…' },
  resent: { en: 'A new code is on its way.', es: 'Hemos enviado otro código.', pt: 'Enviámos outro código.' },
  expiresIn: {
    en: 'The code expires in {{time}}',
    es: 'El código caduca en {{time}}',
    pt: 'O código expira daqui a {{time}}',
  },
  expired: {
    en: 'The code has expired. Send a new one.',
    es: 'El código ha caducado. Envía otro.',
    pt: 'O código expirou. Envia outro.',
  },
  lockedFor: {
    en: 'Too many wrong codes. Try again in {{time}}',
    es: 'Demasiados códigos incorrectos. Vuelve a probar en {{time}}',
    pt: 'Demasiados códigos errados. Tenta de novo daqui a {{time}}',
  },
});
