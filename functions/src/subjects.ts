import { accounts } from './accounts';
import { availability } from './availability';
import { billing } from './billing';
import { classes } from './classes';
import { clubs } from './clubs';
import { core } from './core';
import { evaluations } from './evaluations';
import { library } from './library';
import { messages } from './messages';
import { notices } from './notices';
import { reports } from './reports';
import { roster } from './roster';
import { seats } from './seats';
import { transfer } from './transfer';

/** In the order in which they prepare an account's deletion: each before the ones that it builds on. */
export const subjects = [
  reports,
  transfer,
  billing,
  clubs,
  library,
  seats,
  availability,
  evaluations,
  messages,
  classes,
  notices,
  roster,
  accounts,
  core,
];
