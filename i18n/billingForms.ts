import { phrases } from './translate';

export const billingFormWords = phrases({
  settings: { en: 'Payment settings', es: 'Ajustes de pagos', pt: 'Definições de pagamentos' },
  enabled: { en: 'Track packs and payments', es: 'Llevar bonos y pagos', pt: 'Gerir packs e pagamentos' },
  enabledHint: {
    en: 'While this is off, nobody sees a balance and no class or month is counted. What you recorded is kept.',
    es: 'Mientras esté desactivado, nadie ve su saldo y no se cuentan clases ni meses. Lo anotado se conserva.',
    pt: 'Enquanto estiver desligado, ninguém vê o saldo e não se contam aulas nem meses. O que registaste mantém-se.',
  },
  currency: { en: 'Currency', es: 'Moneda', pt: 'Moeda' },
  makeUps: { en: 'Make-up classes', es: 'Recuperaciones', pt: 'Aulas de compensação' },
  makeUpsHint: {
    en: 'For players who pay by month. A make-up pays for a seat in another class.',
    es: 'Para quien paga por mes. Una recuperación cubre una plaza en otra clase.',
    pt: 'Para quem paga ao mês. Uma compensação paga um lugar noutra aula.',
  },
  whenExcused: { en: 'For an excused absence', es: 'Por una falta justificada', pt: 'Por uma falta justificada' },
  whenCanceled: { en: 'For a class you cancel', es: 'Por una clase que canceles', pt: 'Por uma aula que canceles' },
  daysToUse: { en: 'Days to use one', es: 'Días para usarla', pt: 'Dias para a usar' },
  monthPrice: { en: 'Monthly fee', es: 'Cuota mensual', pt: 'Mensalidade' },
  classPrice: { en: 'Price of a class', es: 'Precio de una clase', pt: 'Preço de uma aula' },
  extraPrice: {
    en: 'Price of an extra class (optional)',
    es: 'Precio de una clase extra (opcional)',
    pt: 'Preço de uma aula extra (opcional)',
  },
  from: { en: 'Counts from', es: 'Cuenta desde', pt: 'Conta a partir de' },
  classes: { en: 'Classes', es: 'Clases', pt: 'Aulas' },
  price: { en: 'Price', es: 'Precio', pt: 'Preço' },
  paid: { en: 'Already paid', es: 'Ya pagado', pt: 'Já pago' },
  expires: { en: 'It expires', es: 'Caduca', pt: 'Tem validade' },
  lastDay: { en: 'Last day', es: 'Último día', pt: 'Último dia' },
  amount: { en: 'Amount', es: 'Importe', pt: 'Valor' },
  note: { en: 'Note (optional)', es: 'Nota (opcional)', pt: 'Nota (opcional)' },
  noteHint: { en: 'The player sees it too.', es: 'El jugador también la ve.', pt: 'O jogador também a vê.' },
  notAnAmount: {
    en: 'Enter an amount such as 45 or 45.50.',
    es: 'Escribe un importe como 45 o 45,50.',
    pt: 'Escreve um valor como 45 ou 45,50.',
  },
  amountTooSmall: {
    en: 'Enter more than zero.',
    es: 'Escribe un importe mayor que cero.',
    pt: 'Escreve um valor acima de zero.',
  },
  amountTooBig: {
    en: 'This amount is too large.',
    es: 'Este importe es demasiado alto.',
    pt: 'Este valor é demasiado alto.',
  },
});

export const planHints = phrases({
  pack: {
    en: 'Each class comes off a pack that you sell them.',
    es: 'Cada clase se descuenta de un bono que le vendas.',
    pt: 'Cada aula é descontada de um pack que lhe vendas.',
  },
  month: {
    en: 'The whole fee is charged for the first month, and then on the 1st.',
    es: 'La cuota se carga entera el primer mes y después cada día 1.',
    pt: 'A mensalidade é cobrada por inteiro no primeiro mês e depois no dia 1.',
  },
  class: {
    en: 'Present, late and absent are charged. Excused and canceled are not.',
    es: 'Se cobra si viene, llega tarde o falta sin avisar. Si avisa o se cancela, no.',
    pt: 'Cobra-se se vier, se atrasar ou faltar sem avisar. Se avisar ou for cancelada, não.',
  },
  none: { en: 'Their classes cost nothing.', es: 'Sus clases no se cobran.', pt: 'As aulas não são cobradas.' },
});
