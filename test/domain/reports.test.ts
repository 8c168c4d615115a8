import fc from 'fast-check';
import ICAL from 'ical.js';
import { isExportable, lapses, monthFigures, wholeMonth, wholeYear } from '../../domain/reports';
import { newSession } from '../../domain/sessions';
import { addDays, addMonths, instantAt, monthSpan } from '../../domain/time';
import { calendarOf } from '../../functions/src/reports/icalendar';
import { decimalHours } from '../../utils/hours';

const MADRID = 'Europe/Madrid';
const SEEDED = { seed: 10, numRuns: 200 };
const lesson = (given) => newSession({ id: 'class', coachId: 'carla', title: 'Lobs', start: 0, ...given });

test('the days of any month add up to its hours', () => {
  const anyZone = fc.constantFrom(MADRID, 'America/New_York', 'Australia/Sydney');
  fc.assert(
    fc.property(fc.nat(24), anyZone, fc.array(fc.nat(1000)), (months, zone, permilles) => {
      const month = addMonths('2027-01-01', months);
      const { start, end } = monthSpan(month, zone);
      const sessions = permilles.map((part) =>
        lesson({ start: start + Math.floor(((end - 1 - start) * part) / 1000) }),
      );
      const { minutesByDay } = monthFigures(sessions, [], { month, zone, now: 0 });
      expect(minutesByDay.reduce((sum, minutes) => sum + minutes, 0)).toBe(60 * sessions.length);
    }),
    SEEDED,
  );
});

test('a leap month or year can be exported whole, and no longer period', () => {
  expect(wholeMonth('2028-02-10')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
  expect(isExportable(wholeYear('2028-02-10'))).toBe(true);
  for (const to of ['2029-01-01', '2027-12-31', '']) expect(isExportable({ from: '2028-01-01', to })).toBe(false);
});

test('hours take the reader’s decimal mark', () => {
  expect([decimalHours(750, 'en'), decimalHours(750, 'es'), decimalHours(60, 'pt')]).toEqual(['12.5', '12,5', '1']);
});

describe('who has stopped coming', () => {
  // The clocks go forward between the third and the fourth of these Mondays.
  const monday = (week) => instantAt(addDays('2027-03-08', 7 * week), '18:00', MADRID);
  const marks = (playerId, weeks, status = 'present') =>
    weeks.map((week) => ({ playerId, status, start: monday(week) }));

  test('is whoever missed three teaching weeks, marked absent or not marked at all', () => {
    const all = [
      ...marks('regular', [0, 1, 2, 3]),
      ...marks('recent', [0, 1], 'late'),
      ...marks('gone', [-1]),
      ...marks('absent', [0]),
      ...marks('absent', [1, 2, 3], 'absent'),
    ];
    expect(lapses(all)).toEqual([
      { playerId: 'absent', lastCame: monday(0) },
      { playerId: 'gone', lastCame: monday(-1) },
    ]);
  });

  test('is nobody on the first day after the coach’s holiday', () => {
    expect(lapses([...marks('back', [0, 6]), ...marks('dueTomorrow', [0])])).toEqual([]);
  });
});

test('any title survives the calendar feed, in lines of at most 75 bytes', () => {
  const pieces = fc.constantFrom('a', 'í', '🎾', ',', ';', ':', '\\', 'n', '"', ' ', '\n', '\nEND:VEVENT\n');
  fc.assert(
    fc.property(fc.array(pieces, { minLength: 1, maxLength: 100, size: 'max' }), (parts) => {
      const title = parts.join('');
      const text = Buffer.from(calendarOf([lesson({ title })], 'https://canasto.example')).toString();
      const events = new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent');
      expect(events.map((event) => event.getFirstPropertyValue('summary'))).toEqual([title]);
      expect(Math.max(...text.split('\r\n').map((line) => Buffer.byteLength(line)))).toBeLessThanOrEqual(75);
    }),
    SEEDED,
  );
});
