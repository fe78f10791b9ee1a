import type { ReactElement } from 'react';

import { ScrollScreen } from '@/components/ScrollScreen';

import { RecentPresences } from '../presences/RecentPresences';
import { BadgePanel } from './BadgePanel';
import { BadgeTitleBar } from './BadgeTitleBar';

export function BadgeScreen(): ReactElement {
  return (
    <ScrollScreen header={<BadgeTitleBar />}>
      <BadgePanel />
      <RecentPresences />
    </ScrollScreen>
  );
}
