import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { NoticeBanner } from '@/components/NoticeBanner';
import { RetryBanner } from '@/components/RetryBanner';
import { ScrollScreen } from '@/components/ScrollScreen';
import { StatusChip, type StatusChipProps } from '@/components/StatusChip';
import { useSessionRefresh } from '@/hooks/account/useSessionRefresh';
import { useIsConnected } from '@/hooks/useIsConnected';
import { spacingScale } from '@/theme';

import { AccountButtons } from './AccountButtons';

interface ApplicantLayoutProps {
  status: StatusChipProps;
  title: string;
  message: string;
  children: ReactNode;
}

/** The heading, refresh and account buttons of the screens of a member without a linked card. */
export function ApplicantLayout({
  status,
  title,
  message,
  children,
}: ApplicantLayoutProps): ReactElement {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const { requestRefresh, errorMessage } = useSessionRefresh();

  return (
    <ScrollScreen onRefresh={requestRefresh} contentStyle={styles.content}>
      <View style={styles.introduction}>
        <StatusChip {...status} style={styles.chip} />
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText color="textSecondary">{message}</AppText>
      </View>
      {!isConnected && (
        <NoticeBanner tone="info" icon="cloud-off-outline" message={t('account.offline')} />
      )}
      {isConnected && errorMessage !== null && (
        <RetryBanner message={errorMessage} onRetry={() => void requestRefresh()} />
      )}
      {children}
      <AccountButtons stage="applicant" />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacingScale.lg,
    paddingTop: spacingScale.xxl,
    paddingHorizontal: spacingScale.xl,
  },
  introduction: { gap: spacingScale.sm, marginBottom: spacingScale.xs },
  chip: { alignSelf: 'flex-start', marginBottom: spacingScale.xs },
});
