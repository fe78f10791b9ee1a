import { randomUUID } from 'node:crypto';

import type { CallableName } from '@varco/domain/callables';

import type { Login } from '@/dev/fixtures/accountFixture';
import { createCentreFixture } from '@/dev/fixtures/centreFixture';
import { createExerciseInput, getExerciseId } from '@/dev/fixtures/exerciseFixture';
import { createLessonFixture } from '@/dev/fixtures/lessonFixture';
import { createMemberFixture } from '@/dev/fixtures/memberFixture';
import { createPacketFixture } from '@/dev/fixtures/presenceFixture';
import { createProgrammeFixture, createProgrammeInput } from '@/dev/fixtures/programmeFixture';
import { createReaderFixture } from '@/dev/fixtures/readerFixture';

import { signUpAccount } from './callableClient';

type CallableRequests = Record<CallableName, [caller: Login, input: object]>;

/** Creates a centre, and for each callable a well-formed request whose ids belong to that centre. */
export async function createCallableRequests() {
  const centre = await createCentreFixture();
  const { id: centreId, staff, ...settings } = centre;
  const [applicant, member, reader, lesson] = await Promise.all([
    signUpAccount(),
    createMemberFixture(centre),
    createReaderFixture(centre),
    createLessonFixture(centre),
  ]);
  const exerciseId = getExerciseId(centre, 'dip');
  const item = { exerciseId, sets: 3, reps: '8', loadKg: 10, restSec: 60 };
  const days = [{ name: 'Push', items: [item] }];
  const programme = await createProgrammeFixture(centre, member, { days });

  const { id: memberId, name, birthDate, cardNumber, registrationCode, credential } = member;
  const { id: lessonId, title, durationMin, room, instructor, capacity } = lesson;
  const startAt = new Date(lesson.startAt).toISOString();
  const lessonFields = { title, startAt, durationMin, room, instructor, capacity };
  const deviceFields = { secretHash: 'a'.repeat(64), platform: 'ios', modelName: 'iPhone 15' };
  const packet = createPacketFixture(credential);

  const requests: CallableRequests = {
    registerMember: [applicant, { name, birthDate, centreId }],
    updateMemberProfile: [member, { name, photoUrl: 'data:image/jpeg;base64,/9j/AAAA' }],
    deleteAccount: [member, {}],
    linkMember: [staff, { memberId, cardNumber, registrationCode }],
    updateCardNumber: [staff, { memberId, cardNumber }],
    setMemberStatus: [staff, { memberId, status: 'suspended' }],
    createStaffAccount: [staff, { email: `${randomUUID()}@example.com` }],
    deleteStaffAccount: [staff, { userId: staff.userId }],
    updateCentre: [staff, settings],
    registerDevice: [member, { deviceCode: credential.deviceCode, ...deviceFields }],
    activateDevice: [staff, { deviceId: credential.deviceCode }],
    disableDevice: [staff, { deviceId: credential.deviceCode }],
    uploadPresence: [member, { packet, readerId: reader.id, result: 'granted', method: 'tap' }],
    saveReader: [staff, { id: reader.id, bleName: 'VARCO-POOL', label: 'Pool', kind: 'door' }],
    deleteReader: [staff, { readerId: reader.id }],
    listReaderTokens: [staff, {}],
    rotateReaderToken: [staff, { readerId: reader.id }],
    bookLesson: [member, { lessonId }],
    cancelLesson: [member, { lessonId }],
    cancelTimetableLesson: [staff, { lessonId }],
    createLessons: [staff, { requestId: randomUUID(), weekCount: 2, ...lessonFields }],
    updateLesson: [staff, { lessonId, ...lessonFields }],
    setBookingState: [staff, { lessonId, memberId, state: 'booked' }],
    saveExercise: [staff, createExerciseInput({ id: exerciseId, thumbnailUrl: 'dip.jpg' })],
    saveProgramme: [staff, createProgrammeInput(centre, member, { id: programme.id, days })],
  };
  return { centreId, requests };
}
