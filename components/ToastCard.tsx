import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { cornerRadius, floatingShadow, palette, spacingScale } from '@/theme';

import { FEEDBACK_ICONS } from './feedbackTone';
import { IconTile } from './IconTile';
import { ListItem } from './ListItem';
import type { ToastContent } from './showToast';

interface ToastCardProps extends ToastContent {
  /** A dismissed toast stays mounted off screen, where screen readers must not reach it. */
  isVisible: boolean;
}

export function ToastCard({
  tone,
  title,
  message,
  icon = FEEDBACK_ICONS[tone],
  isVisible,
}: ToastCardProps): ReactElement {
  return (
    <View accessible role="alert" aria-hidden={!isVisible} style={styles.card}>
      <ListItem leading={<IconTile icon={icon} tone={tone} />} title={title} subtitle={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'stretch',
    marginHorizontal: spacingScale.lg,
    borderWidth: 1,
    borderColor: palette.borderStrong,
    borderRadius: cornerRadius.card,
    backgroundColor: palette.floating,
    boxShadow: floatingShadow,
  },
});
