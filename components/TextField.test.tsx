import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderComponent } from '@/tests/support/renderComponent';

import { TextField } from './TextField';

it('masks a password by default', () => {
  renderComponent(<TextField label="Password" secureTextEntry />);

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
});

it('reveals a password on request', () => {
  renderComponent(<TextField label="Password" secureTextEntry />);

  fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

it('announces its error to screen readers', () => {
  renderComponent(<TextField label="Name" error="Enter your name" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter your name');
});

it.each([
  ['next', 'Avanti'],
  [undefined, 'Fine'],
])("translates the iOS number pad's button for returnKeyType %s", (returnKeyType, expected) => {
  renderComponent(
    <TextField label="Peso" inputMode="decimal" returnKeyType={returnKeyType} />,
    'it-IT',
  );

  expect(screen.getByLabelText('Peso')).toHaveProp('inputAccessoryViewButtonLabel', expected);
});
