import { fireEventAsync, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

/** Pulls down the list that was rendered last, which belongs to the screen on top. */
export async function pullToRefresh() {
  await fireEventAsync(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');
}
