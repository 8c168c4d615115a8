import { phrases } from './translate';

export const waitingWords = phrases({
  title: { en: 'Waiting list', es: 'Lista de espera', pt: 'Lista de espera' },
  intro: {
    en: 'Wait for a full class, and you are first in line when your coach offers a seat in it.',
    es: 'Apúntate a una clase completa y tendrás preferencia cuando tu entrenador ofrezca una plaza.',
    pt: 'Inscreve-te numa aula cheia e tens prioridade quando o teu treinador oferecer um lugar.',
  },
  mine: { en: 'You are waiting for', es: 'Estás en espera para', pt: 'Estás em espera para' },
  full: { en: 'Full classes at your level', es: 'Clases completas de tu nivel', pt: 'Aulas cheias do teu nível' },
  join: { en: 'Wait', es: 'Apuntarme', pt: 'Esperar' },
  joinNamed: { en: 'Wait for {{what}}', es: 'Apuntarme a {{what}}', pt: 'Esperar por {{what}}' },
  leaveNamed: {
    en: 'Take off the waiting list: {{what}}',
    es: 'Quitar de la lista de espera: {{what}}',
    pt: 'Tirar da lista de espera: {{what}}',
  },
  joined: { en: 'You are on the waiting list', es: 'Estás en la lista de espera', pt: 'Estás na lista de espera' },
  emptyTitle: { en: 'No full classes', es: 'No hay clases completas', pt: 'Não há aulas cheias' },
  emptyBody: {
    en: 'No other class at your level is full in the next {{days}} days.',
    es: 'Ninguna otra clase de tu nivel está completa en los próximos {{days}} días.',
    pt: 'Nenhuma outra aula do teu nível está cheia nos próximos {{days}} dias.',
  },
  noWaitingList: {
    en: 'You cannot wait for this class. It may have a free seat by now.',
    es: 'No puedes apuntarte a esta lista de espera. Puede que la clase ya tenga una plaza libre.',
    pt: 'Não podes ficar em espera para esta aula. Pode já ter um lugar livre.',
  },
});
