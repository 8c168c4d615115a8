import { phrases } from './translate';

export const ownProfileWords = phrases({
  title: { en: 'Profile', es: 'Perfil', pt: 'Perfil' },
  phone: { en: 'Phone', es: 'Teléfono', pt: 'Telefone' },
  phoneHint: {
    en: 'Optional. Start with the country code.',
    es: 'Opcional. Empieza por el prefijo del país.',
    pt: 'Opcional. Começa pelo indicativo do país.',
  },
  confirmPhone: { en: 'Confirm', es: 'Confirmar', pt: 'Confirmar' },
  confirmPhoneTitle: { en: 'Confirm your number', es: 'Confirma tu número', pt: 'Confirma o teu número' },
  phoneConfirmed: { en: 'Confirmed', es: 'Confirmado', pt: 'Confirmado' },
  side: { en: 'Side you play on', es: 'Lado en el que juegas', pt: 'Lado em que jogas' },
  noSide: { en: 'Not set', es: 'Sin definir', pt: 'Por definir' },
  addPhoto: { en: 'Add photo', es: 'Añadir foto', pt: 'Adicionar foto' },
  changePhoto: { en: 'Change photo', es: 'Cambiar foto', pt: 'Mudar foto' },
  removePhoto: { en: 'Remove photo', es: 'Quitar foto', pt: 'Remover foto' },
  unreadablePhoto: {
    en: 'That file could not be read as a photo. Try a JPEG or a PNG.',
    es: 'No se ha podido leer ese archivo como foto. Prueba con un JPEG o un PNG.',
    pt: 'Não foi possível ler esse ficheiro como foto. Tenta um JPEG ou um PNG.',
  },
});

export const newEmailWords = phrases({
  title: { en: 'Change email', es: 'Cambiar correo', pt: 'Alterar email' },
  address: { en: 'New email', es: 'Nuevo correo', pt: 'Novo email' },
  hint: {
    en: 'We send it a code. Nothing changes until you enter that.',
    es: 'Te enviaremos un código. Nada cambia hasta que lo escribas.',
    pt: 'Vamos enviar-te um código. Nada muda até o escreveres.',
  },
  send: { en: 'Send code', es: 'Enviar código', pt: 'Enviar código' },
  changed: { en: 'Your email is changed.', es: 'Tu correo ha cambiado.', pt: 'O teu email foi alterado.' },
});

export const ownSettingsWords = phrases({
  title: { en: 'Settings', es: 'Ajustes', pt: 'Definições' },
  summary: {
    en: 'Language, theme, time zone, notifications',
    es: 'Idioma, tema, zona horaria y avisos',
    pt: 'Idioma, tema, fuso horário e avisos',
  },
  theme: { en: 'Theme', es: 'Tema', pt: 'Tema' },
  themeHint: {
    en: 'For this device. Daylight is easier to read on a sunny court.',
    es: 'Para este dispositivo. El claro se lee mejor en una pista con sol.',
    pt: 'Para este dispositivo. O claro lê-se melhor num campo com sol.',
  },
  dark: { en: 'Dark', es: 'Oscuro', pt: 'Escuro' },
  daylight: { en: 'Daylight', es: 'Claro', pt: 'Claro' },
  system: { en: 'Automatic', es: 'Automático', pt: 'Automático' },
  zone: { en: 'Time zone', es: 'Zona horaria', pt: 'Fuso horário' },
  zoneHint: {
    en: 'New schedules and your emails use it. Screens always show this device’s time.',
    es: 'Se usa en los horarios nuevos y en tus correos. Las pantallas siempre muestran la hora de este dispositivo.',
    pt: 'É usado nos horários novos e nos teus emails. Os ecrãs mostram sempre a hora deste dispositivo.',
  },
  searchZones: { en: 'Search by city', es: 'Buscar por ciudad', pt: 'Procurar por cidade' },
  noZones: {
    en: 'No time zone matches. Try the English name of your capital or a large city nearby.',
    es: 'Ninguna zona coincide. Prueba con el nombre en inglés de tu capital o de una gran ciudad cercana.',
    pt: 'Nenhum fuso corresponde. Tenta o nome em inglês da tua capital ou de uma grande cidade próxima.',
  },
  thisDevice: { en: 'This device', es: 'Este dispositivo', pt: 'Este dispositivo' },
  notifications: { en: 'Notifications', es: 'Avisos', pt: 'Avisos' },
  notifyEmail: { en: 'Email notifications', es: 'Avisos por correo', pt: 'Avisos por email' },
  notifyPush: { en: 'Push notifications', es: 'Notificaciones push', pt: 'Notificações push' },
  notificationsHint: {
    en: 'Everything still shows under the bell. Codes and account emails are always sent.',
    es: 'Todo sigue apareciendo en la campana. Los códigos y los correos de la cuenta se envían siempre.',
    pt: 'Tudo continua a aparecer no sino. Os códigos e os emails da conta são sempre enviados.',
  },
});

