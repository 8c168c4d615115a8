import { initialsOf } from '../../utils/labels';

test.each([
  ['Ana García López', 'AG'],
  ['Maria da Conceição', 'MC'],
  ['rui costa', 'RC'],
  ['Rui costa', 'RC'],
  ['Álvaro', 'Á'],
])('the initials of %s are %s', (name, initials) => expect(initialsOf(name)).toBe(initials));
