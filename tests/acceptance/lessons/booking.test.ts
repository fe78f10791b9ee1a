import { screen } from '@testing-library/react-native';
import { HOUR_MS } from '@varco/domain/common/calendar';

import { callFunction } from '@/api/callFunction';
import { createBookingFixture } from '@/dev/fixtures/bookingFixture';
import { createMemberFixture } from '@/dev/fixtures/memberFixture';
import { findToast } from '@/tests/support/badgeScenario';
import { interceptNextCall } from '@/tests/support/interceptNextCall';
import {
  createMemberLessonScenario,
  launchLessons,
} from '@/tests/support/lessons/memberLessonScenario';
import {
  NETWORK_ERROR_MESSAGE,
  pressButton,
  pressDialogButton,
} from '@/tests/support/steps/commonSteps';
import { signInClient } from '@/tests/support/testClients';

it('blocks Book at 10 of 10 with "Lesson full"', async () => {
  const { member } = await createMemberLessonScenario({ capacity: 10, bookedCount: 10 });
  await launchLessons(member);

  await pressButton(/^Book Pilates/);

  expect(await findToast('Lesson full')).toBeOnTheScreen();
  expect(screen.queryByText('Booked')).toBeNull();
});

it('refuses Cancel 1 hour before the start with a 2-hour window', async () => {
  const { member, lesson } = await createMemberLessonScenario({ startAt: Date.now() + HOUR_MS });
  await createBookingFixture(lesson, member);
  await launchLessons(member);

  await pressButton(/^Cancel Pilates/);

  expect(await findToast('You can cancel up to 2 hours before the start.')).toBeOnTheScreen();
  expect(screen.getByText('Booked')).toBeOnTheScreen();
});

it('books a lesson', async () => {
  const { member } = await createMemberLessonScenario();
  await launchLessons(member);

  await pressButton(/^Book Pilates/);

  await findToast('You’re booked for Pilates');
  expect(await screen.findByText('Booked')).toBeOnTheScreen();
  expect(await screen.findByText('9 places free')).toBeOnTheScreen();
});

it('cancels a booking after confirmation', async () => {
  const { member, lesson } = await createMemberLessonScenario();
  await createBookingFixture(lesson, member);
  await launchLessons(member);

  await pressButton(/^Cancel Pilates/);
  await pressDialogButton('Cancel booking');

  await findToast('Booking cancelled');
  expect(await screen.findByText('Book')).toBeOnTheScreen();
  expect(await screen.findByText('10 places free')).toBeOnTheScreen();
});

it('keeps the lesson bookable when the request fails', async () => {
  const { member } = await createMemberLessonScenario();
  await launchLessons(member);
  interceptNextCall('bookLesson', () => Promise.reject(new TypeError('fetch failed')));

  await pressButton(/^Book Pilates/);

  await findToast(NETWORK_ERROR_MESSAGE);
  expect(await screen.findByRole('button', { name: /^Book Pilates/, busy: false })).toBeEnabled();
  expect(screen.getByText('10 places free')).toBeOnTheScreen();
});

it('updates the remaining capacity when another member books', async () => {
  const { centre, member, lesson } = await createMemberLessonScenario();
  const otherClient = await signInClient(await createMemberFixture(centre));
  await launchLessons(member);
  await screen.findByText('10 places free');

  await callFunction(otherClient, 'bookLesson', { lessonId: lesson.id });

  expect(await screen.findByText('9 places free')).toBeOnTheScreen();
});
