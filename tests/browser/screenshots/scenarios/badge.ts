import type { Page } from '@playwright/test';

import { getAdminContext } from '@/dev/fixtures/adminContext';
import { TEST_LOGINS } from '@/dev/seed/testLogins';

import { test } from '../support/screenshotTest';

/** Gives the readers of `page` an access list that revokes every device, so that they deny entry. */
async function clearAccessLists(page: Page) {
  const devices = getAdminContext().firestore.collection('devices');
  const { docs } = await devices.where('centreId', '==', 'aurora').get();
  const entries = docs.map(({ id }) => ({ deviceCode: id, secretHash: null }));
  const json = { entries, cursor: 'last', hasMore: false };
  await page.route(/\/accessList\b/, (route) => route.fulfill({ json }));
  await page.evaluate('varcoDev.refreshAccessLists()');
}

test('opening the door and the list of visits', async ({ phone, recorder, t }) => {
  await phone.refuseCallable('uploadPresence', 'invalidSignature');
  await phone.switchAccount(TEST_LOGINS.member);
  await recorder.captureScreen('ready', t('badge.readers.nearest'));
  await recorder.captureSection('readers-and-visits', t('visits.recentTitle'));
  await phone.tapButton(t('common.seeAll'));
  await recorder.captureScreen('visits', t('visits.historyTitle'));
  await phone.navigateBack();

  await phone.scrollToText(t('badge.active'));
  await phone.tapButton(t('badge.open'));
  await recorder.captureToast('opened', t('badge.result.granted'));
  await phone.waitForText(t('visits.status.refused'));
  await phone.updateSettings({ networkMode: 'refuse' });
  await phone.tapButton(t('badge.open'));
  await recorder.captureToast('opened-offline', t('badge.result.granted'));

  await phone.updateSettings({ sendFailure: 'timeout' });
  await phone.tapButton(t('badge.open'));
  await recorder.captureToast('reader-timeout', t('badge.result.failure.timeout'));
  await phone.updateSettings({ sendFailure: null });
  await clearAccessLists(phone.page);
  await phone.tapButton(t('badge.open'));
  await recorder.captureToast('denied', t('badge.result.denialReason.unknownDevice'));
  await phone.tapButton(t('common.seeAll'));
  await recorder.captureSection('visit-marks', t('visits.status.pending'));
  await phone.navigateBack();

  await phone.updateSettings({ rssiByBleName: { 'VARCO-MAIN': null, 'VARCO-POOL': null } });
  await recorder.captureSection('searching', t('badge.searchTitle'));
  await phone.tapButton(t('badge.open'));
  await recorder.captureToast('no-reader', t('badge.result.noReaderHint'));
});
