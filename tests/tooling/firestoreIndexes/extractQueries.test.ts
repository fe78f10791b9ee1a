import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { extractQueries } from './extractQueries';

const LESSONS = { type: 'collection', name: 'lessons' };
const ROOM_FILTER = { type: 'where', field: 'room', operator: '==' };
const START_ORDER = { type: 'orderBy', field: 'startAt', direction: 'desc' };

const sourceDirectory = mkdtempSync(join(tmpdir(), 'varco-queries-'));
afterAll(() => rmSync(sourceDirectory, { recursive: true }));

function extractClauses(sourceText) {
  const filePath = join(sourceDirectory, 'source.ts');
  writeFileSync(filePath, sourceText);
  return extractQueries([filePath]).map(({ clauses }) => clauses);
}

it('extracts a client SDK query', () => {
  const sourceText = `query(collection(db, 'lessons'), where('room', '==', room), orderBy('startAt', 'desc'))`;

  expect(extractClauses(sourceText)).toEqual([[LESSONS, ROOM_FILTER, START_ORDER]]);
});

it('extracts an Admin SDK query', () => {
  const sourceText = `db.collection('lessons').where('room', '==', room).orderBy('startAt', 'desc').get()`;

  expect(extractClauses(sourceText)).toEqual([[LESSONS, ROOM_FILTER, START_ORDER]]);
});

it('extracts a query with and without its conditional filter', () => {
  const sourceText = `
    const filters = [];
    if (room) filters.push(where('room', '==', room));
    query(collection(db, 'lessons'), ...filters);`;

  expect(extractClauses(sourceText)).toEqual([[LESSONS], [LESSONS, ROOM_FILTER]]);
});

it('throws on a query whose filters it cannot evaluate', () => {
  const sourceText = `(filters) => query(collection(db, 'lessons'), ...filters)`;

  expect(() => extractClauses(sourceText)).toThrow('source.ts:1: filters must be a constant');
});
