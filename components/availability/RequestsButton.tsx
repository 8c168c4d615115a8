import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { usePendingRequests } from '../../hooks/useRequests';
import { useT } from '../../hooks/useT';
import { requestWords } from '../../i18n/requests';
import { IconButton } from '../ui/IconButton';

/** The coach calendar's header button to Requests, with the pending count. */
export function RequestsButton(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const count = usePendingRequests().length;
  return (
    <IconButton
      icon="file-tray-outline"
      label={t(requestWords.title)}
      count={count}
      onPress={() => navigation.navigate('Requests')}
    />
  );
}
