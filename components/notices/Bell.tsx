import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useUnreadNotices } from '../../hooks/useNotices';
import { useT } from '../../hooks/useT';
import { noticeWords } from '../../i18n/notices';
import { NOTICE_LIMITS } from '../../types/notices';
import { IconButton } from '../ui/IconButton';

/** The header's bell, with its live count. */
export function Bell(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const unread = useUnreadNotices();
  return (
    <IconButton
      icon="notifications-outline"
      tone="accent"
      label={t(noticeWords.title)}
      count={unread.length}
      mostCounted={NOTICE_LIMITS.counted}
      onPress={() => navigation.navigate('Notices')}
    />
  );
}
