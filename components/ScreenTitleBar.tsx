import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { controlSize, spacingScale } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** The bar does not scroll, so unbounded text would leave no room for the content. */
export const MAX_TITLE_FONT_SCALE = 1.4;

interface ScreenTitleBarProps {
  title: string;
  /** A line above the title. */
  overline?: string;
  /** A line below the title. */
  subtitle?: string;
  /** Adds a back button and makes the title compact. */
  onBack?: () => void;
  actions?: ReactNode;
}

function renderCaption(caption: string | undefined): ReactElement | null {
  if (!caption) return null;
  return (
    <AppText
      variant="caption"
      color="textSecondary"
      numberOfLines={2}
      maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
    >
      {caption}
    </AppText>
  );
}

export function ScreenTitleBar({
  title,
  overline,
  subtitle,
  onBack,
  actions,
}: ScreenTitleBarProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.bar}>
      {onBack && <IconButton icon="chevron-left" label={t('common.back')} onPress={onBack} />}
      <View style={styles.text}>
        {renderCaption(overline)}
        <AppText
          role="heading"
          variant={onBack ? 'subheading' : 'title'}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        >
          {title}
        </AppText>
        {renderCaption(subtitle)}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: controlSize.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
  },
  text: { flex: 1 },
});
