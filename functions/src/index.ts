import { initializeApp } from 'firebase-admin/app';
import { defineString } from 'firebase-functions/params';
import { onRequest } from 'firebase-functions/v2/https';
import { setGlobalOptions } from 'firebase-functions/v2/options';

import {
  authorizeMember,
  authorizeSignedIn,
  authorizeStaff,
  authorizeUser,
} from './common/authorization';
import { createServerContext } from './common/context';
import { defineCallable } from './common/defineCallable';
import { handleActivateDevice } from './devices/activateDevice';
import { handleDisableDevice } from './devices/disableDevice';
import { handleRegisterDevice } from './devices/registerDevice';
import { handleLinkMember } from './members/linkMember';
import { handleRegisterMember } from './members/registerMember';
import { handleSetMemberStatus } from './members/setMemberStatus';
import { handleUploadPresence } from './presences/uploadPresence';
import { handleGetAccessList } from './readers/getAccessList';
import { handleRotateReaderToken } from './readers/rotateReaderToken';
import { handleCreateStaffAccount } from './staff/createStaffAccount';

const app = initializeApp();

setGlobalOptions({
  region: defineString('FUNCTIONS_REGION', {
    default: 'us-central1',
    description: 'The region of every function. The app must be built with the same value.',
  }),
});

export const registerMember = defineCallable(
  'registerMember',
  authorizeSignedIn,
  handleRegisterMember,
);
export const linkMember = defineCallable('linkMember', authorizeStaff, handleLinkMember);
export const setMemberStatus = defineCallable(
  'setMemberStatus',
  authorizeStaff,
  handleSetMemberStatus,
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

export const uploadPresence = defineCallable(
  'uploadPresence',
  authorizeMember,
  handleUploadPresence,
);

export const rotateReaderToken = defineCallable(
  'rotateReaderToken',
  authorizeStaff,
  handleRotateReaderToken,
);
export const getAccessList = onRequest((request, response) =>
  handleGetAccessList(createServerContext(app), request, response),
);
