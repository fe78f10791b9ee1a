import { screen, userEvent } from '@testing-library/react-native';

import { renderComponent } from '@/tests/support/renderComponent';

import { MeasurementSheet } from './MeasurementSheet';

const mockSaveRecord = jest.fn();

jest.mock('@/hooks/useSession', () => ({
  useSession: () => ({ centre: { timezone: 'Europe/Rome' } }),
}));
jest.mock('@/hooks/useToday', () => ({ useToday: () => '2027-06-20' }));
jest.mock('@/hooks/records/useRecordActions', () => ({
  useRecordActions: () => ({ saveRecord: mockSaveRecord }),
}));

const MUSCLE_LABEL = 'Muscle mass (optional)';
const FAT_LABEL = 'Fat mass (optional)';

beforeEach(() => {
  mockSaveRecord.mockReset();
});

function renderSheet(languageTag?) {
  const target = { formId: 'form-1', measurement: null };
  renderComponent(<MeasurementSheet target={target} isVisible onClose={jest.fn()} />, languageTag);
}

async function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await userEvent.paste(screen.getByLabelText(label), text);
  }
}

async function submitFields(textByLabel) {
  await fillFields(textByLabel);
  await userEvent.press(screen.getByRole('button', { name: /^(Save|Salva)$/ }));
}

describe('MeasurementSheet', () => {
  it.each([
    ['en-GB', { Weight: '93,5' }],
    ['en-GB', { Weight: ' 93.5 ' }],
    ['it-IT', { Peso: '93,5' }],
    ['it-IT', { Peso: ' 93.5 ' }],
  ])('in %s saves %j as 93.5 kg', async (languageTag, textByLabel) => {
    renderSheet(languageTag);

    await submitFields(textByLabel);

    expect(mockSaveRecord).toHaveBeenCalledWith(
      'form-1',
      expect.objectContaining({ weightKg: 93.5 }),
    );
  });

  it('saves the picked date', async () => {
    renderSheet();
    await userEvent.press(screen.getByRole('button', { name: 'Date' }));
    await userEvent.press(screen.getByLabelText(/ 12 June/));

    await submitFields({ Weight: '80' });

    expect(mockSaveRecord.mock.lastCall[1].date).toBe('2027-06-12');
  });

  it('names the fat mass as the cause of a body fat out of range', async () => {
    renderSheet();

    await submitFields({ Weight: '80', [FAT_LABEL]: '60' });

    expect(screen.getByRole('alert')).toHaveTextContent(/^This fat mass is 75% of your weight/);
  });

  it('clears the sum error when the weight is corrected', async () => {
    renderSheet();
    await submitFields({ Weight: '80', [MUSCLE_LABEL]: '50', [FAT_LABEL]: '40' });
    const sumError = screen.getByRole('alert');

    await fillFields({ Weight: '100' });

    expect(sumError).not.toBeOnTheScreen();
  });

  it('shows no error before the first save', async () => {
    renderSheet();

    await fillFields({ [FAT_LABEL]: '16' });

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('previews the derived body fat', async () => {
    renderSheet();

    await fillFields({ Weight: '80', [FAT_LABEL]: '16' });

    expect(screen.getByPlaceholderText('20.0 (from fat mass)')).toBeOnTheScreen();
  });

  it('asks before discarding input', async () => {
    renderSheet();
    await fillFields({ Weight: '80' });

    await userEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('keeps the input after a failed save', async () => {
    mockSaveRecord.mockRejectedValue(new Error('storage is full'));
    renderSheet();

    await submitFields({ Weight: '80' });
    await screen.findByText(/^Something went wrong/);

    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('80');
  });
});
