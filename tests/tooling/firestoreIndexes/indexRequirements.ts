import type { Clause } from './extractQueries';

interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

interface CompositeIndex {
  collectionGroup: string;
  queryScope: string;
  fields: IndexField[];
}

/** Every other operator is an inequality. */
const MODES_BY_EQUALITY_OPERATOR = {
  '==': 'ASCENDING',
  in: 'ASCENDING',
  'array-contains': 'CONTAINS',
  'array-contains-any': 'CONTAINS',
};
const MODES_BY_DIRECTION = { asc: 'ASCENDING', desc: 'DESCENDING' };

function listEqualityFields(clauses: Clause[]): string[] {
  return clauses
    .filter((clause) => clause.type === 'where')
    .filter(({ operator }) => operator in MODES_BY_EQUALITY_OPERATOR)
    .map(({ field, operator }) => `${field} ${MODES_BY_EQUALITY_OPERATOR[operator]}`);
}

/** Firestore sorts by the `orderBy` fields, then by the other inequality fields in name order. */
function listSortFields(clauses: Clause[]): string[] {
  const orderings = clauses.filter((clause) => clause.type === 'orderBy');
  const implicitFields = clauses
    .filter((clause) => clause.type === 'where')
    .filter(({ operator }) => !(operator in MODES_BY_EQUALITY_OPERATOR))
    .filter(({ field }) => !orderings.some((ordering) => ordering.field === field))
    .map(({ field }) => `${field} ASCENDING`);
  return [
    ...orderings.map(({ field, direction }) => `${field} ${MODES_BY_DIRECTION[direction]}`),
    ...new Set(implicitFields.sort()),
  ];
}

export function getCollectionName(clauses: Clause[]): string {
  return clauses.find((clause) => clause.type === 'collection').name;
}

/** The automatic indexes serve any number of equality filters, or one sort field, but not both. */
export function needsCompositeIndex(clauses: Clause[]): boolean {
  const sortFieldCount = listSortFields(clauses).length;
  return sortFieldCount > 0 && sortFieldCount + listEqualityFields(clauses).length > 1;
}

/** True if `index` has the equality fields in any order, followed by exactly the sort fields. */
export function matchesIndex(clauses: Clause[], index: CompositeIndex): boolean {
  const equalityFields = listEqualityFields(clauses);
  const indexFields = index.fields.map(
    ({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`,
  );
  return (
    index.queryScope === 'COLLECTION' &&
    index.collectionGroup === getCollectionName(clauses) &&
    indexFields.slice(0, equalityFields.length).sort().join() === equalityFields.sort().join() &&
    indexFields.slice(equalityFields.length).join() === listSortFields(clauses).join()
  );
}
