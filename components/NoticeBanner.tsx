import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { cornerRadius, getToneBorder, getToneColor, spacingScale } from '@/theme';

import { AppText } from './AppText';
import { FEEDBACK_ICONS, type FeedbackTone } from './feedbackTone';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { TextLink, type TextLinkProps } from './TextLink';
import { useAnnouncement } from './useAnnouncement';
import { useIsLargeText } from './useIsLargeText';

const FILL_OPACITY = 0.1;

export interface NoticeBannerProps {
  tone: FeedbackTone;
  message: string;
  /** A substring of `message` to set in bold. */
  emphasis?: string;
  icon?: IconName;
  action?: TextLinkProps;
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
}

function renderMessage(message: string, emphasis: string | undefined): ReactNode {
  if (!emphasis) return message;
  const startIndex = message.indexOf(emphasis);
  return (
    <>
      {message.slice(0, startIndex)}
      <AppText variant="label">{emphasis}</AppText>
      {message.slice(startIndex + emphasis.length)}
    </>
  );
}

export function NoticeBanner({
  tone,
  message,
  emphasis,
  icon = FEEDBACK_ICONS[tone],
  action,
  onDismiss,
  style,
}: NoticeBannerProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  useAnnouncement(message);
  const toneStyle = {
    backgroundColor: getToneColor(tone, FILL_OPACITY),
    borderColor: getToneBorder(tone),
  };

  return (
    <View
      style={[
        styles.banner,
        toneStyle,
        onDismiss && styles.dismissible,
        isLargeText && styles.wrapped,
        style,
      ]}
    >
      <Icon name={icon} color={tone} />
      <AppText
        role="alert"
        variant="caption"
        style={[styles.message, isLargeText && styles.wideMessage]}
      >
        {renderMessage(message, emphasis)}
      </AppText>
      {action && <TextLink color={tone} {...action} />}
      {onDismiss && (
        <IconButton variant="plain" icon="close" label={t('common.close')} onPress={onDismiss} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
    paddingStart: spacingScale.lg,
    paddingEnd: spacingScale.lg,
    borderWidth: 1,
    borderRadius: cornerRadius.button,
  },
  dismissible: { paddingEnd: spacingScale.xs },
  message: { flex: 1, paddingVertical: spacingScale.md },
  wrapped: { flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: 0 },
  wideMessage: { flexBasis: '60%' },
});
