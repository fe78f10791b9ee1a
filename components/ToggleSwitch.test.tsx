import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '@/tests/support/renderComponent';

import { ToggleSwitch } from './ToggleSwitch';

describe.each([true, false])('ToggleSwitch with value %s', (value) => {
  it('exposes the value as its checked state', async () => {
    renderComponent(<ToggleSwitch label="Voice" value={value} onValueChange={jest.fn()} />);

    expect(await screen.findByRole('switch', { name: 'Voice', checked: value })).toBeOnTheScreen();
  });

  it('reports the opposite value when pressed', async () => {
    const handleValueChange = jest.fn();
    renderComponent(<ToggleSwitch label="Voice" value={value} onValueChange={handleValueChange} />);

    fireEvent.press(await screen.findByRole('switch'));

    expect(handleValueChange).toHaveBeenCalledWith(!value);
  });
});
