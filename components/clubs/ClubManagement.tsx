import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useT } from '../../hooks/useT';
import { bookingWords, clubWords, memberWords } from '../../i18n/clubs';
import type { Club } from '../../types/clubs';
import { RowPanel, Section } from '../ui/Panel';
import { Row } from '../ui/Row';
import { RenameClubSheet } from './ClubSheets';

/** What only the owner sees of a club. */
export function ClubManagement({ club }: { club: Club }): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const [renaming, setRenaming] = useState(false);
  const clubId = club.id;
  return (
    <Section title={t(clubWords.manage)}>
      <RowPanel>
        <Row
          icon="bar-chart-outline"
          title={t(bookingWords.hoursTitle)}
          onPress={() => navigation.navigate('ClubHours', { clubId })}
        />
        <Row
          icon="people-outline"
          title={t(memberWords.players)}
          value={String(club.playerCount)}
          onPress={() => navigation.navigate('ClubPlayers', { clubId })}
        />
        <Row icon="create-outline" title={t(clubWords.rename)} onPress={() => setRenaming(true)} />
      </RowPanel>
      {renaming && <RenameClubSheet club={club} onClose={() => setRenaming(false)} />}
    </Section>
  );
}
