import { contracts } from '../../types/calls';
import { callAs } from '../support/server';
import { addCoach, addPlayerAccount } from '../support/world';

const table = Object.entries(contracts);
const outcome = (account, name, data) =>
  callAs(account, name, data).then(
    () => 'accepted',
    ({ code }) => code,
  );

const WRONG = {
  string: [{ nested: true }, 'a'.repeat(8_000_000)],
  number: ['many', 1e18],
  boolean: ['perhaps'],
  array: [7, Array(20_000).fill('a')],
  object: ['flat'],
};

let people;
beforeAll(async () => {
  people = {
    coach: await addCoach(),
    player: await addPlayerAccount(),
    inactive: await Promise.all([
      addCoach({ status: 'pending_verification' }),
      addCoach({ status: 'suspended' }),
      addPlayerAccount({ status: 'pending_consent' }),
    ]),
  };
});

test.each(table.filter(([, { access }]) => access !== 'anyone'))(
  '%s refuses whoever it is not for',
  async (name, { access }) => {
    expect(await outcome(null, name)).toBe('signedOut');
    const outsiders = {
      active: people.inactive,
      coach: [people.player, ...people.inactive],
      player: [people.coach, ...people.inactive],
    };
    for (const account of outsiders[access] ?? []) expect(await outcome(account, name)).toBe('notAllowed');
  },
);

test.each(table.filter(([, { schema }]) => Object.keys(schema.fields).length > 0))(
  '%s refuses wrong types and oversized input',
  async (name, { access, schema }) => {
    const fields = Object.entries(schema.describe().fields);
    const takes = (path, value) =>
      Promise.resolve()
        .then(() => schema.validateAt(path, { [path]: value }))
        .then(
          () => true,
          () => false,
        );
    for (const [path, { type }] of fields) {
      for (const value of WRONG[type] ?? []) expect([path, await takes(path, value)]).toEqual([path, false]);
    }
    const allWrong = Object.fromEntries(fields.map(([path, { type }]) => [path, WRONG[type]?.[0]]));
    expect(await outcome(people[access] ?? people.coach, name, allWrong)).toBe('invalidInput');
  },
);
