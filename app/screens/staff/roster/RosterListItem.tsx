import { useNavigation } from '@react-navigation/native';
import type { EpochMs } from '@varco/domain/common/fields';
import type { RosterEntry } from '@varco/domain/lessons/roster';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionMenu } from '@/components/ActionMenu';
import { AppText } from '@/components/AppText';
import { FeedbackPressable } from '@/components/FeedbackPressable';
import { MemberPhoto } from '@/components/MemberPhoto';
import { useRosterEntryActions } from '@/hooks/roster/useRosterEntryActions';
import { spacingScale } from '@/theme';

import { AttendanceChip } from './AttendanceChip';

interface RosterListItemProps extends RosterEntry {
  now: EpochMs;
}

export const RosterListItem = memo(function RosterListItem({
  booking,
  member,
  now,
}: RosterListItemProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = member?.name ?? t('roster.deletedMember');
  const menu = useRosterEntryActions(booking, name, now);

  return (
    <View style={styles.row}>
      <FeedbackPressable
        disabled={member === null}
        onPress={() => navigation.navigate('MemberRecord', { memberId: booking.memberId })}
        style={styles.member}
      >
        <MemberPhoto name={name} photoUrl={member?.photoUrl} />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{name}</AppText>
          <View style={styles.attendance}>
            <AttendanceChip state={booking.state} />
            {booking.isCorrectedByStaff && (
              <AppText variant="footnote" color="textMuted">
                {t('roster.correctedByStaff')}
              </AppText>
            )}
          </View>
        </View>
      </FeedbackPressable>
      <ActionMenu
        label={t('roster.memberActions', { name })}
        title={name}
        variant="plain"
        {...menu}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacingScale.xs },
  member: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
    paddingLeft: spacingScale.lg,
    paddingVertical: spacingScale.md,
  },
  text: { flex: 1, gap: spacingScale.xs },
  attendance: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacingScale.sm,
    rowGap: spacingScale.xxs,
  },
});
