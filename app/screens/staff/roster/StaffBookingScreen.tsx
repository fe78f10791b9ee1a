import type { Member } from '@varco/domain/accounts/member';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { Icon } from '@/components/Icon';
import { useStaffBooking } from '@/hooks/roster/useStaffBooking';
import { useFormatter } from '@/hooks/useFormatter';
import { palette } from '@/theme';

import { MemberPicker } from '../members/MemberPicker';
import { AttendanceChip } from './AttendanceChip';

export function StaffBookingScreen({
  navigation,
  route,
}: ScreenProps<'StaffBooking'>): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useFormatter();
  const { lesson } = route.params;
  const { bookedMemberIds, pendingMemberId, bookMember } = useStaffBooking(lesson.id, () => {
    // The user may have gone back while the request was in flight.
    if (navigation.isFocused()) navigation.goBack();
  });

  function renderTrailing(member: Member): ReactElement | null {
    if (member.id === pendingMemberId) {
      return <ActivityIndicator aria-label={t('common.loading')} color={palette.accent} />;
    }
    if (bookedMemberIds.has(member.id)) return <AttendanceChip state="booked" />;
    return member.status === 'active' ? (
      <Icon name="plus-circle-outline" size={24} color="accent" />
    ) : null;
  }

  return (
    <MemberPicker
      title={t('roster.booking.action')}
      subtitle={`${lesson.title} · ${formatRelativeDateTime(lesson.startAt)}`}
      onBack={() => navigation.goBack()}
      onSelectMember={(member) => void bookMember(member)}
      renderTrailing={renderTrailing}
    />
  );
}
