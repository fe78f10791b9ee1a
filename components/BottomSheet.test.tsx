import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { renderComponent } from '@/tests/support/renderComponent';

import { ActionButton } from './ActionButton';
import { BottomSheet } from './BottomSheet';
import { showToast } from './showToast';

const TITLE = 'Add measurement';
const ANIMATION_TIMEOUT_MS = 1000;

jest.useFakeTimers();

function MeasurementSheet({ isDirty = false }) {
  const [isVisible, setIsVisible] = useState(true);

  function handleSave() {
    setIsVisible(false);
    showToast({ tone: 'success', title: 'Saved' });
  }

  return (
    <BottomSheet
      title={TITLE}
      isVisible={isVisible}
      isDirty={isDirty}
      onClose={() => setIsVisible(false)}
    >
      <ActionButton label="Save" onPress={handleSave} />
    </BottomSheet>
  );
}

async function finishAnimations() {
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(ANIMATION_TIMEOUT_MS));
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await finishAnimations();
}

async function pressAndroidBack() {
  fireEvent(screen.getByText(TITLE), 'requestClose');
  await finishAnimations();
}

async function dragSheet(translationY, velocityY = 0) {
  act(() => fireGestureHandler(getByGestureTestId('sheet-drag'), [{ translationY, velocityY }]));
  await finishAnimations();
}

describe.each([
  ['a backdrop tap', () => pressButton('Close')],
  ["Android's back button", pressAndroidBack],
  ['a long drag', () => dragSheet(200)],
  ['a fast drag', () => dragSheet(30, 1500)],
])('on %s', (_name, dismissSheet) => {
  it('closes', async () => {
    renderComponent(<MeasurementSheet />);

    await dismissSheet();

    expect(screen.queryByText(TITLE)).toBeNull();
  });

  it('asks before discarding edits', async () => {
    renderComponent(<MeasurementSheet isDirty />);

    await dismissSheet();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

it('stays open after a short, slow drag', async () => {
  renderComponent(<MeasurementSheet />);

  await dragSheet(30);

  expect(screen.getByText(TITLE)).toBeOnTheScreen();
});

it('stays open if the user keeps editing', async () => {
  renderComponent(<MeasurementSheet isDirty />);

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByText(TITLE)).toBeOnTheScreen();
});

it('closes if the user discards the edits', async () => {
  renderComponent(<MeasurementSheet isDirty />);

  await pressButton('Close');
  await pressButton('Discard');

  expect(screen.queryByText(TITLE)).toBeNull();
});

it('keeps showing a toast that was raised while it closed', async () => {
  renderComponent(<MeasurementSheet />);

  await pressButton('Save');

  expect(screen.queryByText(TITLE)).toBeNull();
  expect(screen.getByRole('alert')).toHaveTextContent(/Saved/);
});

it('removes an open dialog before it leaves the screen', async () => {
  renderComponent(<MeasurementSheet isDirty />);
  await pressButton('Close');

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(screen.getByText(TITLE)).toBeOnTheScreen();
  expect(screen.queryByText('Discard your changes?')).toBeNull();
});
