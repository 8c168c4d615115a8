import { common } from '../../i18n/common';
import { ClassScreen } from '../common/ClassScreen';
import { ClassEditorScreen } from '../coach/ClassEditorScreen';
import type { Area } from './route';

export type CalendarParams = {
  ClassDetail: { sessionId: string };
  NewClass: { start?: string; clubId?: string; courtId?: string; playerId?: string } | undefined;
};

export const calendarArea: Area<CalendarParams> = {
  routes: {
    ClassDetail: { path: 'classes/:sessionId', title: common.loading, screen: () => ClassScreen },
    NewClass: { path: 'classes/new', title: common.loading, role: 'coach', screen: () => ClassEditorScreen },
  },
};
