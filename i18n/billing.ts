import type { ClassEntry, SeatOutcome } from '../types/billing';
import { attendanceWords } from './attendance';
import { common } from './common';
import { phrases } from './translate';

export const billingWords = phrases({
  title: { en: 'Packs and payments', es: 'Bonos y pagos', pt: 'Packs e pagamentos' },
  off: { en: 'Off', es: 'Desactivado', pt: 'Desligado' },
  offTitle: { en: 'Know who owes what', es: 'Quién debe qué, de un vistazo', pt: 'Sabe quem deve o quê' },
  offBody: {
    en: 'Packs, monthly fees and make-ups follow from attendance. Canasto keeps the record and moves no money.',
    es: 'Los bonos, las cuotas y las recuperaciones salen de la asistencia. Canasto lleva la cuenta y no mueve dinero.',
    pt: 'Packs, mensalidades e compensações resultam das presenças. O Canasto faz o registo e não movimenta dinheiro.',
  },
  switchOn: { en: 'Switch on', es: 'Activar', pt: 'Ativar' },
  owed: { en: 'Who owes', es: 'Quién debe', pt: 'Quem deve' },
  pack: { en: 'Running out', es: 'Por agotarse', pt: 'A acabar' },
  totalOwed: {
    en: { one: 'Owed by 1 player', other: 'Owed by {{count}} players' },
    es: { one: 'Pendiente de 1 jugador', other: 'Pendiente de {{count}} jugadores' },
    pt: { one: 'Em dívida por 1 jogador', other: 'Em dívida por {{count}} jogadores' },
  },
  nobodyOwes: { en: 'Nobody owes anything', es: 'Nadie debe nada', pt: 'Ninguém deve nada' },
  noPackLow: { en: 'No pack is running out', es: 'Ningún bono se está acabando', pt: 'Nenhum pack está a acabar' },
  emptyBody: {
    en: 'Open a player to say how they pay, sell a pack or record a payment.',
    es: 'Abre un jugador para indicar cómo paga, venderle un bono o anotar un pago.',
    pt: 'Abre um jogador para indicar como paga, vender um pack ou registar um pagamento.',
  },
  remind: { en: 'Remind', es: 'Avisar', pt: 'Lembrar' },
  remindNamed: { en: 'Remind {{name}}', es: 'Avisar a {{name}}', pt: 'Lembrar {{name}}' },
  shareNamed: {
    en: 'Share a reminder for {{name}}',
    es: 'Compartir un recordatorio para {{name}}',
    pt: 'Partilhar um lembrete para {{name}}',
  },
  reminded: { en: 'Reminder sent', es: 'Recordatorio enviado', pt: 'Lembrete enviado' },
  balance: { en: 'Balance', es: 'Saldo', pt: 'Saldo' },
  balanceWith: { en: 'Balance with {{name}}', es: 'Saldo con {{name}}', pt: 'Saldo com {{name}}' },
  toPay: { en: '{{amount}} to pay', es: '{{amount}} por pagar', pt: '{{amount}} por pagar' },
  inCredit: { en: '{{amount}} in credit', es: '{{amount}} a favor', pt: '{{amount}} a favor' },
  settled: { en: 'Nothing to pay', es: 'Nada por pagar', pt: 'Nada a pagar' },
  perMonth: { en: '{{amount}} a month', es: '{{amount}} al mes', pt: '{{amount}} por mês' },
  perClass: { en: '{{amount}} a class', es: '{{amount}} por clase', pt: '{{amount}} por aula' },
  classesLeft: {
    en: { zero: 'No classes left', one: '1 class left', other: '{{count}} classes left' },
    es: { zero: 'No quedan clases', one: 'Queda 1 clase', other: 'Quedan {{count}} clases' },
    pt: { zero: 'Sem aulas no pack', one: 'Resta 1 aula', other: 'Restam {{count}} aulas' },
  },
  uncovered: {
    en: { one: '1 class with no pack', other: '{{count}} classes with no pack' },
    es: { one: '1 clase sin bono', other: '{{count}} clases sin bono' },
    pt: { one: '1 aula sem pack', other: '{{count}} aulas sem pack' },
  },
  makeUps: {
    en: { one: '1 make-up', other: '{{count}} make-ups' },
    es: { one: '1 recuperación', other: '{{count}} recuperaciones' },
    pt: { one: '1 compensação', other: '{{count}} compensações' },
  },
  packEnds: {
    en: { one: 'Last day for 1 class: {{day}}', other: 'Last day for {{count}} classes: {{day}}' },
    es: { one: 'Último día para 1 clase: {{day}}', other: 'Último día para {{count}} clases: {{day}}' },
    pt: { one: 'Último dia para 1 aula: {{day}}', other: 'Último dia para {{count}} aulas: {{day}}' },
  },
  makeUpEnds: {
    en: 'Last day for a make-up: {{day}}',
    es: 'Último día para recuperar: {{day}}',
    pt: 'Último dia para compensar: {{day}}',
  },
  howTheyPay: { en: 'How they pay', es: 'Forma de pago', pt: 'Forma de pagamento' },
  recordPayment: { en: 'Record payment', es: 'Anotar pago', pt: 'Registar pagamento' },
  sellPack: { en: 'Sell a pack', es: 'Vender un bono', pt: 'Vender um pack' },
  addCharge: { en: 'Add a charge', es: 'Añadir un cargo', pt: 'Adicionar uma cobrança' },
  history: { en: 'History', es: 'Movimientos', pt: 'Movimentos' },
  noHistory: {
    en: 'Packs, payments and classes appear here.',
    es: 'Aquí aparecen los bonos, los pagos y las clases.',
    pt: 'Os packs, os pagamentos e as aulas aparecem aqui.',
  },
  payment: { en: 'Payment', es: 'Pago', pt: 'Pagamento' },
  charge: { en: 'Charge', es: 'Cargo', pt: 'Cobrança' },
  fee: { en: 'Monthly fee', es: 'Cuota mensual', pt: 'Mensalidade' },
  packOf: { en: 'Pack of {{count}}', es: 'Bono de {{count}}', pt: 'Pack de {{count}}' },
  newTerms: { en: 'Way of paying', es: 'Forma de pago', pt: 'Forma de pagamento' },
  deleteTitle: { en: 'Delete this line?', es: '¿Eliminar este movimiento?', pt: 'Eliminar este movimento?' },
});

