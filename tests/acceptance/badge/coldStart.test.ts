import {
  findNearestReaderRow,
  findToast,
  launchBadge,
  pressOpen,
} from '@/tests/support/badgeScenario';

it('opens the door while the history is still being read from storage', async () => {
  const { phone } = await launchBadge();
  await phone.closeApp();
  // Every read of a record table starts by listing the keys.
  jest.spyOn(phone.keyValueStorage, 'getAllKeys').mockReturnValue(new Promise(() => {}));

  await phone.launchApp();
  await findNearestReaderRow();
  await pressOpen();

  expect(await findToast('Opened')).toBeOnTheScreen();
});
