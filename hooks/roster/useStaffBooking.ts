import type { Member } from '@varco/domain/accounts/member';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/showToast';

import { useCallable } from '../useCallable';
import { useErrorMessage } from '../useErrorMessage';
import { useRosterBookings } from './useRosterBookings';

interface StaffBooking {
  bookedMemberIds: Set<string>;
  /** The member whose booking request is in flight. */
  pendingMemberId: string | null;
  bookMember: (member: Member) => Promise<void>;
}

export function useStaffBooking(lessonId: string, onBooked: () => void): StaffBooking {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { mutateAsync, isPending, variables } = useCallable('setBookingState');
  const bookings = useRosterBookings(lessonId).data;
  const bookedMemberIds = new Set(bookings?.map((booking) => booking.memberId));

  async function bookMember({ id: memberId, name }: Member): Promise<void> {
    if (isPending) return;
    // Setting an existing booking to `booked` would undo its attendance correction.
    if (bookedMemberIds.has(memberId)) {
      showToast({ tone: 'info', title: t('roster.booking.alreadyBooked', { name }) });
      return;
    }
    try {
      await mutateAsync({ lessonId, memberId, state: 'booked' });
      showToast({ tone: 'success', title: t('roster.booking.success', { name }) });
      onBooked();
    } catch (error) {
      showToast({
        tone: 'danger',
        title: t('roster.booking.failure', { name }),
        message: getErrorMessage(error),
      });
    }
  }

  return { bookedMemberIds, pendingMemberId: isPending ? variables.memberId : null, bookMember };
}
