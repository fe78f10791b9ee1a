import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { NoticeBanner } from '@/components/NoticeBanner';
import { useErrorToast } from '@/hooks/useErrorToast';

export function MicrophoneDeniedBanner(): ReactElement {
  const { t } = useTranslation();
  const showErrorToast = useErrorToast();

  async function openSettings(): Promise<void> {
    try {
      await Linking.openSettings();
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <NoticeBanner
      tone="warning"
      icon="microphone-off"
      message={t('headset.microphoneDenied.message')}
      action={{
        label: t('headset.microphoneDenied.openSettings'),
        onPress: () => void openSettings(),
      }}
    />
  );
}
