import { zodResolver } from '@hookform/resolvers/zod';
import { screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { renderComponent } from '@/tests/support/renderComponent';

import { ActionButton } from './ActionButton';
import { FormTextField } from './FormTextField';

const resolver = zodResolver(z.object({ name: z.string().min(1, 'Enter your name') }));

function NameForm({ onSubmit }) {
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { name: '' } });
  return (
    <>
      <FormTextField control={control} name="name" label="Name" />
      <ActionButton label="Save" onPress={handleSubmit((values) => onSubmit(values))} />
    </>
  );
}

it('passes the typed text to the form', async () => {
  const onSubmit = jest.fn();
  renderComponent(<NameForm onSubmit={onSubmit} />);

  await userEvent.type(screen.getByLabelText('Name'), 'Ada');
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onSubmit).toHaveBeenCalledWith({ name: 'Ada' });
});

it('shows the validation error of its field', async () => {
  renderComponent(<NameForm onSubmit={jest.fn()} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter your name');
});
