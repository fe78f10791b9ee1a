import type { ReaderKind } from '@varco/domain/access/reader';

import type { IconName } from '@/components/Icon';

export const READER_KIND_ICONS: Record<ReaderKind, IconName> = {
  door: 'door',
  turnstile: 'turnstile',
  clock: 'clock-check-outline',
};
