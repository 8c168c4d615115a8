import { call } from '../services/call';
import type { CallInput, CallResult } from '../types/calls';
import { groupMessageSchema } from '../types/messages';
import { useForm, type Form } from './useForm';

export const useGroupMessageForm = (
  sessionId: string,
  onSaved: (outcome: CallResult<'messageGroup'>) => void,
): Form<CallInput<'messageGroup'>> =>
  useForm({
    initialValues: { sessionId, text: '' },
    schema: groupMessageSchema,
    onSubmit: (input) => call('messageGroup', input),
    onSaved,
  });
