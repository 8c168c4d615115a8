import { phrases } from './translate';

export const reportWords = phrases({
  title: { en: 'Month at a glance', es: 'Resumen del mes', pt: 'Resumo do mês' },
  hours: { en: 'Hours', es: 'Horas', pt: 'Horas' },
  classes: { en: 'Classes', es: 'Clases', pt: 'Aulas' },
  total: { en: 'Total', es: 'Total', pt: 'Total' },
  taughtSoFar: { en: '{{hours}} h taught so far', es: '{{hours}} h impartidas', pt: '{{hours}} h já dadas' },
  classCount: {
    en: { one: '1 class', other: '{{count}} classes' },
    es: { one: '1 clase', other: '{{count}} clases' },
    pt: { one: '1 aula', other: '{{count}} aulas' },
  },
  canceledCount: {
    en: '{{count}} canceled',
    es: { one: '1 cancelada', other: '{{count}} canceladas' },
    pt: { one: '1 cancelada', other: '{{count}} canceladas' },
  },
  percent: { en: '{{percent}}%', es: '{{percent}} %', pt: '{{percent}}%' },
  seatsFilled: { en: 'Seats filled', es: 'Ocupación', pt: 'Ocupação' },
  partOf: { en: '{{part}} of {{whole}}', es: '{{part}} de {{whole}}', pt: '{{part}} de {{whole}}' },
  nothingMarked: { en: 'Nobody marked yet', es: 'Aún sin pasar lista', pt: 'Ainda sem marcações' },
  money: { en: 'Money recorded', es: 'Cobrado', pt: 'Recebido' },
  paymentCount: {
    en: { one: '1 payment', other: '{{count}} payments' },
    es: { one: '1 pago', other: '{{count}} pagos' },
    pt: { one: '1 pagamento', other: '{{count}} pagamentos' },
  },
  lapsed: { en: 'Stopped coming', es: 'Han dejado de venir', pt: 'Deixaram de vir' },
  lapsedHint: {
    en: 'Players who used to come, and have missed {{weeks}} or more of your teaching weeks since.',
    es: 'Jugadores que venían y llevan sin venir {{weeks}} o más de tus semanas de clase.',
    pt: 'Jogadores que costumavam vir e já não vêm há {{weeks}} ou mais das tuas semanas de aulas.',
  },
  lastCame: { en: 'Last came {{day}}', es: 'Última clase: {{day}}', pt: 'Última aula: {{day}}' },
  nobodyLapsed: { en: 'Nobody has stopped coming.', es: 'Nadie ha dejado de venir.', pt: 'Ninguém deixou de vir.' },
  emptyTitle: { en: 'No classes this month', es: 'No hay clases este mes', pt: 'Sem aulas neste mês' },
  emptyBody: {
    en: 'Hours, seats and attendance add up here as you schedule and mark classes.',
    es: 'Aquí se suman horas, plazas y asistencia a medida que programas clases y pasas lista.',
    pt: 'Horas, lugares e presenças somam-se aqui à medida que agendas aulas e marcas presenças.',
  },
});

export const exportWords = phrases({
  title: { en: 'Export', es: 'Exportar', pt: 'Exportar' },
  hint: {
    en: 'Each file opens in Excel, Numbers or Google Sheets.',
    es: 'Cada archivo se abre en Excel, Numbers u Hojas de cálculo de Google.',
    pt: 'Cada ficheiro abre no Excel, no Numbers ou no Google Sheets.',
  },
  roster: { en: 'Your list', es: 'Tu lista', pt: 'A tua lista' },
  playersBody: {
    en: 'Contact details, level and side. It can be imported again.',
    es: 'Datos de contacto, nivel y lado. Se puede volver a importar.',
    pt: 'Contactos, nível e lado. Pode voltar a ser importado.',
  },
  byPeriod: { en: 'For a period', es: 'Por periodo', pt: 'Por período' },
  thisMonth: { en: 'This month', es: 'Este mes', pt: 'Este mês' },
  lastMonth: { en: 'Last month', es: 'Mes pasado', pt: 'Mês passado' },
  thisYear: { en: 'This year', es: 'Este año', pt: 'Este ano' },
  lastYear: { en: 'Last year', es: 'Año pasado', pt: 'Ano passado' },
  firstDay: { en: 'First day', es: 'Primer día', pt: 'Primeiro dia' },
  lastDay: { en: 'Last day', es: 'Último día', pt: 'Último dia' },
  badPeriod: {
    en: 'Choose a period of 1 to {{days}} days.',
    es: 'Elige un periodo de 1 a {{days}} días.',
    pt: 'Escolhe um período de 1 a {{days}} dias.',
  },
  nothingToExport: {
    en: 'There is nothing to export in this period.',
    es: 'No hay nada que exportar en este periodo.',
    pt: 'Não há nada para exportar neste período.',
  },
  attendanceBody: {
    en: 'A line for each player in each class.',
    es: 'Una línea por jugador y clase.',
    pt: 'Uma linha por jogador e aula.',
  },
  payments: { en: 'Payments', es: 'Pagos', pt: 'Pagamentos' },
  paymentsBody: {
    en: 'Every payment that you recorded.',
    es: 'Todos los pagos que has registrado.',
    pt: 'Todos os pagamentos que registaste.',
  },
});

