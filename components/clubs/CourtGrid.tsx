import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { instantOnDays, minuteOfDay, placeOnDays } from '../../domain/calendar';
import { openCourts } from '../../domain/clubs';
import { chunked, unique } from '../../domain/lists';
import { dateOf, daySpan } from '../../domain/time';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { usePalette } from '../../hooks/usePalette';
import { useLevelOf } from '../../hooks/useRoster';
import { useT } from '../../hooks/useT';
import { useWide } from '../../hooks/useWide';
import { bookingWords } from '../../i18n/clubs';
import { size } from '../../theme/tokens';
import type { PlainDate } from '../../types/basics';
import type { Club, Court, CourtBooking } from '../../types/clubs';
import type { GridBlock } from '../calendar/gridModel';
import { HourGrid } from '../calendar/HourGrid';
import { Chip, ChipStrip } from '../ui/Chip';
import { Txt } from '../ui/Txt';

const LEAST_COLUMN_WIDTH = 88;

/** As many courts as fit side by side make a page. */
function useCourtPages(courts: Court[]): Court[][] {
  const width = useWindowDimensions().width - (useWide() ? size.sidebar : 0);
  return chunked(courts, Math.max(1, Math.floor(width / LEAST_COLUMN_WIDTH)));
}

const pageLabel = (courts: Court[]): string => unique([courts[0]?.name, courts.at(-1)?.name]).join(' – ');

/** One day of a club's courts. A colleague's class shows only their name. */
export function CourtGrid({
  club,
  date,
  bookings,
}: {
  club: Club;
  date: PlainDate;
  bookings: CourtBooking[];
}): ReactNode {
  const t = useT();
  const now = useNow();
  const palette = usePalette();
  const levelOf = useLevelOf();
  const navigation = useNavigation();
  const { zone, timeRange } = useFormat();
  const pages = useCourtPages(
    openCourts(
      club,
      bookings.map(({ courtId }) => courtId),
    ),
  );
  const [wantedPage, setPage] = useState(0);
  const page = Math.max(0, Math.min(wantedPage, pages.length - 1));
  const courts = pages[page] ?? [];
  const midnight = daySpan(date, 1, zone).start;

  function blockOf({ start, end, coachName, own }: CourtBooking, court: Court, column: number): GridBlock {
    const title = own?.title ?? (coachName || t(bookingWords.formerCoach));
    const detail = timeRange({ start, end });
    return {
      ...placeOnDays({ start: Math.max(start, midnight), end }, date, zone),
      ...{ id: `${court.id}-${start}`, column, title, detail },
      spokenLabel: [title, court.name, detail].join(', '),
      colour: own ? (levelOf(own.levelId)?.colour ?? palette.lime) : undefined,
      onPress: own ? () => navigation.navigate('ClassDetail', { sessionId: own.id }) : undefined,
    };
  }

  function book(column: number, minute: number): void {
    const start = String(instantOnDays(date, 0, minute, zone));
    navigation.navigate('NewClass', { start, clubId: club.id, courtId: courts[column]?.id });
  }

  return (
    <>
      <Txt kind="caption">{t(bookingWords.gridHint)}</Txt>
      {pages.length > 1 && (
        <ChipStrip>
          {pages.map((shown, index) => (
            <Chip
              key={index}
              single
              label={pageLabel(shown)}
              selected={index === page}
              onPress={() => setPage(index)}
            />
          ))}
        </ChipStrip>
      )}
      <HourGrid
        divided
        columns={courts.map(({ id, name }) => ({
          key: id,
          now: date === dateOf(now, zone) ? minuteOfDay(now, zone) : undefined,
          heading: (
            <Txt kind="chip" centred numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {name}
            </Txt>
          ),
        }))}
        blocks={courts.flatMap((court, column) =>
          bookings.filter(({ courtId }) => courtId === court.id).map((booking) => blockOf(booking, court, column)),
        )}
        onPressEmpty={book}
        onSwipe={(direction) => setPage(page + direction)}
      />
    </>
  );
}
