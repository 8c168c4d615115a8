import { object } from 'yup';
import { askFirst, toast } from '../context/feedback';
import { classPath } from '../domain/appPaths';
import type { Wish } from '../domain/classRequests';
import { requestWords as words } from '../i18n/requests';
import { call } from '../services/call';
import { openPath } from '../services/heldLink';
import { AVAILABILITY_LIMITS, type ClassRequest } from '../types/availability';
import { field } from '../types/fields';
import { useCall } from './useCall';
import { useForm, type Form } from './useForm';
import { useT } from './useT';

/** What a player has picked to ask for. */
export type Picked = Pick<Wish, 'sessionId' | 'title' | 'start' | 'durationMin'>;

export const useRequestForm = (
  playerId: string,
  { sessionId, start, durationMin }: Picked,
  onSaved: () => void,
): Form<{ note: string }> =>
  useForm({
    initialValues: { note: '' },
    schema: object({ note: field.text(AVAILABILITY_LIMITS.note) }),
    onSubmit: ({ note }) =>
      sessionId
        ? call('requestSpot', { playerId, note, sessionId })
        : call('requestClass', { playerId, note, start, durationMin }),
    onSaved,
  });

/** Says that a request has become a class, and offers to open it. */
export function useAnnounceBooking(): (result: { sessionId: string }) => void {
  const t = useT();
  return ({ sessionId }) =>
    toast(t(words.booked), { action: { label: t(words.openClass), run: () => openPath(classPath(sessionId)) } });
}

const CLOSINGS = {
  declineRequest: { label: words.decline, question: words.declineTitle, told: 'playerName' },
  declineSuggestion: { label: words.decline, question: words.declineTimeTitle, told: 'coachName' },
  withdrawRequest: { label: words.withdraw, question: words.withdrawTitle, told: 'coachName' },
} as const;

/** The props of a button that closes a request for good, after asking. */
export function useClosingButton(
  name: keyof typeof CLOSINGS,
  request: ClassRequest,
): { label: string; busy: boolean; onPress(): Promise<boolean> } {
  const t = useT();
  const { busy, run } = useCall(name);
  const { label, question, told } = CLOSINGS[name];
  const onPress = async (): Promise<boolean> =>
    (await askFirst({ title: t(question), body: t(words.willBeTold, { name: request[told] }), action: t(label) })) &&
    run({ requestId: request.id });
  return { label: t(label), busy, onPress };
}
