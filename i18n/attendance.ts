import { phrases } from './translate';

export const attendanceWords = phrases({
  title: { en: 'Attendance', es: 'Asistencia', pt: 'Presenças' },
  take: { en: 'Take attendance', es: 'Pasar lista', pt: 'Marcar presenças' },
  present: { en: 'Present', es: 'Presente', pt: 'Presente' },
  late: { en: 'Late', es: 'Tarde', pt: 'Atraso' },
  absent: { en: 'Absent', es: 'Ausente', pt: 'Faltou' },
  excused: { en: 'Excused', es: 'Avisó', pt: 'Avisou' },
  markRest: {
    en: 'Mark the rest present',
    es: 'Marcar presentes a los demás',
    pt: 'Marcar os restantes como presentes',
  },
  waiting: { en: 'Waiting', es: 'Pendiente', pt: 'Pendente' },
  cameTo: {
    en: { one: 'came to {{attended}} of 1', other: 'came to {{attended}} of the last {{count}}' },
    es: { one: 'vino a {{attended}} de 1', other: 'vino a {{attended}} de las últimas {{count}}' },
    pt: { one: 'veio a {{attended}} de 1', other: 'veio a {{attended}} das últimas {{count}}' },
  },
  nobodyTitle: { en: 'Nobody is in this class', es: 'No hay nadie en esta clase', pt: 'Não há ninguém nesta aula' },
  nobodyBody: {
    en: 'Add players to it, then take attendance.',
    es: 'Añade jugadores y después pasa lista.',
    pt: 'Adiciona jogadores e depois marca as presenças.',
  },
  canceledTitle: { en: 'This class is canceled', es: 'Esta clase está cancelada', pt: 'Esta aula está cancelada' },
  canceledBody: {
    en: 'Restore it to take attendance.',
    es: 'Restáurala para pasar lista.',
    pt: 'Repõe-na para marcar as presenças.',
  },
  openClass: { en: 'Open the class', es: 'Abrir la clase', pt: 'Abrir a aula' },
  history: { en: 'Class history', es: 'Historial de clases', pt: 'Histórico de aulas' },
  noHistory: {
    en: 'Classes appear here once you take attendance.',
    es: 'Las clases aparecen aquí cuando pasas lista.',
    pt: 'As aulas aparecem aqui quando marcas as presenças.',
  },
  refused: {
    en: 'Not saved, because the player has left the class or it was canceled: {{marks}}',
    es: 'No se ha guardado porque el jugador ya no está en la clase o se ha cancelado: {{marks}}',
    pt: 'Não foi guardado porque o jogador saiu da aula ou ela foi cancelada: {{marks}}',
  },
});
