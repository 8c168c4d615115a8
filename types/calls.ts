import { accountsCalls } from './accounts';
import { availabilityCalls } from './availability';
import { billingCalls } from './billing';
import { classesCalls } from './classes';
import { clubsCalls } from './clubs';
import { evaluationsCalls } from './evaluations';
import { libraryCalls } from './library';
import { messagesCalls } from './messages';
import { noticesCalls } from './notices';
import { reportsCalls } from './reports';
import { rosterCalls } from './roster';
import { seatsCalls } from './seats';
import { transferCalls } from './transfer';
import type { InputOf, ResultOf } from './contract';

/** The contract table: it types both ends of every callable. */
export const contracts = {
  ...accountsCalls,
  ...rosterCalls,
  ...classesCalls,
  ...noticesCalls,
  ...messagesCalls,
  ...evaluationsCalls,
  ...availabilityCalls,
  ...seatsCalls,
  ...libraryCalls,
  ...clubsCalls,
  ...billingCalls,
  ...transferCalls,
  ...reportsCalls,
};

export type CallName = keyof typeof contracts;
export type CallInput<N extends CallName> = InputOf<(typeof contracts)[N]>;
export type CallResult<N extends CallName> = ResultOf<(typeof contracts)[N]>;
