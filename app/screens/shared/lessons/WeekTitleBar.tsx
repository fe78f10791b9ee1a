import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { MAX_TITLE_FONT_SCALE, ScreenTitleBar } from '@/components/ScreenTitleBar';
import { TextLink } from '@/components/TextLink';
import { useAnnouncement } from '@/components/useAnnouncement';
import type { WeekSelection } from '@/hooks/lessons/useWeekSelection';
import { useFormatter } from '@/hooks/useFormatter';
import { controlSize, spacingScale, textStyles } from '@/theme';

/** The space that a touch target adds above and below each of the two lines. */
const WEEK_INSET = (controlSize.touchTarget - textStyles.caption.lineHeight) / 2;
const TITLE_INSET = (controlSize.touchTarget - textStyles.title.lineHeight) / 2;

interface WeekTitleBarProps {
  title: string;
  selection: WeekSelection;
  /** Placed after the previous and next week buttons. */
  actions?: ReactNode;
}

export function WeekTitleBar({ title, selection, actions }: WeekTitleBarProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeek } = useFormatter();
  const { today, selectedDate, weekStart, selectDate, shiftWeek } = selection;
  const weekText = formatWeek(weekStart);
  useAnnouncement(weekText);

  return (
    <View style={styles.bar}>
      <View style={styles.weekRow}>
        <AppText
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          style={styles.week}
        >
          {weekText}
        </AppText>
        {selectedDate !== today && (
          <TextLink label={t('common.today')} onPress={() => selectDate(today)} />
        )}
      </View>
      <ScreenTitleBar
        title={title}
        actions={
          <View style={styles.actions}>
            <IconButton
              icon="chevron-left"
              label={t('lessons.previousWeek')}
              onPress={() => shiftWeek(-1)}
            />
            <IconButton
              icon="chevron-right"
              label={t('lessons.nextWeek')}
              onPress={() => shiftWeek(1)}
            />
            {actions}
          </View>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margins put both lines where the other tabs have their overline and title.
  bar: { marginBottom: -TITLE_INSET },
  weekRow: {
    zIndex: 1,
    minHeight: controlSize.touchTarget,
    marginTop: -WEEK_INSET,
    marginBottom: -WEEK_INSET - TITLE_INSET,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.sm,
  },
  week: { flexShrink: 1 },
  actions: { flexDirection: 'row', gap: spacingScale.xs },
});
