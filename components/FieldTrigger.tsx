import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacingScale } from '@/theme';

import { AppText } from './AppText';
import { FeedbackPressable } from './FeedbackPressable';
import { Icon } from './Icon';

interface FieldTriggerProps {
  /** Read by screen readers; not drawn. */
  label: string;
  valueText: string;
  isPlaceholder?: boolean;
  hasChevron?: boolean;
  isExpanded: boolean;
  onPress: () => void;
}

/** The content of a `FieldFrame` whose value is picked: it shows the value and opens the picker. */
export function FieldTrigger({
  label,
  valueText,
  isPlaceholder,
  hasChevron = true,
  isExpanded,
  onPress,
}: FieldTriggerProps): ReactElement {
  return (
    <FeedbackPressable
      aria-label={label}
      // Both platforms read a button's value, but ARIA allows no `aria-valuetext` on a button.
      accessibilityValue={{ text: valueText }}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.trigger}
    >
      <AppText color={isPlaceholder ? 'textMuted' : 'textPrimary'} style={styles.value}>
        {valueText}
      </AppText>
      {hasChevron && (
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={22} color="textMuted" />
      )}
    </FeedbackPressable>
  );
}

const styles = StyleSheet.create({
  trigger: { flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center' },
  value: { flex: 1, paddingHorizontal: spacingScale.xxs, paddingVertical: spacingScale.md },
});
