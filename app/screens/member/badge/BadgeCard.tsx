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
import { spacingScale } from '@/theme';

import { OpenButton } from './OpenButton';
import { type OpenButtonState, TONES_BY_STATE } from './openButtonState';

interface BadgeCardProps {
  state: OpenButtonState;
  targetReader: Reader | null;
  onOpen: () => void;
}

export function BadgeCard({ state, targetReader, onOpen }: BadgeCardProps): ReactElement {
  const { t } = useTranslation();
  const { cardNumber } = useMemberSession().member;
  const isConnected = useIsConnected();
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
    return targetReader ? t('badge.tapHint') : t('badge.searchHint');
  }

  return (
    <SurfaceCard tone={isDisabled ? undefined : tone}>
      {!isDisabled && <RadialGlow tone={tone} centerY="46%" />}
      <View style={styles.header}>
        <AppText variant="overline" color="textMuted" style={styles.cardNumber}>
          {cardNumber && t('badge.cardNumber', { cardNumber })}
        </AppText>
        <StatusChip {...getChipProps()} />
      </View>
      <OpenButton state={state} accessibilityHint={getTitle()} onPress={onOpen} />
      <View>
        <AppText variant="bodyStrong">{getTitle()}</AppText>
        <AppText variant="caption" color="textSecondary">
          {getHint()}
        </AppText>
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.sm },
  cardNumber: { flex: 1 },
});