export const planNames = phrases({
  pack: { en: 'By pack', es: 'Por bono', pt: 'Por pack' },
  month: { en: 'By month', es: 'Por mes', pt: 'Ao mês' },
  class: { en: 'By class', es: 'Por clase', pt: 'À aula' },
  none: { en: 'Not charged', es: 'Sin cobro', pt: 'Sem cobrança' },
});

export const outcomeNames = phrases<SeatOutcome>({
  present: attendanceWords.present,
  late: attendanceWords.late,
  absent: attendanceWords.absent,
  excused: attendanceWords.excused,
  canceled: common.canceled,
  booked: { en: 'Booked', es: 'Reservada', pt: 'Reservada' },
});

/** A charged class shows its price instead. */
export const effectNames = phrases<Exclude<ClassEntry['effect'], 'charged'>>({
  none: { en: 'Not counted', es: 'No cuenta', pt: 'Não conta' },
  pack: { en: 'From the pack', es: 'Del bono', pt: 'Do pack' },
  uncovered: { en: 'From the next pack', es: 'Del siguiente bono', pt: 'Do pack seguinte' },
  month: { en: 'In the fee', es: 'En la cuota', pt: 'Na mensalidade' },
  makeUpEarned: { en: '+1 make-up', es: '+1 recuperación', pt: '+1 compensação' },
  makeUpSpent: { en: 'Make-up used', es: 'Con recuperación', pt: 'Com compensação' },
});
