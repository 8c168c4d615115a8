import { call } from '../services/call';
import { offerFile } from '../services/files';
import type { CallInput } from '../types/calls';
import { useAction, type Action } from './useAction';

export type ExportName = 'exportPlayers' | 'exportAttendance' | 'exportPayments' | 'exportClubHours';

/** A year of a large academy takes longer than other calls. */
const TIMEOUT_MS = 60_000;

/** Has the server write a file, and hands it to the user. */
export const useExport = <N extends ExportName>(name: N): Action<[CallInput<N>]> =>
  useAction(async (input: CallInput<N>) => offerFile(await call<ExportName>(name, input, TIMEOUT_MS)));
