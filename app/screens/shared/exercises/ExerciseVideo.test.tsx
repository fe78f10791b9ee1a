import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { FakeNetworkMonitor } from '@/dev/fakes/FakeNetworkMonitor';
import { AppContext } from '@/hooks/AppContext';
import { VIDEO_LOAD_TIMEOUT_MS } from '@/hooks/exercises/useLoopingVideo';
import { setAppState } from '@/tests/support/appState';
import { renderComponent } from '@/tests/support/renderComponent';

import { ExerciseVideo } from './ExerciseVideo';

const Stack = createNativeStackNavigator();

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function renderVideo(videoUrl = 'dip.mp4') {
  const networkMonitor = new FakeNetworkMonitor();
  const navigation = createNavigationContainerRef();
  const services = { networkMonitor, firebase: { functionsUrl: 'https://functions.example' } };
  renderComponent(
    <AppContext value={{ services }}>
      <NavigationContainer ref={navigation}>
        <Stack.Navigator>
          <Stack.Screen name="Video">{() => <ExerciseVideo videoUrl={videoUrl} />}</Stack.Screen>
          <Stack.Screen name="Other">{() => null}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </AppContext>,
  );
  const { player } = (await screen.findByTestId('video-view')).props;
  return { player, networkMonitor, navigation };
}

async function renderLoadedVideo() {
  const scenario = await renderVideo();
  act(() => scenario.player.setStatus('readyToPlay'));
  return scenario;
}

describe('ExerciseVideo', () => {
  it.each([
    ['dip.mp4', 'https://functions.example/getExerciseMedia/dip.mp4'],
    ['https://videos.example/dip.mp4', 'https://videos.example/dip.mp4'],
  ])('loads %s from %s', async (videoUrl, expectedSource) => {
    const { player } = await renderVideo(videoUrl);
    expect(player.source).toBe(expectedSource);
  });

  it('plays in a loop once loaded', async () => {
    const { player } = await renderLoadedVideo();
    expect(player).toMatchObject({ playing: true, loop: true });
  });

  it('does not interrupt the audio of other apps', async () => {
    const { player } = await renderLoadedVideo();
    expect(player).toMatchObject({ muted: true, audioMixingMode: 'mixWithOthers' });
  });

  it('pauses when Pause is pressed', async () => {
    const { player } = await renderLoadedVideo();
    await userEvent.press(screen.getByRole('button', { name: 'Pause video' }));
    expect(player.playing).toBe(false);
  });

  it('pauses while another screen has the focus', async () => {
    const { player, navigation } = await renderLoadedVideo();
    act(() => navigation.navigate('Other'));
    expect(player.playing).toBe(false);
  });

  it('plays only in the foreground', async () => {
    const { player } = await renderLoadedVideo();
    await setAppState('background');
    expect(player.playing).toBe(false);
    await setAppState('active');
    expect(player.playing).toBe(true);
  });

  it('starts paused with reduced motion', async () => {
    jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValueOnce(true);
    const { player } = await renderLoadedVideo();
    expect(player.playing).toBe(false);
  });

  it('retries a failed video with a new player', async () => {
    const { player } = await renderVideo();
    act(() => player.setStatus('error'));
    await userEvent.press(screen.getByRole('button', { name: 'Try again' }));
    expect(screen.getByTestId('video-view').props.player).not.toBe(player);
  });

  it('reports a failure when loading times out', async () => {
    await renderVideo();
    act(() => jest.advanceTimersByTime(VIDEO_LOAD_TIMEOUT_MS));
    expect(screen.getByText('The video didn’t load')).toBeOnTheScreen();
  });

  it('shows a player only while connected', async () => {
    const { networkMonitor } = await renderLoadedVideo();
    act(() => networkMonitor.setConnected(false));
    expect(screen.queryByTestId('video-view')).not.toBeOnTheScreen();
    act(() => networkMonitor.setConnected(true));
    expect(screen.getByTestId('video-view')).toBeOnTheScreen();
  });
});
