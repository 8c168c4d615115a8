import fc from 'fast-check';
import { ageOn, consentEndsOn, needsConsent } from '../../domain/age';
import { applicantProblems, isUsername } from '../../domain/applicants';
import { addDays } from '../../domain/time';
import { zonesFor } from '../../domain/zones';
import { credential } from '../../types/signUp';
import { createFormat } from '../../utils/format';

const TODAY = '2027-03-10';
const ADULT = {
  role: 'player',
  name: 'Ana',
  birthDate: '1990-05-14',
  guardianEmail: '',
  username: 'ana',
  email: 'ana@example.com',
};
const problemsOf = (given) => [...new Set(applicantProblems({ ...ADULT, ...given }, TODAY).map(({ code }) => code))];

test('someone born on 29 February 2012 needs consent on 28 February 2028, and not a day later', () => {
  expect(needsConsent('2012-02-29', '2028-02-28')).toBe(true);
  expect(needsConsent('2012-02-29', '2028-02-29')).toBe(false);
  expect([ageOn('2012-02-29', '2030-02-28'), ageOn('2012-02-29', '2030-03-01')]).toEqual([17, 18]);
});

test('consent is needed up to the day on which it ends, for any birth date', () => {
  const property = fc.property(fc.integer({ min: 0, max: 12_000 }), (days) => {
    const birthDate = addDays('2000-01-01', days);
    const end = consentEndsOn(birthDate);
    return addDays(end, 0) === end && needsConsent(birthDate, addDays(end, -1)) && !needsConsent(birthDate, end);
  });
  fc.assert(property, { seed: 16, numRuns: 500, examples: [[59]] });
});

test.each(['Europe/Madrid', 'America/New_York', 'Pacific/Auckland'])('a birth date reads the same in %s', (zone) => {
  expect(createFormat({ language: 'en', zone }).date('2011-06-15')).toBe('15 June 2011');
});

test.each([
  [{}, []],
  [{ role: 'coach', birthDate: '2009-03-10' }, []],
  [{ role: 'coach', birthDate: '2009-03-11' }, ['coachTooYoung']],
  [{ role: 'coach', birthDate: '2015-01-01' }, ['coachTooYoung']],
  [{ birthDate: '2011-03-10' }, []],
  [{ birthDate: '2011-03-11' }, ['guardianNeeded']],
  [{ birthDate: '2015-01-01', guardianEmail: 'mum@example.com' }, []],
  [{ birthDate: '2015-01-01', guardianEmail: 'ana@example.com' }, ['guardianIsSelf']],
  [{ birthDate: '2015-01-01', guardianEmail: 'ana+mum@example.com' }, ['guardianIsSelf']],
  [{ birthDate: TODAY }, ['unlikelyBirthDate']],
  [{ birthDate: '2090-01-01' }, ['unlikelyBirthDate']],
  [{ birthDate: '0090-05-14' }, ['unlikelyBirthDate']],
])('the sign-up %j has the problems %j', (given, expected) => {
  expect(problemsOf(given)).toEqual(expected);
});

test('a username is cleaned as people type it, and cannot pass for an address, a path or another name', () => {
  expect([' ANA ', '@Ana.Garcia_9'].map((typed) => credential.handle().cast(typed))).toEqual(['ana', 'ana.garcia_9']);
  expect(['ana', 'ana.garcia_9', 'a'.repeat(24)].every(isUsername)).toBe(true);
  expect(['an', 'a'.repeat(25), 'ana@x', 'a/b/c', '...', '__ana__', 'ana g', 'anа'].filter(isUsername)).toEqual([]);
});

test('a time zone is found by its city in any of the languages, once', () => {
  expect(zonesFor('', ['Asia/Dubai', 'Europe/Madrid']).slice(0, 3)).toEqual([
    'Asia/Dubai',
    'Europe/Madrid',
    'Atlantic/Canary',
  ]);
  expect(zonesFor('new york', [])).toEqual(['America/New_York']);
  expect(zonesFor('Lisboa', [])).toEqual(['Europe/Lisbon']);
  expect(zonesFor('buenos', [])).toEqual(['America/Argentina/Buenos_Aires']);
  expect(zonesFor('nowhere', [])).toEqual([]);
});
