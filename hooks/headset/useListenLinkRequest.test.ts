import { act, renderHook } from '@testing-library/react-native';
import { LISTEN_URL } from '@varco/domain/headset/listenLink';

import { FakeLinkSource } from '@/dev/fakes/FakeLinkSource';

import { useListenLinkRequest } from './useListenLinkRequest';

const mockLinkSource = new FakeLinkSource();
jest.mock('../useServices', () => ({ useServices: () => ({ linkSource: mockLinkSource }) }));

function renderWithUrl(url: string, { isMember }: { isMember: boolean }) {
  const view = renderHook(useListenLinkRequest, { initialProps: isMember });
  act(() => mockLinkSource.openUrl(url));
  return view;
}

it('holds the request of a member', () => {
  const { result } = renderWithUrl(LISTEN_URL, { isMember: true });
  expect(result.current).not.toBeNull();
});

it('ignores another URL', () => {
  const { result } = renderWithUrl('varco://open', { isMember: true });
  expect(result.current).toBeNull();
});

it('does not replay a link that was opened before a member signed in', () => {
  const { result, rerender } = renderWithUrl(LISTEN_URL, { isMember: false });
  rerender(true);
  expect(result.current).toBeNull();
});
