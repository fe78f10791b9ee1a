import type { EpochMs } from '@varco/domain/common/fields';
import {
  type AttendanceState,
  listAttendanceCorrections,
  type RosterBooking,
} from '@varco/domain/lessons/roster';
import { useTranslation } from 'react-i18next';

import type { MenuAction, MenuActions } from '@/components/ActionMenu';

import { type CallableAction, useCallableAction } from '../useCallableAction';

const APPEARANCE_BY_CORRECTION: Record<AttendanceState, Pick<MenuAction, 'icon' | 'tone'>> = {
  attended: { icon: 'check-circle-outline', tone: 'success' },
  noShow: { icon: 'close-circle-outline', tone: 'warning' },
  booked: { icon: 'undo-variant' },
};

function useAttendanceCorrection(
  { lessonId, memberId }: RosterBooking,
  state: AttendanceState,
): CallableAction {
  const { t } = useTranslation();
  return useCallableAction('setBookingState', {
    input: { lessonId, memberId, state },
    successTitle: t(`roster.correction.${state}.success`),
  });
}

export function useRosterEntryActions(
  booking: RosterBooking,
  memberName: string,
  now: EpochMs,
): MenuActions {
  const { t } = useTranslation();
  const corrections = {
    attended: useAttendanceCorrection(booking, 'attended'),
    noShow: useAttendanceCorrection(booking, 'noShow'),
    booked: useAttendanceCorrection(booking, 'booked'),
  };
  const removal = useCallableAction('setBookingState', {
    input: { lessonId: booking.lessonId, memberId: booking.memberId, state: 'cancelled' },
    confirmation: {
      title: t('roster.removal.title'),
      message: t('roster.removal.message', { name: memberName }),
      confirmLabel: t('roster.removal.confirm'),
      isDestructive: true,
    },
    successTitle: t('roster.removal.success'),
  });

  const correctionActions = listAttendanceCorrections(booking, now).map((state) => ({
    ...APPEARANCE_BY_CORRECTION[state],
    label: t(`roster.correction.${state}.action`),
    onSelect: corrections[state].runAction,
  }));
  const removeAction: MenuAction = {
    label: t('roster.removal.action'),
    icon: 'account-remove-outline',
    tone: 'danger',
    onSelect: removal.runAction,
  };

  return {
    actions: [...correctionActions, removeAction],
    isPending: [...Object.values(corrections), removal].some(({ isPending }) => isPending),
  };
}
