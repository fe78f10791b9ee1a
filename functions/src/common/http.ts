import type { HttpsFunction } from 'firebase-functions/v2/https';

export type HttpRequest = Parameters<HttpsFunction>[0];
export type HttpResponse = Parameters<HttpsFunction>[1];
