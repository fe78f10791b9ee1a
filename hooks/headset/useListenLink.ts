import { useNavigation } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/showToast';

import { useIsForeground } from '../useIsForeground';
import { useHandsFreeSettings } from '../voice/useHandsFreeSettings';
import { ListenRequestContext } from './useListenLinkRequest';

/** Shows Badge and calls `onListen` when the listen link is opened with its trigger chosen. */
export function useListenLink(onListen: () => void): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const request = use(ListenRequestContext);
  const { settings, isRestored } = useHandsFreeSettings();
  const isForeground = useIsForeground();

  const handleRequest = useEffectEvent(() => {
    if (settings.headsetTrigger === 'assistant') {
      navigation.navigate('Home', { screen: 'Badge' }, { pop: true });
      onListen();
    } else {
      const title = t('headset.link.disabled');
      showToast({ tone: 'info', icon: 'headset', title, message: t('headset.link.disabledHint') });
    }
  });

  useEffect(() => {
    // The system can deliver the URL before it reports the foreground.
    if (!request || !isRestored || !isForeground) return;
    request.markHandled();
    handleRequest();
  }, [request, isRestored, isForeground]);
}
