import { phrases } from './translate';

export const signInWords = phrases({
  signIn: { en: 'Sign in', es: 'Iniciar sesión', pt: 'Iniciar sessão' },
  identifier: { en: 'Email or username', es: 'Correo o nombre de usuario', pt: 'Email ou nome de utilizador' },
  password: { en: 'Password', es: 'Contraseña', pt: 'Palavra-passe' },
});
