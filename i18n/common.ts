import { phrases } from './translate';

export const common = phrases({
  all: { en: 'All', es: 'Todos', pt: 'Todos' },
  back: { en: 'Back', es: 'Atrás', pt: 'Voltar' },
  cancel: { en: 'Cancel', es: 'Cancelar', pt: 'Cancelar' },
  clear: { en: 'Clear', es: 'Borrar', pt: 'Limpar' },
  close: { en: 'Close', es: 'Cerrar', pt: 'Fechar' },
  continue: { en: 'Continue', es: 'Continuar', pt: 'Continuar' },
  copied: { en: 'Copied', es: 'Copiado', pt: 'Copiado' },
  copy: { en: 'Copy', es: 'Copiar', pt: 'Copiar' },
  share: { en: 'Share', es: 'Compartir', pt: 'Partilhar' },
  name: { en: 'Name', es: 'Nombre', pt: 'Nome' },
  date: { en: 'Date', es: 'Fecha', pt: 'Data' },
  reason: { en: 'Reason', es: 'Motivo', pt: 'Motivo' },
  delete: { en: 'Delete', es: 'Eliminar', pt: 'Eliminar' },
  done: { en: 'Done', es: 'Hecho', pt: 'Concluir' },
  none: { en: 'None', es: 'Ninguno', pt: 'Nenhum' },
  remove: { en: 'Remove', es: 'Quitar', pt: 'Remover' },
  retry: { en: 'Retry', es: 'Reintentar', pt: 'Tentar de novo' },
  save: { en: 'Save', es: 'Guardar', pt: 'Guardar' },
  saved: { en: 'Saved', es: 'Guardado', pt: 'Guardado' },
  send: { en: 'Send', es: 'Enviar', pt: 'Enviar' },
  showMore: { en: 'Show more', es: 'Ver más', pt: 'Ver mais' },
  undo: { en: 'Undo', es: 'Deshacer', pt: 'Anular' },
  loading: { en: 'Loading', es: 'Cargando', pt: 'A carregar' },
  today: { en: 'Today', es: 'Hoy', pt: 'Hoje' },
  tomorrow: { en: 'Tomorrow', es: 'Mañana', pt: 'Amanhã' },
  yesterday: { en: 'Yesterday', es: 'Ayer', pt: 'Ontem' },
  canceled: { en: 'Canceled', es: 'Cancelada', pt: 'Cancelada' },
  choose: { en: 'Choose', es: 'Elegir', pt: 'Escolher' },
  increase: { en: 'Increase {{label}}', es: 'Aumentar {{label}}', pt: 'Aumentar {{label}}' },
  decrease: { en: 'Decrease {{label}}', es: 'Reducir {{label}}', pt: 'Reduzir {{label}}' },
  reorder: { en: 'Reorder {{name}}', es: 'Reordenar {{name}}', pt: 'Reordenar {{name}}' },
  moveUp: { en: 'Move up', es: 'Subir', pt: 'Subir' },
  moveDown: { en: 'Move down', es: 'Bajar', pt: 'Descer' },
  discardTitle: { en: 'Discard changes?', es: '¿Descartar los cambios?', pt: 'Descartar as alterações?' },
  discardBody: {
    en: 'What you changed here is not saved yet.',
    es: 'Lo que has cambiado aún no está guardado.',
    pt: 'O que alteraste ainda não está guardado.',
  },
  discard: { en: 'Discard', es: 'Descartar', pt: 'Descartar' },
  keepEditing: { en: 'Keep editing', es: 'Seguir editando', pt: 'Continuar a editar' },
  changedElsewhere: {
    en: 'This was changed on another device. Saving keeps what you typed here.',
    es: 'Esto ha cambiado en otro dispositivo. Al guardar se conserva lo que has escrito aquí.',
    pt: 'Isto foi alterado noutro dispositivo. Ao guardar fica o que escreveste aqui.',
  },
  checkFields: { en: 'Check the marked fields.', es: 'Revisa los campos marcados.', pt: 'Revê os campos assinalados.' },
  noConnection: { en: 'No connection', es: 'Sin conexión', pt: 'Sem ligação' },
  offlineBanner: {
    en: {
      zero: 'No connection. Showing what is on this device.',
      one: 'No connection. 1 mark will sync later.',
      other: 'No connection. {{count}} marks will sync later.',
    },
    es: {
      zero: 'Sin conexión. Ves lo guardado en este dispositivo.',
      one: 'Sin conexión. 1 marca se enviará después.',
      other: 'Sin conexión. {{count}} marcas se enviarán después.',
    },
    pt: {
      zero: 'Sem ligação. Vês o que está neste dispositivo.',
      one: 'Sem ligação. 1 marcação será enviada depois.',
      other: 'Sem ligação. {{count}} marcações serão enviadas depois.',
    },
  },
  notOnDevice: {
    en: 'This is not on your device yet. It will load when you are back online.',
    es: 'Esto aún no está en tu dispositivo. Se cargará cuando vuelva la conexión.',
    pt: 'Isto ainda não está no teu dispositivo. Vai carregar quando a ligação voltar.',
  },
  loadFailed: { en: 'This could not be loaded', es: 'No se ha podido cargar', pt: 'Não foi possível carregar' },
  loadFailedBody: {
    en: 'Nothing is lost. Try again in a moment.',
    es: 'No se ha perdido nada. Inténtalo de nuevo en un momento.',
    pt: 'Nada se perdeu. Tenta de novo daqui a pouco.',
  },
  missingTitle: { en: 'Nothing here', es: 'Aquí no hay nada', pt: 'Não há nada aqui' },
  missingBody: {
    en: 'It may have been deleted, or the address is wrong.',
    es: 'Puede que se haya eliminado o que la dirección no sea correcta.',
    pt: 'Pode ter sido eliminado, ou o endereço está errado.',
  },
  goHome: { en: 'Go to the start', es: 'Ir al inicio', pt: 'Ir para o início' },
  notConfigured: {
    en: 'Canasto is not set up',
    es: 'Canasto no está configurado',
    pt: 'O Canasto não está configurado',
  },
  notConfiguredBody: {
    en: 'This build lacks these settings: {{names}}',
    es: 'A esta versión le faltan estos ajustes: {{names}}',
    pt: 'Faltam estas definições a esta versão: {{names}}',
  },
});

