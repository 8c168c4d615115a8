import { phrases } from './translate';

export const signInWords = phrases({
  signIn: { en: 'Sign in', es: 'Iniciar sesión', pt: 'Iniciar sessão' },
  identifier: { en: 'Email or username', es: 'Correo o nombre de usuario', pt: 'Email ou nome de utilizador' },
  password: { en: 'Password', es: 'Contraseña', pt: 'Palavra-passe' },
  email: { en: 'Email', es: 'Correo', pt: 'Email' },
  invited: {
    en: 'You have an invitation. Sign up or sign in to open it.',
    es: 'Tienes una invitación. Regístrate o inicia sesión para abrirla.',
    pt: 'Tens um convite. Regista-te ou inicia sessão para o abrires.',
  },
  welcome: { en: 'Welcome', es: 'Te damos la bienvenida', pt: 'Boas-vindas' },
  show: { en: 'Show', es: 'Mostrar', pt: 'Mostrar' },
  hide: { en: 'Hide', es: 'Ocultar', pt: 'Ocultar' },
  language: { en: 'Language', es: 'Idioma', pt: 'Idioma' },
  headline: { en: 'Less admin.\nMore padel.', es: 'Menos gestión.\nMás pádel.', pt: 'Menos gestão.\nMais padel.' },
  pitch: {
    en: 'Classes, progress and messages, for coaches and their players.',
    es: 'Clases, progreso y mensajes, para entrenadores y sus jugadores.',
    pt: 'Aulas, progresso e mensagens, para treinadores e os seus jogadores.',
  },
  forgotPassword: { en: 'Forgot password', es: 'Olvidé la contraseña', pt: 'Repor palavra-passe' },
  forgotUsername: { en: 'Forgot username', es: 'Olvidé el usuario', pt: 'Lembrar utilizador' },
  passwordHelp: {
    en: 'Enter the address you signed up with, and we will send you a link to choose a new password.',
    es: 'Escribe la dirección con la que te registraste y te enviaremos un enlace para elegir otra contraseña.',
    pt: 'Escreve o endereço com que te registaste e enviamos-te um link para escolheres outra palavra-passe.',
  },
  usernameHelp: {
    en: 'Enter the address you signed up with, and we will send you your username. You can also sign in with the address itself.',
    es: 'Escribe la dirección con la que te registraste y te enviaremos tu usuario. También puedes entrar con la propia dirección.',
    pt: 'Escreve o endereço com que te registaste e enviamos-te o teu utilizador. Também podes entrar com o próprio endereço.',
  },
  checkMail: { en: 'Check your email', es: 'Revisa tu correo', pt: 'Vê o teu email' },
  recoverySent: {
    en: 'If {{email}} has an account, our email is on its way. It may land in spam.',
    es: 'Si {{email}} tiene cuenta, nuestro correo está en camino. Puede llegar a la carpeta de spam.',
    pt: 'Se {{email}} tiver conta, o nosso email vai a caminho. Pode ir parar ao spam.',
  },
  backToSignIn: { en: 'Back to sign in', es: 'Volver a iniciar sesión', pt: 'Voltar ao início de sessão' },
});

export const signInRefusals = phrases({
  wrongCredentials: {
    en: 'The email, username or password is wrong.',
    es: 'El correo, el usuario o la contraseña no son correctos.',
    pt: 'O email, o utilizador ou a palavra-passe estão errados.',
  },
  wrongPassword: {
    en: 'That password is wrong.',
    es: 'La contraseña no es correcta.',
    pt: 'A palavra-passe está errada.',
  },
  signInLocked: {
    en: 'Too many tries. Wait a few minutes and try again.',
    es: 'Demasiados intentos. Espera unos minutos y vuelve a probar.',
    pt: 'Demasiadas tentativas. Espera uns minutos e tenta de novo.',
  },
  weakPassword: {
    en: 'Choose a stronger password, with capitals, digits and symbols.',
    es: 'Elige una contraseña más segura, con mayúsculas, números y símbolos.',
    pt: 'Escolhe uma palavra-passe mais forte, com maiúsculas, números e símbolos.',
  },
});

export const operatorLinkNames = phrases({
  termsUrl: { en: 'Terms of use', es: 'Condiciones de uso', pt: 'Termos de utilização' },
  privacyUrl: { en: 'Privacy policy', es: 'Política de privacidad', pt: 'Política de privacidade' },
  supportUrl: { en: 'Support', es: 'Ayuda', pt: 'Ajuda' },
});

export const crashWords = phrases({
  title: { en: 'Canasto hit a problem', es: 'Canasto ha tenido un problema', pt: 'O Canasto teve um problema' },
  body: {
    en: 'Everything you saved is safe.',
    es: 'Todo lo que has guardado está a salvo.',
    pt: 'Tudo o que guardaste está a salvo.',
  },
  tryAgain: { en: 'Try again', es: 'Volver a intentarlo', pt: 'Tentar de novo' },
});

/** Each in its own language, so that anyone finds theirs. */
export const LANGUAGE_CHOICES = [
  { value: 'en' as const, label: 'English' },
  { value: 'es' as const, label: 'Español' },
  { value: 'pt' as const, label: 'Português' },
];
