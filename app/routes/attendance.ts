import { attendanceWords } from '../../i18n/attendance';
import { AttendanceScreen } from '../coach/AttendanceScreen';
import type { Area } from './route';

export type AttendanceParams = {
  Attendance: { sessionId: string };
};

export const attendanceArea: Area<AttendanceParams> = {
  routes: {
    Attendance: {
      path: 'classes/:sessionId/attendance',
      title: attendanceWords.title,
      role: 'coach',
      screen: () => AttendanceScreen,
    },
  },
};
