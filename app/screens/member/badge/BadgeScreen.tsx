import type { ReactElement } from 'react';

import { CorruptDataBanner } from '@/app/screens/shared/CorruptDataBanner';
import { ScrollScreen } from '@/components/ScrollScreen';

import { RecentPresences } from '../presences/RecentPresences';
import { BadgePanel } from './BadgePanel';
import { BadgeTitleBar } from './BadgeTitleBar';
import { NextBookingCard } from './NextBookingCard';

export function BadgeScreen(): ReactElement {
  return (
    <ScrollScreen header={<BadgeTitleBar />}>
      <BadgePanel />
      {/* Below the panel, so that their late arrival moves neither Open nor a reader row. */}
      <CorruptDataBanner dataKind="handsFreeSettings" />
      <CorruptDataBanner dataKind="presences" />
      <NextBookingCard />
      <RecentPresences />
    </ScrollScreen>
  );
}