export const passwordWords = phrases({
  title: { en: 'Change password', es: 'Cambiar la contraseña', pt: 'Alterar a palavra-passe' },
  current: { en: 'Current password', es: 'Contraseña actual', pt: 'Palavra-passe atual' },
  new: { en: 'New password', es: 'Contraseña nueva', pt: 'Nova palavra-passe' },
  otherDevices: {
    en: 'Your other devices will be signed out within an hour.',
    es: 'Tus otros dispositivos cerrarán la sesión en menos de una hora.',
    pt: 'Os teus outros dispositivos terminam a sessão dentro de uma hora.',
  },
  changed: {
    en: 'Your password is changed.',
    es: 'Has cambiado tu contraseña.',
    pt: 'A tua palavra-passe foi alterada.',
  },
});

export const leavingWords = phrases({
  signOut: { en: 'Sign out', es: 'Cerrar sesión', pt: 'Terminar sessão' },
  signOutAnyway: { en: 'Sign out anyway', es: 'Cerrar sesión igualmente', pt: 'Terminar sessão mesmo assim' },
  unsentTitle: {
    en: { one: '1 attendance mark is not sent yet', other: '{{count}} attendance marks are not sent yet' },
    es: { one: 'Hay 1 marca de asistencia sin enviar', other: 'Hay {{count}} marcas de asistencia sin enviar' },
    pt: { one: 'Há 1 marcação de presença por enviar', other: 'Há {{count}} marcações de presença por enviar' },
  },
  unsentBody: {
    en: 'Signing out loses what is only on this device. Stay signed in until you have a connection.',
    es: 'Al cerrar sesión se pierde lo que solo está en este dispositivo. Espera a tener conexión.',
    pt: 'Ao terminares a sessão perdes o que só está neste dispositivo. Espera até teres ligação.',
  },
  download: { en: 'Download my data', es: 'Descargar mis datos', pt: 'Descarregar os meus dados' },
  downloadNow: { en: 'Download', es: 'Descargar', pt: 'Descarregar' },
  downloadBody: {
    en: 'You get one zip file with your account and its records, as JSON.',
    es: 'Recibirás un archivo zip con tu cuenta y sus registros, en JSON.',
    pt: 'Recebes um ficheiro zip com a tua conta e os seus registos, em JSON.',
  },
  delete: { en: 'Delete account', es: 'Eliminar la cuenta', pt: 'Eliminar a conta' },
  deleteNow: {
    en: 'Delete my account for good',
    es: 'Eliminar mi cuenta para siempre',
    pt: 'Eliminar a minha conta para sempre',
  },
  coachDeleteBody: {
    en: 'Your future classes are canceled and their players are told. Your players’ records, classes, evaluations and exercises are deleted. This cannot be undone.',
    es: 'Tus próximas clases se cancelan y se avisa a sus jugadores. Se eliminan las fichas de tus jugadores, tus clases, evaluaciones y ejercicios. No se puede deshacer.',
    pt: 'As tuas próximas aulas são canceladas e os jogadores avisados. As fichas dos teus jogadores, aulas, avaliações e exercícios são eliminados. Não pode ser anulado.',
  },
  playerDeleteBody: {
    en: 'Your seats in future classes are freed and your data is deleted. Your coaches keep past attendance, evaluations and payments, without your name. This cannot be undone.',
    es: 'Tus plazas en próximas clases quedan libres y tus datos se eliminan. Tus entrenadores conservan la asistencia, las evaluaciones y los pagos anteriores, sin tu nombre. No se puede deshacer.',
    pt: 'Os teus lugares nas próximas aulas ficam livres e os teus dados são eliminados. Os teus treinadores ficam com as presenças, avaliações e pagamentos anteriores, sem o teu nome. Não pode ser anulado.',
  },
  deleted: { en: 'Your account is deleted.', es: 'Tu cuenta se ha eliminado.', pt: 'A tua conta foi eliminada.' },
});
