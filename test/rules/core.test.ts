import { get, given, list, whoMay, whoMayWrite, withCast } from '../support/rules';

withCast();

test.each(['receipts', 'throttles', 'pageLinks', 'dev', 'somethingUnknown'])(
  'nobody reads or writes %s',
  async (collection) => {
    const record = { userId: 'coach', coachId: 'coach' };
    await given({ [`${collection}/one`]: record });
    expect(await whoMay(get(`${collection}/one`))).toEqual([]);
    expect(await whoMay(list({ collection, where: [['userId', '==', 'coach']] }))).toEqual([]);
    expect(await whoMayWrite(`${collection}/one`, record)).toEqual([]);
  },
);
