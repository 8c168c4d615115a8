import type { PlainDate, WallTime, Weekday } from './basics';
import { newClassSchema, type NewClass } from './classes';
import { field, problem } from './fields';

export const REPEATS = ['none', 'weekly', 'weekdays'] as const;

/** A class as its editor holds it. Dates and times are the device's. */
export interface ClassDraft extends Omit<NewClass, 'start' | 'repeat' | 'skipClashes'> {
  date: PlainDate;
  time: WallTime;
  repeats: (typeof REPEATS)[number];
  /** Counts only when it repeats on chosen weekdays. */
  weekdays: Weekday[];
  /** Empty for a series with no end. */
  endsBefore: PlainDate;
}

/** The days and the end of a class that repeats from `date` on. */
export type RepeatDraft = Pick<ClassDraft, 'date' | 'repeats' | 'weekdays' | 'endsBefore'>;

/** What the editor's address may fill in. `start` is in milliseconds. */
export type NewClassAddress = { start?: string; clubId?: string; courtId?: string; playerId?: string };

/** A browser reports a year that is half typed as a date in antiquity. */
const isThisCentury = (date?: string): boolean => !date || date.startsWith('20');

export const calendarDate = field.date().test('century', problem('date'), isThisCentury);

export const classDraftSchema = newClassSchema.omit(['start', 'repeat', 'skipClashes']).shape({
  date: calendarDate,
  time: field.time(),
  repeats: field.choice(REPEATS),
  weekdays: field
    .list(field.weekday(), 7)
    .when('repeats', { is: 'weekdays', then: (list) => list.min(1, problem('required')) }),
  endsBefore: field.text(10).test('date', problem('date'), (date, { parent }) => {
    return (parent as ClassDraft).repeats === 'none' || !date || calendarDate.isValidSync(date);
  }),
});

export const repeatDraftSchema = classDraftSchema.pick(['repeats', 'weekdays', 'endsBefore']);
