import type { ReactElement } from 'react';

import { ScrollScreen } from '@/components/ScrollScreen';

import { BadgePanel } from './BadgePanel';
import { BadgeTitleBar } from './BadgeTitleBar';
import { RecentPresences } from '../presences/RecentPresences';

export function BadgeScreen(): ReactElement {
  return (
    <ScrollScreen header={<BadgeTitleBar />}>
      <BadgePanel />
      <RecentPresences />
    </ScrollScreen>
  );
}
