import { PermissionRow } from '../../components/notices/PermissionRow';
import { RemindersRow } from '../../components/notices/RemindersRow';
import { noticeWords } from '../../i18n/notices';
import { NoticesScreen } from '../common/NoticesScreen';
import type { Area } from './route';

export type NoticesParams = { Notices: undefined };

export const noticesArea: Area<NoticesParams> = {
  routes: { Notices: { path: 'notices', title: noticeWords.title, screen: () => NoticesScreen } },
  menu: [
    { group: 'schedule', role: 'coach', row: () => RemindersRow },
    { group: 'account', row: () => PermissionRow },
  ],
};
