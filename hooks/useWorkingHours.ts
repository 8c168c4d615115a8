import { mixed, object, ValidationError, type TestContext } from 'yup';
import { useMe } from '../context/account';
import { rangesOf, rangeText } from '../domain/weeklyHours';
import { rangeFault } from '../domain/workingHours';
import { hoursWords } from '../i18n/availability';
import { write } from '../services/store';
import type { WeeklyRange } from '../types/availability';
import { useForm, type Form } from './useForm';
import { mapLive, useLiveRecord, type Live } from './useLive';

export type HoursForm = Form<{ week: WeeklyRange[] }>;

function checkWeek(week: WeeklyRange[] = [], { createError }: TestContext): true | ValidationError {
  const errors = week.flatMap((range, index) => {
    const fault = rangeFault(range, week);
    return fault ? createError({ path: `week[${index}]`, message: hoursWords[fault] }) : [];
  });
  return errors.length === 0 || new ValidationError(errors);
}

const schema = object({ week: mixed<WeeklyRange[]>().test(checkWeek) });

export const useWorkingHours = (): Live<WeeklyRange[]> =>
  mapLive(useLiveRecord('workingHours', useMe().id, { persist: true }), rangesOf);

export function useWorkingHoursForm(stored: WeeklyRange[], onSaved: () => void): HoursForm {
  const { id, zone } = useMe();
  return useForm({
    initialValues: { week: stored },
    schema,
    onSubmit: ({ week }) =>
      write((batch) => batch.set('workingHours', { id, zone, ranges: week.map(rangeText).sort() })),
    onSaved,
  });
}
