import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/IconTile';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { SectionTitle } from '@/components/SectionTitle';
import { useNextBooking } from '@/hooks/lessons/useNextBooking';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';

export function NextBookingCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDateTime, formatTime } = useFormatter();
  const today = useToday();
  const booking = useNextBooking();

  if (!booking) return null;
  return (
    <>
      <SectionTitle title={t('lessons.nextBooking')} />
      <ListGroup>
        <ListItem
          title={booking.title}
          subtitle={`${formatRelativeDateTime(booking.startAt)}–${formatTime(booking.endAt)}`}
          leading={<IconTile icon="calendar-check" tone="info" />}
          hasChevron
          onPress={() =>
            navigation.navigate('Home', { screen: 'Lessons', params: { date: today } })
          }
        />
      </ListGroup>
    </>
  );
}
