/** How long a listener may lack a server snapshot before it reports `networkUnavailable`. */
export const SERVER_SNAPSHOT_TIMEOUT_MS = 8_000;
