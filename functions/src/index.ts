import path from 'node:path';

import { initializeApp } from 'firebase-admin/app';
import { defineString } from 'firebase-functions/params';
import { onRequest } from 'firebase-functions/v2/https';
import { setGlobalOptions } from 'firebase-functions/v2/options';
import { onSchedule } from 'firebase-functions/v2/scheduler';

import { handleResumeAccountDeletions } from './accounts/accountDeletions';
import { handleDeleteAccount } from './accounts/deleteAccount';
import { handleBookLesson } from './bookings/bookLesson';
import { handleCancelLesson } from './bookings/cancelLesson';
import { handleFinalizeBookings } from './bookings/finalizeBookings';
import { serializeByLesson } from './bookings/serializeByLesson';
import { handleSetBookingState } from './bookings/setBookingState';
import { handleUpdateCentre } from './centres/updateCentre';
import {
  authorizeMember,
  authorizeNonStaff,
  authorizeStaff,
  authorizeUser,
} from './common/authorization';
import { createServerContext } from './common/context';
import { defineCallable } from './common/defineCallable';
import { handleActivateDevice } from './devices/activateDevice';
import { handleDisableDevice } from './devices/disableDevice';
import { handleRegisterDevice } from './devices/registerDevice';
import { handleGetExerciseMedia } from './exercises/getExerciseMedia';
import { handleSaveExercise } from './exercises/saveExercise';
import { handleCancelTimetableLesson } from './lessons/cancelTimetableLesson';
import { handleCreateLessons } from './lessons/createLessons';
import { handleUpdateLesson } from './lessons/updateLesson';
import { handleLinkMember } from './members/linkMember';
import { handleRegisterMember } from './members/registerMember';
import { handleSetMemberStatus } from './members/setMemberStatus';
import { handleUpdateCardNumber } from './members/updateCardNumber';
import { handleUpdateMemberProfile } from './members/updateMemberProfile';
import { handleUploadPresence } from './presences/uploadPresence';
import { handleSaveProgramme } from './programmes/saveProgramme';
import { handleDeleteReader } from './readers/deleteReader';
import { handleGetAccessList } from './readers/getAccessList';
import { handleListReaderTokens } from './readers/listReaderTokens';
import { handleRotateReaderToken } from './readers/rotateReaderToken';
import { handleSaveReader } from './readers/saveReader';
import { handleCreateStaffAccount } from './staff/createStaffAccount';
import { handleDeleteStaffAccount } from './staff/deleteStaffAccount';

const MEDIA_DIRECTORY = path.join(__dirname, '../media');

const app = initializeApp();

setGlobalOptions({
  region: defineString('FUNCTIONS_REGION', {
    default: 'us-central1',
    description: 'The region of every function. The app must be built with the same value.',
  }),
});

export const registerMember = defineCallable(
  'registerMember',
  authorizeNonStaff,
  handleRegisterMember,
);
export const linkMember = defineCallable('linkMember', authorizeStaff, handleLinkMember);
export const setMemberStatus = defineCallable(
  'setMemberStatus',
  authorizeStaff,
  handleSetMemberStatus,
);
export const updateCardNumber = defineCallable(
  'updateCardNumber',
  authorizeStaff,
  handleUpdateCardNumber,
);
export const updateMemberProfile = defineCallable(
  'updateMemberProfile',
  authorizeMember,
  handleUpdateMemberProfile,
);

export const deleteAccount = defineCallable(
  'deleteAccount',
  authorizeNonStaff,
  handleDeleteAccount,
  { timeoutSeconds: 540 },
);
export const resumeAccountDeletions = onSchedule(
  { schedule: 'every 15 minutes', timeoutSeconds: 540 },
  () => handleResumeAccountDeletions(createServerContext(app)),
);

export const registerDevice = defineCallable(
  'registerDevice',
  authorizeMember,
  handleRegisterDevice,
);
export const activateDevice = defineCallable(
  'activateDevice',
  authorizeStaff,
  handleActivateDevice,
);
export const disableDevice = defineCallable('disableDevice', authorizeUser, handleDisableDevice);

export const createStaffAccount = defineCallable(
  'createStaffAccount',
  authorizeStaff,
  handleCreateStaffAccount,
);
export const deleteStaffAccount = defineCallable(
  'deleteStaffAccount',
  authorizeStaff,
  handleDeleteStaffAccount,
);
export const updateCentre = defineCallable('updateCentre', authorizeStaff, handleUpdateCentre);

export const uploadPresence = defineCallable(
  'uploadPresence',
  authorizeMember,
  handleUploadPresence,
);

export const createLessons = defineCallable('createLessons', authorizeStaff, handleCreateLessons);
export const updateLesson = defineCallable(
  'updateLesson',
  authorizeStaff,
  serializeByLesson(handleUpdateLesson),
);
export const cancelTimetableLesson = defineCallable(
  'cancelTimetableLesson',
  authorizeStaff,
  serializeByLesson(handleCancelTimetableLesson),
);

export const bookLesson = defineCallable(
  'bookLesson',
  authorizeMember,
  serializeByLesson(handleBookLesson),
  // The lock covers one instance, so few instances take many requests each: at most `maxInstances`
  // bookings contend for a lesson. `concurrency` is within async-lock's queue limit of 1,000.
  { concurrency: 500, maxInstances: 4, cpu: 1, memory: '512MiB' },
);
export const cancelLesson = defineCallable(
  'cancelLesson',
  authorizeMember,
  serializeByLesson(handleCancelLesson),
);
export const setBookingState = defineCallable(
  'setBookingState',
  authorizeStaff,
  serializeByLesson(handleSetBookingState),
);
export const finalizeBookings = onSchedule(
  { schedule: 'every 15 minutes', timeoutSeconds: 540 },
  () => handleFinalizeBookings(createServerContext(app)),
);

export const saveExercise = defineCallable('saveExercise', authorizeStaff, handleSaveExercise);
export const saveProgramme = defineCallable('saveProgramme', authorizeStaff, handleSaveProgramme);
export const getExerciseMedia = onRequest((request, response) =>
  handleGetExerciseMedia(MEDIA_DIRECTORY, request, response),
);

export const saveReader = defineCallable('saveReader', authorizeStaff, handleSaveReader);
export const deleteReader = defineCallable('deleteReader', authorizeStaff, handleDeleteReader);
export const listReaderTokens = defineCallable(
  'listReaderTokens',
  authorizeStaff,
  handleListReaderTokens,
);
export const rotateReaderToken = defineCallable(
  'rotateReaderToken',
  authorizeStaff,
  handleRotateReaderToken,
);
export const getAccessList = onRequest((request, response) =>
  handleGetAccessList(createServerContext(app), request, response),
);
