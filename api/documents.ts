import {
  getDocFromServer,
  getDocsFromServer,
  type DocumentReference,
  type DocumentSnapshot,
  type Query,
  type QueryDocumentSnapshot,
  type QuerySnapshot,
} from 'firebase/firestore';
import type { z } from 'zod';

import { awaitResponse } from './awaitResponse';

/** The document after which a page starts, or null for the first page. */
export type PageCursor = QueryDocumentSnapshot | null;

function getDocumentFields(snapshot: DocumentSnapshot): unknown {
  return { ...snapshot.data(), id: snapshot.id };
}

/** Returns null for a missing document. Throws for one that does not match `schema`. */
export function parseDocument<Data>(
  snapshot: DocumentSnapshot,
  schema: z.ZodType<Data>,
): Data | null {
  return snapshot.exists() ? schema.parse(getDocumentFields(snapshot)) : null;
}

/** Logs and omits a document that does not match `schema`, so that it cannot hide the others. */
export function parseDocuments<Data>(snapshot: QuerySnapshot, schema: z.ZodType<Data>): Data[] {
  return snapshot.docs.flatMap((document) => {
    const result = schema.safeParse(getDocumentFields(document));
    if (result.success) return [result.data];
    console.warn(`path=${document.ref.path}: invalid document`, result.error.issues);
    return [];
  });
}

/** Reads from the server, because an offline cache reports every document as missing. */
export async function fetchDocument<Data>(
  reference: DocumentReference,
  schema: z.ZodType<Data>,
): Promise<Data | null> {
  return parseDocument(await awaitResponse(getDocFromServer(reference)), schema);
}

/** Reads from the server, because an offline cache reports every query as empty. */
export async function fetchDocuments<Data>(query: Query, schema: z.ZodType<Data>): Promise<Data[]> {
  return parseDocuments(await awaitResponse(getDocsFromServer(query)), schema);
}
