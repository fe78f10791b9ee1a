import type { ReactElement } from 'react';
import { type PressableProps, StyleSheet } from 'react-native';

import { FeedbackPressable } from '@/components/FeedbackPressable';
import { Icon } from '@/components/Icon';
import { controlSize, cornerRadius, getToneFill, palette } from '@/theme';

import { setTableStyles } from './setTableStyles';

const ICONS = {
  pending: { name: 'check-bold', color: 'textMuted' },
  done: { name: 'check-bold', color: 'background' },
  remove: { name: 'trash-can-outline', color: 'danger' },
} as const;

interface SetActionButtonProps extends Omit<PressableProps, 'style'> {
  variant: keyof typeof ICONS;
}

export function SetActionButton({
  variant,
  ...pressableProps
}: SetActionButtonProps): ReactElement {
  return (
    <FeedbackPressable
      style={[setTableStyles.actionColumn, styles.button, styles[variant]]}
      {...pressableProps}
    >
      <Icon {...ICONS[variant]} />
    </FeedbackPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    height: controlSize.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadius.tile,
  },
  pending: { backgroundColor: palette.raised },
  done: { backgroundColor: palette.success },
  remove: { backgroundColor: getToneFill('danger') },
});
