import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ParseKeys } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FeedbackPressable } from '@/components/FeedbackPressable';
import { Icon, type IconName } from '@/components/Icon';
import { controlSize, palette, spacingScale } from '@/theme';

import type { HomeTabParams, StaffTabParams } from './routes';

type TabName = keyof HomeTabParams | keyof StaffTabParams;

const TABS: Record<TabName, { icon: IconName; labelKey: ParseKeys }> = {
  Badge: { icon: 'contactless-payment-circle', labelKey: 'navigation.badge' },
  Lessons: { icon: 'calendar-month', labelKey: 'navigation.lessons' },
  Training: { icon: 'dumbbell', labelKey: 'navigation.training' },
  Progress: { icon: 'chart-line', labelKey: 'navigation.progress' },
  ProfileSettings: { icon: 'account-circle-outline', labelKey: 'navigation.profile' },
  Registrations: { icon: 'account-clock-outline', labelKey: 'navigation.registrations' },
  MemberSearch: { icon: 'account-group', labelKey: 'navigation.members' },
  Timetable: { icon: 'calendar-month', labelKey: 'navigation.timetable' },
  Programmes: { icon: 'clipboard-text-outline', labelKey: 'navigation.programmes' },
  Centre: { icon: 'domain', labelKey: 'navigation.centre' },
};

/** Sizes each tab by its label. The default bar's equal widths truncate labels on a narrow phone. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { icon, labelKey } = TABS[route.name as TabName];
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'textMuted';

        function handlePress(): void {
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          navigation.navigate(route.name);
        }

        return (
          <FeedbackPressable
            key={route.key}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={isSelected}
            // The label does not scale, so with large text iOS magnifies it on a long press.
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={t(labelKey)}
            onPress={handlePress}
            style={styles.tab}
          >
            <Icon name={icon} size={24} color={color} />
            <AppText variant="footnote" color={color} allowFontScaling={false}>
              {t(labelKey)}
            </AppText>
          </FeedbackPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacingScale.xs,
    borderTopWidth: 1,
    borderTopColor: palette.border,
    backgroundColor: palette.card,
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacingScale.xxs,
    minWidth: controlSize.touchTarget,
    height: controlSize.tabBar,
  },
});
