import { phrases } from './translate';

export const editorWords = phrases({
  edit: { en: 'Edit class', es: 'Editar clase', pt: 'Editar aula' },
  title: { en: 'Title', es: 'Título', pt: 'Título' },
  titleExample: { en: 'Such as “Net play”', es: 'Por ejemplo, «Juego de red»', pt: 'Por exemplo, «Jogo de rede»' },
  time: { en: 'Start time', es: 'Hora de inicio', pt: 'Hora de início' },
  duration: { en: 'Duration', es: 'Duración', pt: 'Duração' },
  capacity: { en: 'Capacity', es: 'Plazas', pt: 'Lugares' },
  level: { en: 'Target level', es: 'Nivel', pt: 'Nível' },
  repeat: { en: 'Repeat', es: 'Repetir', pt: 'Repetir' },
  days: { en: 'Days', es: 'Días', pt: 'Dias' },
  endsBefore: { en: 'Ends before', es: 'Termina antes del', pt: 'Termina antes de' },
  noEnd: { en: 'No end', es: 'Sin fin', pt: 'Sem fim' },
  noEndHint: {
    en: 'Leave it empty and the class carries on until you cancel it.',
    es: 'Déjalo vacío y la clase seguirá hasta que la canceles.',
    pt: 'Deixa em branco e a aula continua até a cancelares.',
  },
  preview: {
    en: { one: '1 class, on {{last}}', other: '{{count}} classes, last on {{last}}' },
    es: { one: '1 clase: {{last}}', other: '{{count}} clases; la última: {{last}}' },
    pt: { one: '1 aula: {{last}}', other: '{{count}} aulas; a última: {{last}}' },
  },
  endIsClassDay: {
    en: '{{day}} is a class day, and is left out.',
    es: '{{day}} es día de clase y queda fuera.',
    pt: '{{day}} é dia de aula e fica de fora.',
  },
  includeIt: { en: 'Include it', es: 'Incluirlo', pt: 'Incluir' },
  otherZone: {
    en: 'It repeats at {{time}} in the time zone {{zone}}.',
    es: 'Se repite a las {{time}} en la zona horaria {{zone}}.',
    pt: 'Repete-se às {{time}} no fuso horário {{zone}}.',
  },
  repeatFrom: {
    en: 'Changes apply from {{day}}. Dates that you take away are canceled, and the players are told.',
    es: 'Los cambios valen desde el {{day}}: las fechas que quites se cancelan y los jugadores reciben un aviso.',
    pt: 'As alterações valem a partir de {{day}}: as datas que retirares são canceladas e os jogadores são avisados.',
  },
  repeatSingle: {
    en: 'The class will repeat every week, with the same time, place and players.',
    es: 'La clase se repetirá cada semana, con la misma hora, el mismo lugar y los mismos jugadores.',
    pt: 'A aula passa a repetir-se todas as semanas, com a mesma hora, o mesmo local e os mesmos jogadores.',
  },
  suggestedFor: { en: 'Suggested for {{level}}', es: 'Sugeridos para {{level}}', pt: 'Sugeridos para {{level}}' },
  noMatch: { en: 'Nobody else by that name.', es: 'Nadie más con ese nombre.', pt: 'Mais ninguém com esse nome.' },
  noRoster: {
    en: 'You have no players yet. Save the class now and add them to it later.',
    es: 'Aún no tienes jugadores. Guarda la clase y añádelos más tarde.',
    pt: 'Ainda não tens jogadores. Guarda a aula e adiciona-os mais tarde.',
  },
  full: { en: 'Every seat is taken.', es: 'No quedan plazas.', pt: 'Não há mais lugares.' },
  addSeat: { en: 'Add a seat', es: 'Añadir plaza', pt: 'Mais um lugar' },
  created: {
    en: { one: 'Class created', other: '{{count}} classes created' },
    es: { one: 'Clase creada', other: '{{count}} clases creadas' },
    pt: { one: 'Aula criada', other: '{{count}} aulas criadas' },
  },
  updated: {
    en: { one: 'Class updated', other: '{{count}} classes updated' },
    es: { one: 'Clase actualizada', other: '{{count}} clases actualizadas' },
    pt: { one: 'Aula atualizada', other: '{{count}} aulas atualizadas' },
  },
  scopeTitle: { en: 'Change which classes?', es: '¿Qué clases quieres cambiar?', pt: 'Que aulas queres alterar?' },
  scopeBody: {
    en: 'This class repeats. Earlier and canceled dates stay as they are.',
    es: 'Esta clase se repite. Las fechas anteriores y las canceladas no cambian.',
    pt: 'Esta aula repete-se. As datas anteriores e as canceladas não mudam.',
  },
  clashTitle: { en: 'Some dates are taken', es: 'Algunas fechas están ocupadas', pt: 'Algumas datas estão ocupadas' },
  clashBody: {
    en: 'You or the court are already booked on:',
    es: 'Tú o la pista ya tenéis clase en estas fechas:',
    pt: 'Tu ou o campo já têm aula nestas datas:',
  },
  skipClashes: {
    en: { one: 'Skip that date', other: 'Skip these {{count}} dates' },
    es: { one: 'Omitir esa fecha', other: 'Omitir estas {{count}} fechas' },
    pt: { one: 'Saltar essa data', other: 'Saltar estas {{count}} datas' },
  },
});

export const repeatNames = phrases({
  none: { en: 'Once', es: 'Una vez', pt: 'Uma vez' },
  weekly: { en: 'Weekly', es: 'Cada semana', pt: 'Semanal' },
  weekdays: { en: 'Chosen days', es: 'Varios días', pt: 'Vários dias' },
});

export const scopeNames = phrases({
  one: { en: 'This one', es: 'Solo esta', pt: 'Só esta' },
  future: { en: 'All future', es: 'Esta y las siguientes', pt: 'Esta e as seguintes' },
});

export const sideCounts = phrases({
  left: { en: '{{count}} left side', es: '{{count}} de revés', pt: '{{count}} à esquerda' },
  right: { en: '{{count}} right side', es: '{{count}} de drive', pt: '{{count}} à direita' },
  both: { en: '{{count}} either', es: '{{count}} de ambos', pt: '{{count}} em ambos' },
});
