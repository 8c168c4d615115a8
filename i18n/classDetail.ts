import { phrases } from './translate';

export const classWords = phrases({
  title: { en: 'Class', es: 'Clase', pt: 'Aula' },
  weekly: { en: 'Weekly', es: 'Semanal', pt: 'Semanal' },
  done: { en: 'Done', es: 'Terminada', pt: 'Terminada' },
  players: {
    en: 'Players · {{taken}} of {{capacity}}',
    es: 'Jugadores · {{taken}} de {{capacity}}',
    pt: 'Jogadores · {{taken}} de {{capacity}}',
  },
  guest: { en: 'This date only', es: 'Solo este día', pt: 'Só neste dia' },
  due: { en: 'Due for evaluation', es: 'Toca evaluar', pt: 'Por avaliar' },
  asksForSpot: { en: '{{name}} asks for a spot.', es: '{{name}} pide una plaza.', pt: '{{name}} pede um lugar.' },
  answer: { en: 'Answer', es: 'Responder', pt: 'Responder' },
  coach: { en: 'Coach', es: 'Entrenador', pt: 'Treinador' },
  group: { en: 'Group', es: 'Grupo', pt: 'Grupo' },
  messageCoach: { en: 'Message coach', es: 'Escribir al entrenador', pt: 'Falar com o treinador' },
  cancel: { en: 'Cancel class', es: 'Cancelar clase', pt: 'Cancelar aula' },
  cancelFuture: { en: 'Cancel classes', es: 'Cancelar clases', pt: 'Cancelar aulas' },
  cancelWhich: { en: 'Which classes', es: 'Qué clases', pt: 'Que aulas' },
  cancelFutureHint: {
    en: 'This ends the series. Earlier classes stay as they are.',
    es: 'La serie termina aquí. Las clases anteriores no cambian.',
    pt: 'A série termina aqui. As aulas anteriores não mudam.',
  },
  reasonHint: {
    en: 'Optional. The players are told, and see it.',
    es: 'Opcional. Los jugadores reciben un aviso y lo ven.',
    pt: 'Opcional. Os jogadores são avisados e veem-no.',
  },
  canceled: {
    en: { zero: 'It was already canceled', one: 'Class canceled', other: '{{count}} classes canceled' },
    es: { zero: 'Ya estaba cancelada', one: 'Clase cancelada', other: '{{count}} clases canceladas' },
    pt: { zero: 'Já estava cancelada', one: 'Aula cancelada', other: '{{count}} aulas canceladas' },
  },
  restore: { en: 'Restore class', es: 'Restaurar clase', pt: 'Repor aula' },
  restored: { en: 'Class restored', es: 'Clase restaurada', pt: 'Aula reposta' },
  notYours: { en: 'You are not in this class', es: 'No estás en esta clase', pt: 'Não estás nesta aula' },
  notYoursBody: {
    en: 'Your seat was freed, or the address is wrong.',
    es: 'Tu plaza ha quedado libre o la dirección no es correcta.',
    pt: 'O teu lugar ficou livre, ou o endereço está errado.',
  },
});
