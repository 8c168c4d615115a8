import { phrases } from './translate';

export const firstStepWords = phrases({
  title: { en: 'First steps', es: 'Primeros pasos', pt: 'Primeiros passos' },
  progress: { en: '{{done}} of {{steps}} done', es: '{{done}} de {{steps}}', pt: '{{done}} de {{steps}}' },
  hide: { en: 'Hide first steps', es: 'Ocultar los primeros pasos', pt: 'Ocultar os primeiros passos' },
  done: { en: 'Done', es: 'Hecho', pt: 'Feito' },
  levels: { en: 'Review your levels', es: 'Revisa tus niveles', pt: 'Revê os teus níveis' },
  players: { en: 'Add your players', es: 'Añade a tus jugadores', pt: 'Adiciona os teus jogadores' },
  hours: { en: 'Set your working hours', es: 'Define tu horario de trabajo', pt: 'Define o teu horário de trabalho' },
  firstClass: { en: 'Schedule a class', es: 'Programa una clase', pt: 'Marca uma aula' },
});
