import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useCalendarFeed } from '../../hooks/useCalendarFeed';
import { useT } from '../../hooks/useT';
import { exportWords, feedWords, reportWords } from '../../i18n/reports';
import { Row } from '../ui/Row';

export function GlanceMenuRow(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  return (
    <Row icon="stats-chart-outline" title={t(reportWords.title)} onPress={() => navigation.navigate('MonthGlance')} />
  );
}

export function ExportMenuRow(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  return <Row icon="download-outline" title={t(exportWords.title)} onPress={() => navigation.navigate('Export')} />;
}

export function FeedMenuRow(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const { data: feed, status } = useCalendarFeed();
  return (
    <Row
      icon="sync-outline"
      title={t(feedWords.title)}
      value={status === 'ready' ? t(feed ? feedWords.on : feedWords.off) : undefined}
      onPress={() => navigation.navigate('CalendarFeed')}
    />
  );
}
