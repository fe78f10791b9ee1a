import { screen, userEvent } from '@testing-library/react-native';

import { pressButton, pressDialogButton } from './commonSteps';
import { pressTab } from './staffSteps';

export async function startNextSession() {
  await pressTab('Training');
  await pressButton('Start session');
}

/** `setName` is, for example, "Back squat, set 1". */
export function findSetCheckbox(setName: string) {
  return screen.findByRole('checkbox', { name: setName });
}

export async function completeSet(setName: string) {
  await userEvent.press(await findSetCheckbox(setName));
}

export async function saveDoneSets() {
  await pressButton('Save');
  await pressDialogButton('Drop them');
  await screen.findByText('Workout saved');
}
