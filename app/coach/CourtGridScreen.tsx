import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CourtGrid } from '../../components/clubs/CourtGrid';
import { DayPicker } from '../../components/clubs/DayPicker';
import { Blank, Spinner } from '../../components/ui/Blank';
import { IconButton } from '../../components/ui/IconButton';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { Column } from '../../components/ui/Stack';
import { openCourts } from '../../domain/clubs';
import { dateOf, daySpan } from '../../domain/time';
import { useClub, useCourtBookings } from '../../hooks/useClubs';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useParams } from '../../hooks/useParams';
import { useT } from '../../hooks/useT';
import { bookingWords as words, clubWords } from '../../i18n/clubs';
import type { Club } from '../../types/clubs';
import { dotted } from '../../utils/labels';

function CourtDay({ club }: { club: Club }): ReactNode {
  const t = useT();
  const now = useNow();
  const format = useFormat();
  const navigation = useNavigation();
  const today = dateOf(now, format.zone);
  const [typed, setTyped] = useState(today);
  // A browser's date field passes through the years 0002 and 0020 while 2027 is typed.
  const date = typed.startsWith('20') ? typed : today;
  const day = daySpan(date, 1, format.zone);
  const bookings = useCourtBookings(club.id, day);
  const isLoading = bookings.status === 'loading';

  return (
    <Screen
      title={t(words.grid)}
      subtitle={dotted(format.nearDay(day.start, now), club.name)}
      width="full"
      fixed
      actions={
        <IconButton
          kind="lime"
          icon="add"
          label={t(words.book)}
          onPress={() => navigation.navigate('NewClass', { clubId: club.id })}
        />
      }
    >
      <DayPicker shown={date} value={typed} onChange={setTyped} />
      {openCourts(club).length > 0 ? (
        <Column gap="s" grow>
          {/* The grid stays up while another day loads, so that it keeps its place. */}
          <Loaded live={isLoading ? { ...bookings, data: [] } : bookings}>
            {(taken) => <CourtGrid club={club} date={date} bookings={taken} />}
          </Loaded>
          {isLoading && (
            <View style={StyleSheet.absoluteFill}>
              <Spinner />
            </View>
          )}
        </Column>
      ) : (
        <Blank icon="tennisball-outline" title={t(clubWords.noCourts)} body={t(words.noCourtsBody)} />
      )}
    </Screen>
  );
}

export function CourtGridScreen(): ReactNode {
  const t = useT();
  const { clubId } = useParams<'CourtGrid'>();
  return (
    <Loaded live={useClub(clubId)} screenTitle={t(words.grid)}>
      {(club) => <CourtDay club={club} />}
    </Loaded>
  );
}
