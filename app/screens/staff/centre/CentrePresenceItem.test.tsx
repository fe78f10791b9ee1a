import { NavigationContainer } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';

import { renderComponent } from '@/tests/support/renderComponent';

import { CentrePresenceItem } from './CentrePresenceItem';

jest.mock('@/hooks/useSession', () => ({
  useSession: () => ({ centre: { timezone: 'Europe/Rome' }, readers: [] }),
}));

function renderItem(member) {
  const presence = { readerId: 'pool', at: 0, result: 'granted', method: 'headset' };
  renderComponent(
    <NavigationContainer>
      <CentrePresenceItem presence={presence} member={member} />
    </NavigationContainer>,
  );
}

describe('CentrePresenceItem', () => {
  it('keeps the entry of a deleted reader', () => {
    renderItem({ name: 'Ada Rossi' });

    expect(screen.getByText('Deleted reader · Headset')).toBeOnTheScreen();
  });

  it('cannot be pressed when the member is deleted', () => {
    renderItem(null);

    expect(screen.queryAllByRole('button')).toHaveLength(0);
  });
});
