import { useMe } from '../context/account';
import { dropOutsOf, invitationsOf, seatRecordsIn, waitingPlacesOf } from '../domain/queries/seats';
import { USUAL_INVITE_RULES } from '../domain/seats/rules';
import { dateOf, instantAt } from '../domain/time';
import { write } from '../services/store';
import type { Instant } from '../types/basics';
import type { Session } from '../types/classes';
import type { RecordQuery, Records } from '../types/records';
import {
  inviteRulesSchema,
  type DropOut,
  type InviteRules,
  type SeatCollection,
  type SeatInvitation,
  type SeatRecord,
} from '../types/seats';
import { useForm, type Form } from './useForm';
import { useFormat } from './useFormat';
import { mapLive, useLiveList, useLiveRecord, type Live } from './useLive';
import { useNow } from './useNow';

export const useInviteRules = (): Live<InviteRules> =>
  mapLive(useLiveRecord('inviteRules', useMe().id, { persist: true }), (stored) => stored ?? USUAL_INVITE_RULES);

export function useInviteRulesForm(rules: InviteRules, onSaved: () => void): Form<InviteRules> {
  const { id } = useMe();
  return useForm({
    initialValues: rules,
    schema: inviteRulesSchema,
    onSubmit: (values) => write((batch) => batch.set('inviteRules', { ...values, id })),
    onSaved,
  });
}

/** A class's drop-outs, invitations or waiting list, for its coach; oldest first. */
export function useSeatRecords<C extends SeatCollection>(collection: C, { id, coachId }: Session): Records[C][] {
  const { data = [] } = useLiveList(seatRecordsIn(collection, coachId, [id]));
  return [...data].sort((a, b) => a.createdAt - b.createdAt);
}

/** The player's own, for classes that have not started; earliest first. */
function useMine<C extends SeatCollection>(
  query: (playerIds: string[], from: Instant) => RecordQuery<C>,
): Live<Records[C][]> {
  const now = useNow();
  const { zone } = useFormat();
  const sinceMidnight = useLiveList(query(useMe().playerIds, instantAt(dateOf(now, zone), '00:00', zone)));
  return mapLive(sinceMidnight, (records) => records.filter(({ start }) => start > now));
}

export const useMyInvitations = (): Live<SeatInvitation[]> => useMine(invitationsOf);
export const useMyDropOuts = (): Live<DropOut[]> => useMine(dropOutsOf);
export const useMyWaitingPlaces = (): Live<SeatRecord[]> => useMine(waitingPlacesOf);
