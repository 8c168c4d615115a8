import { phrases } from './translate';

export const linkWords = phrases({
  open: {
    en: 'Anyone who scans this, opens the link or types the code joins you.',
    es: 'Quien lo escanee, abra el enlace o escriba el código se une a ti.',
    pt: 'Quem o ler, abrir o link ou escrever o código junta-se a ti.',
  },
  club: {
    en: 'Anyone who scans this, opens the link or types the code can ask to join.',
    es: 'Quien lo escanee, abra el enlace o escriba el código puede pedir unirse.',
    pt: 'Quem o ler, abrir o link ou escrever o código pode pedir para entrar.',
  },
  personal: {
    en: 'It works once. You confirm who used it before they see anything.',
    es: 'Sirve una sola vez. Tú confirmas quién lo ha usado antes de que vea nada.',
    pt: 'Só funciona uma vez. Confirmas quem o usou antes de essa pessoa ver algo.',
  },
  qrCode: { en: 'QR code of the link', es: 'Código QR del enlace', pt: 'Código QR do link' },
  until: { en: 'Works until {{date}}', es: 'Válido hasta el {{date}}', pt: 'Válido até {{date}}' },
  copy: { en: 'Copy link', es: 'Copiar enlace', pt: 'Copiar link' },
  message: {
    en: '{{name}} invites you to Canasto: {{url}}',
    es: '{{name}} te invita a Canasto: {{url}}',
    pt: '{{name}} convida-te para o Canasto: {{url}}',
  },
  revoke: { en: 'Revoke link', es: 'Revocar enlace', pt: 'Revogar link' },
  revokeBody: {
    en: 'Its QR code and short code stop working too. Whoever has joined stays.',
    es: 'Su QR y su código también dejarán de servir. Quien ya se ha unido se queda.',
    pt: 'O QR e o código também deixam de funcionar. Quem já entrou fica.',
  },
  noLink: { en: 'There is no active link.', es: 'No hay ningún enlace activo.', pt: 'Não há nenhum link ativo.' },
  create: { en: 'Create a new link', es: 'Crear un enlace nuevo', pt: 'Criar um link novo' },
  claimTitle: { en: 'Is this {{name}}?', es: '¿Es {{name}}?', pt: 'É {{name}}?' },
  claimBody: {
    en: 'This account used the personal link. If you confirm, it sees this player’s classes and history.',
    es: 'Esta cuenta ha usado el enlace personal. Si confirmas, verá las clases y el historial de este jugador.',
    pt: 'Esta conta usou o link pessoal. Se confirmares, vê as aulas e o histórico deste jogador.',
  },
  confirm: { en: 'Confirm', es: 'Confirmar', pt: 'Confirmar' },
  decline: { en: 'Not them', es: 'No lo es', pt: 'Não é' },
  claimsWaiting: {
    en: { one: '{{name}} waits for you to confirm.', other: '{{count}} players wait for you to confirm.' },
    es: { one: '{{name}} espera tu confirmación.', other: '{{count}} jugadores esperan tu confirmación.' },
    pt: { one: '{{name}} espera a tua confirmação.', other: '{{count}} jogadores esperam a tua confirmação.' },
  },
  review: { en: 'Review', es: 'Revisar', pt: 'Rever' },
});

