// The emulator runs a query without its index, and production refuses it.
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { fieldOverrides, indexes } from '@/firestore.indexes.json';

import { extractQueries } from './extractQueries';
import { getCollectionName, matchesIndex, needsCompositeIndex } from './indexRequirements';

const QUERY_DIRECTORIES = ['api', 'functions/src', 'functions/scripts'];

function listSourceFiles(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((fileName) => fileName.endsWith('.ts') && !fileName.endsWith('.test.ts'))
    .map((fileName) => join(directory, fileName));
}

const queries = extractQueries(QUERY_DIRECTORIES.flatMap(listSourceFiles));
const exemptFields = fieldOverrides
  .filter((override) => override.indexes.length === 0)
  .map(({ collectionGroup, fieldPath }) => `${collectionGroup}.${fieldPath}`);

it('has a composite index for every query that needs one', () => {
  const unindexedQueries = queries
    .filter(({ clauses }) => needsCompositeIndex(clauses))
    .filter(({ clauses }) => !indexes.some((index) => matchesIndex(clauses, index)));

  expect(unindexedQueries).toEqual([]);
});

it('has no composite index that no query uses', () => {
  const unusedIndexes = indexes.filter(
    (index) => !queries.some(({ clauses }) => matchesIndex(clauses, index)),
  );

  expect(unusedIndexes).toEqual([]);
});

it('exempts no field that a query filters or sorts by', () => {
  const queriedFields = queries.flatMap(({ clauses }) =>
    clauses
      .filter((clause) => clause.type !== 'collection')
      .map(({ field }) => `${getCollectionName(clauses)}.${field}`),
  );

  expect(queriedFields.filter((field) => exemptFields.includes(field))).toEqual([]);
});

it.each([
  'diaryEntries.note',
  'diaryEntries.sets',
  'exercises.cues',
  'exercises.thumbnailUrl',
  'exercises.videoUrl',
  'members.photoUrl',
  'programmes.days',
])('exempts the large field %s from indexing', (field) => {
  expect(exemptFields).toContain(field);
});