export const sheetWords = phrases({
  date: { en: 'Date', es: 'Fecha', pt: 'Data' },
  time: { en: 'Time', es: 'Hora', pt: 'Hora' },
  class: { en: 'Class', es: 'Clase', pt: 'Aula' },
  place: { en: 'Place', es: 'Lugar', pt: 'Local' },
  amount: { en: 'Amount', es: 'Importe', pt: 'Valor' },
  currency: { en: 'Currency', es: 'Moneda', pt: 'Moeda' },
  note: { en: 'Note', es: 'Nota', pt: 'Nota' },
  unmarked: { en: 'Not marked', es: 'Sin marcar', pt: 'Por marcar' },
});

export const feedWords = phrases({
  title: { en: 'Calendar feed', es: 'Suscripción de calendario', pt: 'Subscrição de calendário' },
  on: { en: 'On', es: 'Activa', pt: 'Ativa' },
  off: { en: 'Off', es: 'Inactiva', pt: 'Inativa' },
  offTitle: {
    en: 'Your classes in your own calendar',
    es: 'Tus clases en tu propio calendario',
    pt: 'As tuas aulas no teu calendário',
  },
  offBody: {
    en: 'Get a private address for Apple Calendar, Google Calendar or Outlook. Changes and cancellations follow by themselves.',
    es: 'Obtén una dirección privada para el calendario de Apple, Google u Outlook. Los cambios y cancelaciones llegan solos.',
    pt: 'Obtém um endereço privado para o calendário da Apple, Google ou Outlook. Alterações e cancelamentos chegam sozinhos.',
  },
  turnOn: { en: 'Get my address', es: 'Obtener mi dirección', pt: 'Obter o meu endereço' },
  address: { en: 'Your private address', es: 'Tu dirección privada', pt: 'O teu endereço privado' },
  privacy: {
    en: 'Anyone who has it sees the titles, times and places of your classes. It never lists who is in them.',
    es: 'Quien la tenga ve el título, la hora y el lugar de tus clases. Nunca incluye quién participa.',
    pt: 'Quem o tiver vê o título, a hora e o local das tuas aulas. Nunca inclui quem participa.',
  },
  subscribe: { en: 'Add to my calendar', es: 'Añadir a mi calendario', pt: 'Adicionar ao meu calendário' },
  copy: { en: 'Copy address', es: 'Copiar la dirección', pt: 'Copiar o endereço' },
  where: { en: 'Where to paste it', es: 'Dónde pegarla', pt: 'Onde o colar' },
  google: {
    en: 'In a browser: Other calendars, then From URL.',
    es: 'En un navegador: Otros calendarios y después Desde URL.',
    pt: 'Num navegador: Outros calendários e depois Do URL.',
  },
  outlook: {
    en: 'Add calendar, then Subscribe from web.',
    es: 'Agregar calendario y después Suscribirse desde la web.',
    pt: 'Adicionar calendário e depois Subscrever a partir da Web.',
  },
  delay: {
    en: 'Calendar apps can take hours to show a change. Canasto itself tells you at once.',
    es: 'Los calendarios pueden tardar horas en mostrar un cambio. Canasto te avisa al momento.',
    pt: 'Os calendários podem demorar horas a mostrar uma alteração. O Canasto avisa-te logo.',
  },
  renew: { en: 'Get a new address', es: 'Obtener otra dirección', pt: 'Obter outro endereço' },
  turnOff: { en: 'Turn off', es: 'Desactivar', pt: 'Desativar' },
  revokeTitle: { en: 'Stop this address?', es: '¿Anular esta dirección?', pt: 'Anular este endereço?' },
  revokeBody: {
    en: 'Every calendar that uses it stops getting your classes.',
    es: 'Todos los calendarios que la usan dejarán de recibir tus clases.',
    pt: 'Todos os calendários que o usam deixam de receber as tuas aulas.',
  },
});
