import { readdirSync } from 'node:fs';
import { inRoot } from '../../scripts/bundles';

const phrasesIn = (value) =>
  value && typeof value === 'object' ? ('en' in value ? [value] : Object.values(value).flatMap(phrasesIn)) : [];
const valuesOf = (text) => [...new Set(JSON.stringify(text).match(/{{\w+}}/g))].sort().join();

const files = readdirSync(inRoot('i18n'), { recursive: true }).filter((file) => file.endsWith('.ts'));

test.each(files)('%s has each phrase in every language, with the same values', (file) => {
  const phrases = phrasesIn(jest.requireActual(inRoot('i18n', file)));
  expect(phrases.filter(({ en, es, pt }) => [es, pt].some((text) => !text || valuesOf(text) !== valuesOf(en)))).toEqual(
    [],
  );
});
