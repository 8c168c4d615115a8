import { array, boolean, number, string, type ISchema } from 'yup';

/** Validation messages are data, so that the app words them in the reader's language. */
export type FieldProblem = {
  problem:
    'required' | 'tooLong' | 'tooShort' | 'tooSmall' | 'tooBig' | 'tooMany' | 'email' | 'phone' | 'date' | 'invalid';
  limit?: number;
};

export const problem = (kind: FieldProblem['problem'], limit?: number): FieldProblem => ({ problem: kind, limit });

export const NAME_MAX = 80;
export const NOTE_MAX = 2000;
const EMAIL_MAX = 254;
const YEAR_2100 = Date.UTC(2100, 0);

const isRealDate = (value: string): boolean =>
  /^\d{4}-\d\d-\d\d$/.test(value) && new Date(value).toJSON()?.startsWith(value) === true;

function isZone(value: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone: value }));
  } catch {
    return false;
  }
}

const filled = () => string().required(problem('required'));
/** Text that may be empty. */
const text = (max: number) => string().trim().max(max, problem('tooLong', max)).default('');
const whole = (min: number, max: number) =>
  number()
    .typeError(problem('invalid'))
    .integer(problem('invalid'))
    .min(min, problem('tooSmall', min))
    .max(max, problem('tooBig', max))
    .required(problem('required'));

/** Each input's rules, declared once for forms and the server. Add `.nullable()` where a value may be null. */
export const field = {
  id: () => filled().matches(/^(?!__)[\w-]{1,200}$/, { message: problem('invalid') }),
  name: (max = NAME_MAX) => text(max).required(problem('required')),
  text,
  whole,
  flag: () => boolean().required(problem('required')),
  instant: () => whole(0, YEAR_2100),
  weekday: () => whole(1, 7),
  date: () => filled().test('date', problem('date'), (value) => !value || isRealDate(value)),
  time: () => filled().matches(/^([01]\d|2[0-3]):[0-5]\d$/, { message: problem('invalid') }),
  zone: () => filled().test('zone', problem('invalid'), isZone),
  /** May be empty; add `.required(problem('required'))` otherwise. */
  email: () => text(EMAIL_MAX).lowercase().email(problem('email')),
  phone: () => text(24).matches(/^\+?[\d\s().-]{6,}$/, { message: problem('phone'), excludeEmptyString: true }),
  choice: <T extends string>(values: readonly T[]) => filled().oneOf(values, problem('invalid')),
  list: <T>(item: ISchema<T>, max: number) =>
    array(item).max(max, problem('tooMany', max)).required(problem('required')),
};
