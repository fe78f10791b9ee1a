import type { RefusalReason } from '@varco/domain/refusalReason';

/** An expected refusal. The app translates `reason`; `message` names the fields and limits. */
export class RefusalError extends Error {
  constructor(
    readonly reason: RefusalReason,
    message: string,
  ) {
    super(message);
  }
}