export const joinWords = phrases({
  title: { en: 'Join', es: 'Unirse', pt: 'Aderir' },
  scanTitle: { en: 'Have an invitation?', es: '¿Tienes una invitación?', pt: 'Tens um convite?' },
  scanBody: {
    en: 'Scan the QR code of a coach or a club.',
    es: 'Escanea el código QR de un entrenador o de un club.',
    pt: 'Lê o código QR de um treinador ou de um clube.',
  },
  scan: { en: 'Scan a QR code', es: 'Escanear un código QR', pt: 'Ler um código QR' },
  aim: { en: 'Point the camera at the code.', es: 'Apunta con la cámara al código.', pt: 'Aponta a câmara ao código.' },
  noCamera: {
    en: 'Canasto cannot use the camera. Allow it in your device’s settings, or enter the link or code below.',
    es: 'Canasto no puede usar la cámara. Permítelo en los ajustes del dispositivo o escribe abajo el enlace o el código.',
    pt: 'O Canasto não pode usar a câmara. Permite-o nas definições do dispositivo ou escreve abaixo o link ou o código.',
  },
  foreignCode: {
    en: 'That QR code is not a Canasto invitation.',
    es: 'Ese código QR no es una invitación de Canasto.',
    pt: 'Esse código QR não é um convite do Canasto.',
  },
  linkOrCode: { en: 'Link or code', es: 'Enlace o código', pt: 'Link ou código' },
  notACode: {
    en: 'Paste the whole link, or type a code such as K7MP-Q2XD.',
    es: 'Pega el enlace entero o escribe un código como K7MP-Q2XD.',
    pt: 'Cola o link inteiro ou escreve um código como K7MP-Q2XD.',
  },
  cannotJoin: {
    en: 'This link cannot be used',
    es: 'No se puede usar este enlace',
    pt: 'Não é possível usar este link',
  },
  tryAnother: { en: 'Try another', es: 'Probar con otro', pt: 'Tentar outro' },
  joinNamed: { en: 'Join {{name}}', es: 'Unirme a {{name}}', pt: 'Juntar-me a {{name}}' },
  coach: { en: 'Padel coach', es: 'Entrenador de pádel', pt: 'Treinador de padel' },
  shares: {
    en: 'Your coach sees your name, photo, email, phone, birth date and availability. You can leave at any time.',
    es: 'Tu entrenador verá tu nombre, foto, correo, teléfono, fecha de nacimiento y disponibilidad. Puedes dejarlo cuando quieras.',
    pt: 'O teu treinador vê o teu nome, foto, email, telefone, data de nascimento e disponibilidade. Podes sair quando quiseres.',
  },
  personal: {
    en: 'This is a personal link. Your classes show once your coach confirms that it is you.',
    es: 'Es un enlace personal. Verás tus clases cuando tu entrenador confirme que eres tú.',
    pt: 'É um link pessoal. Vês as tuas aulas quando o treinador confirmar que és tu.',
  },
  alreadyJoined: {
    en: 'This is already your coach.',
    es: 'Ya es tu entrenador.',
    pt: 'Já é o teu treinador.',
  },
  joined: { en: 'You have joined {{name}}', es: 'Te has unido a {{name}}', pt: 'Juntaste-te a {{name}}' },
  myCoaches: { en: 'My coaches', es: 'Mis entrenadores', pt: 'Os meus treinadores' },
  joinCoach: { en: 'Join a coach', es: 'Unirme a un entrenador', pt: 'Juntar-me a um treinador' },
  noCoachTitle: { en: 'No coach yet', es: 'Aún no tienes entrenador', pt: 'Ainda não tens treinador' },
  noCoachBody: {
    en: 'Ask your coach for their link or QR code.',
    es: 'Pide a tu entrenador su enlace o su código QR.',
    pt: 'Pede ao teu treinador o link ou o código QR.',
  },
  since: { en: 'Since {{date}}', es: 'Desde el {{date}}', pt: 'Desde {{date}}' },
  waiting: { en: 'Waiting for them to confirm', es: 'Esperando su confirmación', pt: 'À espera de confirmação' },
  leave: { en: 'Leave', es: 'Dejar', pt: 'Deixar' },
  leaveNamed: { en: 'Leave {{name}}', es: 'Dejar a {{name}}', pt: 'Deixar {{name}}' },
  leaveBody: {
    en: 'You give up your seats in future classes and stop seeing this coach’s classes and evaluations. They keep your name and history.',
    es: 'Pierdes tu plaza en las próximas clases y dejas de ver sus clases y evaluaciones. Conservará tu nombre y tu historial.',
    pt: 'Perdes o lugar nas próximas aulas e deixas de ver as aulas e avaliações deste treinador, que fica com o teu nome e histórico.',
  },
});
