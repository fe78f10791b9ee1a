import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';

interface TileValueProps {
  /** Null draws a dash. */
  numberText: string | null;
  unitSuffix?: string;
}

export function TileValue({ numberText, unitSuffix }: TileValueProps): ReactElement {
  if (numberText === null) {
    return (
      <AppText variant="headline" color="textMuted">
        –
      </AppText>
    );
  }

  return (
    <AppText variant="headline">
      {numberText}
      <AppText variant="label" color="textSecondary">
        {unitSuffix}
      </AppText>
    </AppText>
  );
}
