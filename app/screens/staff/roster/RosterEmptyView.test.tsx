import { screen } from '@testing-library/react-native';

import { renderComponent } from '@/tests/support/renderComponent';

import { RosterEmptyView } from './RosterEmptyView';

function renderEmptyView(props) {
  renderComponent(
    <RosterEmptyView lesson={{ state: 'scheduled' }} isEmpty error={null} {...props} />,
  );
}

describe('RosterEmptyView', () => {
  it.each([
    ['No bookings', { state: 'scheduled' }],
    ['This lesson is cancelled', { state: 'cancelled' }],
    ['Lesson not found', null],
  ])('shows "%s" for lesson %j', (expectedTitle, lesson) => {
    renderEmptyView({ lesson });

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('shows a placeholder while the bookings load', async () => {
    renderEmptyView({ isEmpty: false });

    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  });

  it('does not show a failed load as an empty roster', () => {
    renderEmptyView({ isEmpty: false, error: new Error('unavailable') });

    expect(screen.queryByText('No bookings')).toBeNull();
  });
});
