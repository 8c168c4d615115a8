import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useMe } from '../../context/account';
import { requestsFor } from '../../domain/clubs';
import { useCoachedClubs, useMemberships } from '../../hooks/useClubs';
import { useT } from '../../hooks/useT';
import { bookingWords, clubWords } from '../../i18n/clubs';
import { Count } from '../ui/Badge';
import { Row } from '../ui/Row';

export function ClubsMenuRow(): ReactNode {
  const t = useT();
  const me = useMe();
  const navigation = useNavigation();
  const { data: coached = [] } = useCoachedClubs();
  const joined = useMemberships().data?.filter(({ status }) => status === 'member') ?? [];
  return (
    <Row
      icon="business-outline"
      title={t(clubWords.title)}
      value={joined.length > 1 ? String(joined.length) : joined[0]?.clubName}
      trailing={<Count value={requestsFor(me.id, coached)} />}
      onPress={() => navigation.navigate('Clubs')}
    />
  );
}

/** A short way to the grid of each club whose courts the coach shares. */
export function CourtGridMenuRows(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const shared = useCoachedClubs().data?.filter(({ coaches, courts }) => coaches.length > 1 && courts.length > 0);
  return shared?.map(({ id, name }) => (
    <Row
      key={id}
      icon="grid-outline"
      title={t(bookingWords.grid)}
      value={shared.length > 1 ? name : undefined}
      onPress={() => navigation.navigate('CourtGrid', { clubId: id })}
    />
  ));
}
