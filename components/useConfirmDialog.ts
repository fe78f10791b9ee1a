import { createContext, use } from 'react';

import type { ConfirmationRequest } from './ConfirmDialog';

/** Resolves to true if the user confirms, and to false on any kind of dismissal. */
export type RequestConfirmation = (request: ConfirmationRequest) => Promise<boolean>;

export const DialogContext = createContext<RequestConfirmation | null>(null);

export function useConfirmDialog(): RequestConfirmation {
  const requestConfirmation = use(DialogContext);
  if (requestConfirmation === null) {
    throw new Error('useConfirmDialog was called outside a DialogProvider');
  }
  return requestConfirmation;
}
