import type { Reader } from '@varco/domain/access/reader';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RadialGlow } from '@/components/RadialGlow';
import { StatusChip, type StatusChipProps } from '@/components/StatusChip';
import { SurfaceCard } from '@/components/SurfaceCard';
import { useIsConnected } from '@/hooks/useIsConnected';
import { useMemberSession } from '@/hooks/useMemberSession';
import { useHandsFreeSettings } from '@/hooks/voice/useHandsFreeSettings';
import { useVoiceLocale } from '@/hooks/voice/useVoiceLocale';
import { controlSize, spacingScale } from '@/theme';

import { MicrophoneButton } from './MicrophoneButton';
import { OpenButton } from './OpenButton';
import { type OpenButtonState, TONES_BY_STATE } from './openButtonState';

interface BadgeCardProps {
  state: OpenButtonState;
  targetReader: Reader | null;
  hasMicrophone: boolean;
  onOpen: () => void;
  onListen: () => void;
}

export function BadgeCard({
  state,
  targetReader,
  hasMicrophone,
  onOpen,
  onListen,
}: BadgeCardProps): ReactElement {
  const { t } = useTranslation();
  const { cardNumber } = useMemberSession().member;
  const isConnected = useIsConnected();
  const { isVoiceEnabled } = useHandsFreeSettings().settings;
  const { examplePhrases } = useVoiceLocale();
  const tone = TONES_BY_STATE[state];
  const isDisabled = state === 'disabled';

  function getChipProps(): StatusChipProps {
    if (isDisabled) return { tone: 'danger', icon: 'cellphone-off', label: t('badge.disabled') };
    if (isConnected) return { tone: 'success', icon: 'check-circle', label: t('badge.active') };
    return { tone: 'info', icon: 'cloud-off-outline', label: t('badge.worksOffline') };
  }

  function getTitle(): string {
    if (isDisabled) return t('badge.availability.deviceDisabled.title');
    return targetReader?.label ?? t('badge.searchTitle');
  }

  function getHint(): string {
    if (isDisabled) return t('badge.availability.deviceDisabled.message');
    if (state === 'sending') return t('badge.sendingHint');
    if (!targetReader) return t('badge.searchHint');
    if (hasMicrophone && isVoiceEnabled) return t('voice.badgeHint', examplePhrases);
    return t('badge.tapHint');
  }

  return (
    <SurfaceCard tone={isDisabled ? undefined : tone}>
      {!isDisabled && <RadialGlow tone={tone} centerY="46%" />}
      <View style={styles.row}>
        <AppText variant="overline" color="textMuted" style={styles.rowText}>
          {cardNumber && t('badge.cardNumber', { cardNumber })}
        </AppText>
        <StatusChip {...getChipProps()} />
      </View>
      <OpenButton state={state} accessibilityHint={getTitle()} onPress={onOpen} />
      <View style={[styles.row, styles.footer]}>
        <View style={styles.rowText}>
          <AppText variant="bodyStrong">{getTitle()}</AppText>
          <AppText variant="caption" color="textSecondary">
            {getHint()}
          </AppText>
        </View>
        {hasMicrophone && <MicrophoneButton onListen={onListen} />}
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.sm },
  rowText: { flex: 1 },
  // The card keeps its height when the microphone button appears.
  footer: { minHeight: controlSize.touchTarget },
});
