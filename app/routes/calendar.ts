import { calendarWords } from '../../i18n/calendar';
import { classWords } from '../../i18n/classDetail';
import { editorWords } from '../../i18n/classEditor';
import type { NewClassAddress } from '../../types/classDraft';
import { EditClassScreen, NewClassScreen } from '../coach/ClassEditorScreen';
import { ClassScreen } from '../common/ClassScreen';
import type { Area } from './route';

export type CalendarParams = {
  ClassDetail: { sessionId: string };
  NewClass: NewClassAddress | undefined;
  EditClass: { sessionId: string };
};

export const calendarArea: Area<CalendarParams> = {
  routes: {
    ClassDetail: { path: 'classes/:sessionId', title: classWords.title, screen: () => ClassScreen },
    NewClass: { path: 'classes/new', title: calendarWords.newClass, role: 'coach', screen: () => NewClassScreen },
    EditClass: {
      path: 'classes/:sessionId/edit',
      title: editorWords.edit,
      role: 'coach',
      screen: () => EditClassScreen,
    },
  },
};
