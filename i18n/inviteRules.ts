import { phrases } from './translate';

export const inviteRulesWords = phrases({
  title: { en: 'Invitation restrictions', es: 'Límites de invitaciones', pt: 'Restrições de convites' },
  automatic: { en: 'Auto', es: 'Auto', pt: 'Auto' },
  autoFill: {
    en: 'Fill seats automatically',
    es: 'Cubrir plazas automáticamente',
    pt: 'Preencher lugares automaticamente',
  },
  autoFillHint: {
    en: 'When a seat is freed, the waiting list and then players of that level are invited, batch by batch, from {{days}} days before the class.',
    es: 'Cuando se libera una plaza se invita por tandas a la lista de espera y después a jugadores de ese nivel, desde {{days}} días antes de la clase.',
    pt: 'Quando um lugar fica livre, convida-se por grupos a lista de espera e depois jogadores desse nível, a partir de {{days}} dias antes da aula.',
  },
  howMany: { en: 'How many invitations', es: 'Cuántas invitaciones', pt: 'Quantos convites' },
  maxAtOnce: { en: 'At once', es: 'A la vez', pt: 'De cada vez' },
  maxPerClass: { en: 'Per class', es: 'Por clase', pt: 'Por aula' },
  maxPerPlayerDay: { en: 'Per player a day', es: 'Por jugador y día', pt: 'Por jogador e dia' },
  timing: { en: 'Timing', es: 'Plazos', pt: 'Prazos' },
  leastNotice: { en: 'Least notice before the class', es: 'Antelación mínima', pt: 'Antecedência mínima' },
  answerTime: { en: 'Time to answer', es: 'Tiempo para responder', pt: 'Tempo para responder' },
  quiet: { en: 'Quiet hours', es: 'Horas de silencio', pt: 'Horas de silêncio' },
  quietFrom: { en: 'From', es: 'Desde', pt: 'Das' },
  quietTo: { en: 'Until', es: 'Hasta', pt: 'Até às' },
  quietHint: {
    en: 'Invitations and reminders wait until they end ({{zone}}). Set the same time twice for none.',
    es: 'Las invitaciones y los recordatorios esperan a que terminen ({{zone}}). Pon la misma hora para no tenerlas.',
    pt: 'Os convites e os lembretes esperam até terminarem ({{zone}}). Põe a mesma hora para não as teres.',
  },
  excluded: { en: 'Excluded players', es: 'Jugadores excluidos', pt: 'Jogadores excluídos' },
  neverInvite: { en: 'Never invite', es: 'No invitar nunca a', pt: 'Nunca convidar' },
  nobody: { en: 'Nobody', es: 'Nadie', pt: 'Ninguém' },
  dropOuts: { en: 'Drop-outs', es: 'Bajas', pt: 'Desistências' },
  cutOff: { en: 'Cut-off before the class', es: 'Plazo para avisar', pt: 'Prazo para avisar' },
  cutOffHint: {
    en: '“I can’t come” counts as excused before the cut-off, and as absent after it.',
    es: '«No puedo ir» cuenta como falta justificada dentro del plazo y como ausencia fuera de él.',
    pt: '«Não posso ir» conta como falta justificada dentro do prazo e como falta depois dele.',
  },
});
