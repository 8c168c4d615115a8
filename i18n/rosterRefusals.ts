import { phrases } from './translate';

export const rosterRefusals = phrases({
  deadLink: {
    en: 'This link or code is wrong, has expired or was withdrawn. Ask for a new one.',
    es: 'Este enlace o código no es correcto, ha caducado o se ha retirado. Pide uno nuevo.',
    pt: 'Este link ou código está errado, expirou ou foi anulado. Pede um novo.',
  },
  playersOnly: {
    en: 'This link is for players, and you are signed in as a coach.',
    es: 'Este enlace es para jugadores y has iniciado sesión como entrenador.',
    pt: 'Este link é para jogadores e tens sessão iniciada como treinador.',
  },
  tooManyCoaches: {
    en: 'A player can have at most {{limit}} coaches.',
    es: 'Un jugador puede tener como máximo {{limit}} entrenadores.',
    pt: 'Um jogador pode ter no máximo {{limit}} treinadores.',
  },
  hasAccount: {
    en: '{{name}} has an account already.',
    es: '{{name}} ya tiene una cuenta.',
    pt: '{{name}} já tem uma conta.',
  },
  hasHistory: {
    en: 'The profile of {{name}} already has classes or other history, so it is kept. You can archive it or detach its account.',
    es: 'La ficha de {{name}} ya tiene clases u otro historial, así que se conserva. Puedes archivarla o desvincular su cuenta.',
    pt: 'A ficha de {{name}} já tem aulas ou outro histórico, por isso mantém-se. Podes arquivá-la ou desassociar a conta.',
  },
});
