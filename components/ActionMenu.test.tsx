import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderComponent } from '@/tests/support/renderComponent';
import { pressMenuButton, selectMenuAction } from '@/tests/support/steps/menuSteps';

import { ActionMenu } from './ActionMenu';

const MENU_LABEL = 'Lesson actions';

jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

function renderMenu(props = {}) {
  const onSelect = jest.fn();
  const actions = [{ label: 'Edit', icon: 'pencil-outline', onSelect }];
  renderComponent(<ActionMenu label={MENU_LABEL} title="Pilates" actions={actions} {...props} />);
  return onSelect;
}

async function openMenu() {
  fireEvent.press(screen.getByRole('button', { name: MENU_LABEL }));
  await screen.findByText('Pilates');
}

describe('ActionMenu', () => {
  it.each(['ios', 'android'])('calls the selected action once on %s', async (platform) => {
    jest.replaceProperty(Platform, 'OS', platform);
    const onSelect = renderMenu();

    await selectMenuAction(MENU_LABEL, 'Edit');

    expect(onSelect).toHaveBeenCalledTimes(1);
  });

  it('does not call the action before iOS has dismissed the modal', async () => {
    const onSelect = renderMenu();
    await openMenu();

    await pressMenuButton('Edit');

    expect(onSelect).not.toHaveBeenCalled();
  });

  it('calls no action after a backdrop tap', async () => {
    const onSelect = renderMenu();

    await selectMenuAction(MENU_LABEL, 'Close');

    expect(onSelect).not.toHaveBeenCalled();
  });

  it('does not repeat the previous action when it closes again', async () => {
    const onSelect = renderMenu();
    await selectMenuAction(MENU_LABEL, 'Edit');

    await selectMenuAction(MENU_LABEL, 'Close');

    expect(onSelect).toHaveBeenCalledTimes(1);
  });

  it('replaces the button with a spinner while isPending', () => {
    renderMenu({ isPending: true });

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: MENU_LABEL })).toBeNull();
  });
});
