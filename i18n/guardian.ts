import { phrases } from './translate';

export const guardianWords = phrases({
  askTitle: {
    en: '{{name}} needs your consent to use Canasto',
    es: '{{name}} necesita tu consentimiento para usar Canasto',
    pt: '{{name}} precisa do teu consentimento para usar o Canasto',
  },
  askBody: {
    en: '{{name}} ({{email}}) has signed up to Canasto, an app for padel classes, and named you as their parent or guardian. Under 16, the account stays closed until you agree.',
    es: '{{name}} ({{email}}) se ha registrado en Canasto, una app para clases de pádel, y te ha indicado como su madre, padre o tutor. Con menos de 16 años, la cuenta sigue cerrada hasta que aceptes.',
    pt: '{{name}} ({{email}}) registou-se no Canasto, uma app para aulas de padel, e indicou-te como mãe, pai ou responsável. Com menos de 16 anos, a conta fica fechada até aceitares.',
  },
  howToAnswer: {
    en: 'Open the page below to see what is stored and to answer. To agree, enter this code there or on their screen. It works for {{minutes}} minutes, and the page can send you a new one.',
    es: 'Abre la página de abajo para ver qué se guarda y responder. Para aceptar, escribe este código allí o en su pantalla. Sirve durante {{minutes}} minutos, y la página puede enviarte otro.',
    pt: 'Abre a página abaixo para veres o que é guardado e responderes. Para aceitar, escreve este código lá ou no ecrã do menor. É válido durante {{minutes}} minutos, e a página pode enviar-te outro.',
  },
  review: { en: 'Review and answer', es: 'Revisar y responder', pt: 'Rever e responder' },
  whatIsStored: {
    en: 'What Canasto stores, and who sees it:',
    es: 'Qué guarda Canasto y quién lo ve:',
    pt: 'O que o Canasto guarda e quem o vê:',
  },
  codeLabel: { en: 'Code from the email', es: 'Código del correo', pt: 'Código do email' },
  consent: { en: 'I consent', es: 'Doy mi consentimiento', pt: 'Dou o meu consentimento' },
  decline: { en: 'I do not consent', es: 'No doy mi consentimiento', pt: 'Não dou o meu consentimento' },
  newCode: { en: 'Send me a new code', es: 'Enviarme otro código', pt: 'Enviar-me outro código' },
  codeSent: { en: 'A new code is on its way', es: 'Te hemos enviado otro código', pt: 'Enviámos-te outro código' },
  givenTitle: {
    en: '{{name}} can now use Canasto',
    es: '{{name}} ya puede usar Canasto',
    pt: '{{name}} já pode usar o Canasto',
  },
  givenBody: {
    en: 'You have given your consent. Keep our email: its link lets you withdraw at any time, which closes the account at once.',
    es: 'Has dado tu consentimiento. Guarda nuestro correo: con su enlace puedes retirarlo cuando quieras, y la cuenta se cierra al instante.',
    pt: 'Deste o teu consentimento. Guarda o nosso email: com o link podes retirá-lo quando quiseres, e a conta fecha de imediato.',
  },
  manage: { en: 'Review or withdraw', es: 'Revisar o retirar', pt: 'Rever ou retirar' },
  withdraw: { en: 'Withdraw consent', es: 'Retirar el consentimiento', pt: 'Retirar o consentimento' },
  closedTitle: {
    en: 'The account of {{name}} is closed',
    es: 'La cuenta de {{name}} está cerrada',
    pt: 'A conta de {{name}} está fechada',
  },
  closedBody: {
    en: 'Without your consent it cannot be used, and after {{days}} days it is deleted with its data, unless they have turned 16. If you change your mind before then, ask for a new code here.',
    es: 'Sin tu consentimiento no se puede usar, y a los {{days}} días se elimina con sus datos, salvo que haya cumplido 16 años. Si cambias de idea antes, pide aquí otro código.',
    pt: 'Sem o teu consentimento não pode ser usada, e ao fim de {{days}} dias é eliminada com os seus dados, a não ser que já tenha 16 anos. Se mudares de ideias antes, pede aqui outro código.',
  },
});

export const storedAboutChild = phrases({
  details: {
    en: 'Their name, username, email address and birth date, your email address, and a phone number and photo if they add them.',
    es: 'Su nombre, usuario, correo y fecha de nacimiento, tu correo, y un teléfono y una foto si los añade.',
    pt: 'O nome, utilizador, email e data de nascimento, o teu email, e um telefone e uma foto se os adicionar.',
  },
  classes: {
    en: 'Their classes, attendance, availability, payments and evaluations. The coaches they join see these, and their contact details.',
    es: 'Sus clases, asistencia, disponibilidad, pagos y evaluaciones. Los entrenadores a los que se una ven esto y sus datos de contacto.',
    pt: 'As aulas, presenças, disponibilidade, pagamentos e avaliações. Os treinadores a que se juntar veem isto e os seus contactos.',
  },
  messages: {
    en: 'Their messages. Only their coaches, and players whom those coaches have put in a class, can find them or write to them.',
    es: 'Sus mensajes. Solo sus entrenadores, y los jugadores a los que estos hayan puesto en una clase, pueden encontrarle o escribirle.',
    pt: 'As mensagens. Só os seus treinadores, e os jogadores que estes tenham posto numa aula, podem encontrar a conta ou escrever-lhe.',
  },
});
