import type { ReactNode } from 'react';
import { courtIn, openCourts } from '../../domain/clubs';
import { dateOf, daySpan, overlaps } from '../../domain/time';
import type { Failure } from '../../hooks/useAction';
import { useCoachedClubs, useCourtBookings } from '../../hooks/useClubs';
import type { Binding } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { usePalette } from '../../hooks/usePalette';
import { useT } from '../../hooks/useT';
import { bookingWords as words, clubWords } from '../../i18n/clubs';
import { common } from '../../i18n/common';
import type { Span, Zone } from '../../types/basics';
import type { PlaceChoice } from '../../types/classes';
import type { Club, CourtBooking } from '../../types/clubs';
import { dotted } from '../../utils/labels';
import { PickOne, type Choice } from '../ui/Choices';
import { Note } from '../ui/Note';
import { Column } from '../ui/Stack';

interface Slot {
  span: Span;
  /** The class being edited, which is not in its own way. */
  sessionId?: string;
  /** Why the form could not be saved. After a clash, the free courts are checked again. */
  failure?: Failure;
}

/** The whole day, so that trying another hour asks nothing more. Null while the date is half typed. */
function dayAround({ start, end }: Span, zone: Zone): Span | null {
  if (!(start > 0 && end > start)) return null;
  const day = daySpan(dateOf(start, zone), 1, zone);
  return { start: day.start, end: Math.max(day.end, end) };
}

function CourtPicker({
  club,
  span,
  sessionId,
  failure,
  ...field
}: Slot & Binding<string | null> & { club: Club }): ReactNode {
  const t = useT();
  const format = useFormat();
  const palette = usePalette();
  const bookings = useCourtBookings(club.id, dayAround(span, format.zone), failure);
  const inTheWay = (courtId: string | null): CourtBooking | undefined =>
    bookings.data?.find(
      (one) => one.courtId === courtId && overlaps(one, span) && (!one.own || one.own.id !== sessionId),
    );

  // A taken court can still be chosen, because a series may skip the dates that clash.
  const options = openCourts(club, [field.value]).map(({ id, name, retired }): Choice<string | null> => {
    if (retired || !bookings.data) return { value: id, label: dotted(name, retired && t(clubWords.retired)) };
    return inTheWay(id)
      ? { value: id, label: dotted(name, t(words.taken)), dot: palette.danger }
      : { value: id, label: dotted(name, t(words.free)), dot: palette.success };
  });
  const clash = inTheWay(field.value);

  return (
    <Column gap="s">
      <PickOne {...field} label={t(clubWords.court)} options={[...options, { value: null, label: t(words.noCourt) }]} />
      {clash && (
        <Note
          tone="warning"
          text={t(words.takenBy, {
            court: courtIn(club, clash.courtId)?.name,
            time: format.timeRange(clash),
            name: clash.own?.title ?? (clash.coachName || t(words.formerCoach)),
          })}
        />
      )}
      {bookings.status === 'failed' && (
        <Note text={t(words.unknownCourts)} action={{ label: t(common.retry), run: bookings.retry }} />
      )}
    </Column>
  );
}

/** A form field for club and court, showing which courts are free. Nothing for a coach with no club. */
export function PlacePicker({ value, onChange, span, sessionId, failure }: Slot & Binding<PlaceChoice>): ReactNode {
  const t = useT();
  const clubs = useCoachedClubs().data;
  if (!clubs || (clubs.length === 0 && !value)) return null;

  const club = clubs.find(({ id }) => id === value?.clubId);
  const options = [
    ...clubs.map(({ id, name }) => ({ value: id, label: name })),
    { value: null, label: t(words.noClub) },
  ];
  return (
    <Column gap="m">
      <PickOne
        label={t(clubWords.club)}
        hint={value && !club ? t(words.formerClub) : undefined}
        options={options}
        value={value?.clubId ?? null}
        onChange={(clubId) => clubId !== value?.clubId && onChange(clubId ? { clubId, courtId: null } : null)}
      />
      {value && club && club.courts.length > 0 && (
        <CourtPicker
          {...{ club, span, sessionId, failure }}
          value={value.courtId}
          onChange={(courtId) => onChange({ clubId: club.id, courtId })}
        />
      )}
    </Column>
  );
}
