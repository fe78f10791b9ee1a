import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeBanner } from '@/components/NoticeBanner';
import { useSettingsLink } from '@/hooks/useSettingsLink';

export function MicrophoneDeniedBanner(): ReactElement {
  const { t } = useTranslation();
  const openSettings = useSettingsLink();

  return (
    <NoticeBanner
      tone="warning"
      icon="microphone-off"
      message={t('headset.microphoneDenied.message')}
      action={{
        label: t('headset.microphoneDenied.openSettings'),
        onPress: openSettings,
      }}
    />
  );
}
