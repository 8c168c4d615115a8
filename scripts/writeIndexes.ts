import { writeFileSync } from 'node:fs';
import { inRoot } from './bundles';
import { neededIndexes } from './indexes';

const lines = (entries: object[]): string => entries.map((entry) => `    ${JSON.stringify(entry)}`).join(',\n');
const { indexes, fieldOverrides } = neededIndexes();

writeFileSync(
  inRoot('firestore.indexes.json'),
  `{\n  "indexes": [\n${lines(indexes)}\n  ],\n  "fieldOverrides": [\n${lines(fieldOverrides)}\n  ]\n}\n`,
);
