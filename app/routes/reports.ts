import { ExportMenuRow, FeedMenuRow, GlanceMenuRow } from '../../components/reports/ReportsMenuRows';
import { exportWords, feedWords, reportWords } from '../../i18n/reports';
import { ExportScreen } from '../coach/ExportScreen';
import { MonthGlanceScreen } from '../coach/MonthGlanceScreen';
import { CalendarFeedScreen } from '../common/CalendarFeedScreen';
import type { Area } from './route';

export type ReportsParams = {
  MonthGlance: undefined;
  Export: undefined;
  CalendarFeed: undefined;
};

export const reportsArea: Area<ReportsParams> = {
  routes: {
    MonthGlance: { path: 'month', title: reportWords.title, role: 'coach', screen: () => MonthGlanceScreen },
    Export: { path: 'export', title: exportWords.title, role: 'coach', screen: () => ExportScreen },
    CalendarFeed: { path: 'calendar-feed', title: feedWords.title, screen: () => CalendarFeedScreen },
  },
  menu: [
    { group: 'academy', role: 'coach', row: () => GlanceMenuRow },
    { group: 'schedule', row: () => FeedMenuRow },
    { group: 'data', role: 'coach', row: () => ExportMenuRow },
  ],
};
