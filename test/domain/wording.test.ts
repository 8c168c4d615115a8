import { appPathOf } from '../../domain/appPaths';
import { common } from '../../i18n/common';
import { translator } from '../../i18n/translate';
import { createFormat } from '../../utils/format';

const EVENING = Date.parse('2027-02-10T17:00Z');

test.each([
  ['en', 'Wed 10 Feb, 18:00', '10 February 2027', 'Tomorrow'],
  ['es', 'Mié 10 feb, 18:00', '10 de febrero de 2027', 'Mañana'],
  ['pt', 'Qua 10 fev, 18:00', '10 de fevereiro de 2027', 'Amanhã'],
])('dates in %s', (language, dayTime, date, tomorrow) => {
  const format = createFormat({ language, zone: 'Europe/Madrid' });
  expect([
    format.dayTime(EVENING),
    format.date(EVENING),
    format.nearDay(EVENING, Date.parse('2027-02-09T22:59Z')),
  ]).toEqual([dayTime, date, tomorrow]);
});

test('the clock and the week follow the conventions', () => {
  const format = createFormat({ language: 'en', zone: 'America/New_York', twelveHour: true, firstWeekday: 7 });
  expect([format.time(EVENING), format.wallTime('18:30'), format.weekday(format.weekdays[0])]).toEqual([
    '12:00 PM',
    '6:30 PM',
    'Sun',
  ]);
});

test('a count picks the plural form', () => {
  expect([1, 3].map((count) => translator('es')(common.offlineBanner, { count }))).toEqual([
    'Sin conexión. 1 marca se enviará después.',
    'Sin conexión. 3 marcas se enviarán después.',
  ]);
});

test.each(['$& $1', '<b>Ana</b>', '{{when}}', '%{when}', '_#$#_'])('the value %s stays text', (name) => {
  expect(translator('en')({ en: '{{name}} on {{when}}' }, { name, when: 'Monday' })).toBe(`${name} on Monday`);
});

test.each([
  'https://canasto.example/join/AB?x=1',
  'canasto://join/AB?x=1',
  'canasto:///join/AB?x=1',
  'exp://192.168.1.2:8081/--/join/AB?x=1',
])('%s is an app path', (url) => {
  expect(appPathOf(url)).toBe('/join/AB?x=1');
});
