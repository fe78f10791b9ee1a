import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeviceSection } from '@/app/screens/member/devices/DeviceSection';
import { HandsFreeSection } from '@/app/screens/member/handsFree/HandsFreeSection';
import { ScreenTitleBar } from '@/components/ScreenTitleBar';
import { ScrollScreen } from '@/components/ScrollScreen';

import { AccountSection } from './AccountSection';
import { ProfileCard } from './ProfileCard';

export function ProfileSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<ScreenTitleBar title={t('profile.title')} />}>
      <ProfileCard />
      <HandsFreeSection />
      <DeviceSection />
      <AccountSection />
    </ScrollScreen>
  );
}
