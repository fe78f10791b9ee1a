import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FeedbackPressable } from '@/components/FeedbackPressable';
import { cornerRadius, palette, spacingScale } from '@/theme';

import type { DevPhone } from '../phone/devPhone';
import { PanelSheet } from './PanelSheet';

interface DevPanelProps {
  phone: DevPhone;
}

export function DevPanel({ phone }: DevPanelProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FeedbackPressable
        aria-label="Dev panel"
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <View style={styles.handleBar} />
      </FeedbackPressable>
      <PanelSheet phone={phone} isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  // As wide as a screen's padding, so it covers none of the app's controls.
  handle: {
    position: 'absolute',
    top: '35%',
    right: 0,
    width: spacingScale.lg,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handleBar: {
    width: 4,
    height: 48,
    borderRadius: cornerRadius.full,
    backgroundColor: palette.info,
  },
});
