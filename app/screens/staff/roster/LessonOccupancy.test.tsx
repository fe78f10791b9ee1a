import { screen } from '@testing-library/react-native';

import { renderComponent } from '@/tests/support/renderComponent';

import { LessonOccupancy } from './LessonOccupancy';

function renderOccupancy({ bookedCount, ...counts }) {
  renderComponent(
    <LessonOccupancy
      lesson={{ capacity: 10, bookedCount }}
      attendedCount={0}
      noShowCount={0}
      {...counts}
    />,
  );
}

describe('LessonOccupancy', () => {
  it.each([
    [0, '10 places free'],
    [9, '1 place free'],
    [10, 'Lesson full'],
  ])('describes bookedCount %i of 10 as "%s"', (bookedCount, expectedText) => {
    renderOccupancy({ bookedCount });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('omits the attendance counts while none is recorded', () => {
    renderOccupancy({ bookedCount: 5 });

    expect(screen.queryByText(/attended|missed/)).toBeNull();
  });

  it('shows the recorded attendance counts', () => {
    renderOccupancy({ bookedCount: 5, attendedCount: 3, noShowCount: 2 });

    expect(screen.getByText('3 attended')).toBeOnTheScreen();
    expect(screen.getByText('2 missed')).toBeOnTheScreen();
  });
});