export const sideNames = phrases({
  left: { en: 'Left side', es: 'Revés', pt: 'Esquerda' },
  right: { en: 'Right side', es: 'Drive', pt: 'Direita' },
  both: { en: 'Both sides', es: 'Ambos lados', pt: 'Ambos os lados' },
});

export const tabNames = phrases({
  Home: { en: 'Home', es: 'Inicio', pt: 'Início' },
  Calendar: { en: 'Calendar', es: 'Calendario', pt: 'Calendário' },
  Players: { en: 'Players', es: 'Jugadores', pt: 'Jogadores' },
  Library: { en: 'Library', es: 'Biblioteca', pt: 'Biblioteca' },
  Availability: { en: 'Availability', es: 'Horarios', pt: 'Horários' },
  Messages: { en: 'Messages', es: 'Mensajes', pt: 'Mensagens' },
  More: { en: 'More', es: 'Más', pt: 'Mais' },
});

export const menuGroups = phrases({
  coaching: { en: 'Coaching', es: 'Enseñanza', pt: 'Treino' },
  schedule: { en: 'Schedule', es: 'Agenda', pt: 'Agenda' },
  academy: { en: 'Academy', es: 'Academia', pt: 'Academia' },
  account: { en: 'Account', es: 'Cuenta', pt: 'Conta' },
  data: { en: 'Your data', es: 'Tus datos', pt: 'Os teus dados' },
});
