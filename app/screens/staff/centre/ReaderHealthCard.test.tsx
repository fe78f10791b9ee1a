import { screen } from '@testing-library/react-native';

import { renderComponent } from '@/tests/support/renderComponent';

import { ReaderHealthCard } from './ReaderHealthCard';

jest.mock('@/hooks/useSession', () => ({
  useSession: () => ({ centre: { timezone: 'Europe/Rome' } }),
}));

function renderCard(state, lastPolledAt = null) {
  renderComponent(
    <ReaderHealthCard
      health={{ state, lastPolledAt }}
      isIssuingToken={false}
      onIssueToken={jest.fn()}
    />,
  );
}

describe('ReaderHealthCard', () => {
  it('offers to issue a missing token', () => {
    renderCard('noToken');

    expect(screen.getByRole('button', { name: 'Issue token' })).toBeOnTheScreen();
  });

  it('offers to replace a token that was never used', () => {
    renderCard('neverPolled');

    expect(screen.getByRole('button', { name: 'Replace token' })).toBeOnTheScreen();
  });

  it('warns that a stale reader can admit disabled phones', () => {
    renderCard('stale', Date.UTC(2020, 0, 9));

    expect(screen.getByText(/disabled phones may still work/)).toBeOnTheScreen();
  });

  it('gives the last poll in the timezone of the centre', () => {
    renderCard('stale', Date.UTC(2020, 0, 9, 23, 30));

    expect(screen.getByText('List fetched: 10 Jan 2020, 00:30')).toBeOnTheScreen();
  });
});
