import { screen, userEvent } from '@testing-library/react-native';
import { Share } from 'react-native';

import { renderComponent } from '@/tests/support/renderComponent';

import { ReaderConfigurationCard } from './ReaderConfigurationCard';

const configuration = { token: 'abc-123', accessListUrl: 'https://example.com/getAccessList' };

beforeEach(() => {
  renderComponent(
    <ReaderConfigurationCard readerLabel="Pool" configuration={configuration} onDone={jest.fn()} />,
  );
});

describe('ReaderConfigurationCard', () => {
  it.each(Object.values(configuration))('lets staff select %s', (text) => {
    expect(screen.getByText(text)).toHaveProp('selectable', true);
  });

  it('shares the label, token and address', async () => {
    const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    await userEvent.press(screen.getByRole('button', { name: 'Share' }));

    expect(shareSpy).toHaveBeenCalledWith({
      message: 'Pool\nToken: abc-123\nAccess list address: https://example.com/getAccessList',
    });
  });

  it('suggests copying when the share sheet fails', async () => {
    jest.spyOn(Share, 'share').mockRejectedValue(new Error('share sheet is unavailable'));

    await userEvent.press(screen.getByRole('button', { name: 'Share' }));

    expect(await screen.findByText(/Select the text and copy it/)).toBeOnTheScreen();
  });
});
