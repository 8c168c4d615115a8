import { clubWords } from '../i18n/clubs';
import { call } from '../services/call';
import { clubNameSchema, courtNameSchema, newClubSchema, type Club, type Court } from '../types/clubs';
import { useForm, type Form } from './useForm';
import { useT } from './useT';

const USUAL_COURT_COUNT = 4;

export const useNewClubForm = (onSaved: (clubId: string) => void): Form<{ name: string; courtCount: number }> =>
  useForm({
    initialValues: { name: '', courtCount: USUAL_COURT_COUNT },
    schema: newClubSchema,
    onSubmit: (values) => call('createClub', values),
    onSaved: ({ clubId }) => onSaved(clubId),
  });

export const useClubNameForm = (club: Club, onSaved: () => void): Form<{ name: string }> =>
  useForm({
    initialValues: { name: club.name },
    schema: clubNameSchema,
    onSubmit: ({ name }) => call('renameClub', { clubId: club.id, name }),
    onSaved,
  });

/** Renames a court, or adds one. */
export function useCourtForm(club: Club, court: Court | undefined, onSaved: () => void): Form<{ name: string }> {
  const t = useT();
  return useForm({
    initialValues: { name: court?.name ?? t(clubWords.courtNumber, { number: club.courts.length + 1 }) },
    schema: courtNameSchema,
    onSubmit: ({ name }) => call('saveCourt', { clubId: club.id, courtId: court?.id ?? null, name }),
    onSaved,
  });
}
