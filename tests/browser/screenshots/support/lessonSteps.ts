import { addDays, getCalendarDate, getInstant, getWeekStart } from '@varco/domain/common/calendar';
import { listWeekDates } from '@varco/domain/lessons/lessonWeek';
import type { TFunction } from 'i18next';

import type { CentreFixture } from '@/dev/fixtures/centreFixture';

import type { PreviewPhone } from './PreviewPhone';

export const TUESDAY_INDEX = 1;

function getTomorrow({ timezone }: CentreFixture) {
  return addDays(getCalendarDate(Date.now(), timezone), 1);
}

export function getInstantTomorrow(centre: CentreFixture, time: string) {
  return getInstant(getTomorrow(centre), time, centre.timezone);
}

export async function selectWeekday(phone: PreviewPhone, t: TFunction, weekdayIndex: number) {
  const dayStrip = phone.page.getByRole('tablist', { name: t('lessons.weekDays') });
  await dayStrip.getByRole('tab').nth(weekdayIndex).click();
}

/** Starts from the current week. */
export async function selectTomorrow(phone: PreviewPhone, t: TFunction, centre: CentreFixture) {
  const tomorrow = getTomorrow(centre);
  const weekdayIndex = listWeekDates(getWeekStart(tomorrow)).indexOf(tomorrow);
  if (weekdayIndex === 0) await phone.tapButton(t('lessons.nextWeek'));
  await selectWeekday(phone, t, weekdayIndex);
  return weekdayIndex;
}
