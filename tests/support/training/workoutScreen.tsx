import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Button, Text } from 'react-native';

import { DiaryEntryScreen } from '@/app/screens/member/workout/DiaryEntryScreen';
import { FakeNetworkMonitor } from '@/dev/fakes/FakeNetworkMonitor';
import { MemoryKeyValueStorage } from '@/dev/fakes/MemoryKeyValueStorage';
import { AppContext } from '@/hooks/AppContext';
import { SessionContext } from '@/hooks/useSession';
import { useWorkoutLauncher } from '@/hooks/workout/useWorkoutLauncher';
import { listEntries } from '@/store/records/collectionState';
import { createAppRuntime, getMemberRuntime } from '@/sync/appRuntime';

import { renderComponent } from '../renderComponent';
import { buildSingleDayProgramme, DRAFT_OPTIONS } from './draftData';

jest.mock('@/sync/records/editableRemote', () => ({
  createEditableRemote: () => ({ downloadPage: () => new Promise(() => {}) }),
}));

jest.mock('@/hooks/exercises/useExercises', () => {
  const data = [
    { id: 'squat', name: 'Squat', muscleGroup: 'legs', isArchived: false },
    { id: 'row', name: 'Row', muscleGroup: 'back', isArchived: false },
    { id: 'press', name: 'Press', muscleGroup: 'chest', isArchived: true },
  ];
  const exercisesById = new Map(data.map((exercise) => [exercise.id, exercise]));
  return { useExercises: () => ({ data, exercisesById, isLoading: false, error: null }) };
});

jest.useFakeTimers();
beforeEach(() => jest.setSystemTime(DRAFT_OPTIONS.now));

const SESSION = { role: 'member', user: { id: 'member' }, centre: { timezone: 'Europe/Rome' } };
const SYNC_CURSOR = { syncedAt: { seconds: 0, nanoseconds: 0 }, id: null };
const Stack = createNativeStackNavigator();

function LauncherScreen({ route }) {
  const { programme, entry } = route.params;
  const launcher = useWorkoutLauncher();
  return (
    <>
      <Button title="Start" onPress={() => launcher.startWorkout(programme, 0)} />
      <Button title="Start free" onPress={launcher.startFreeWorkout} />
      <Button title="Edit" onPress={() => launcher.editEntry(entry)} />
      {launcher.draftSummary && <Button title="Resume" onPress={launcher.resumeWorkout} />}
    </>
  );
}

function SummaryScreen() {
  return <Text>Summary</Text>;
}

/** Renders a launcher for Diary Entry with real stores and no server. Edit opens `history[0]`. */
export async function renderLauncher({
  items = [{}],
  history = [],
  hasFullHistory = true,
  storage = new MemoryKeyValueStorage(),
} = {}) {
  const runtime = createAppRuntime({
    keyValueStorage: storage,
    networkMonitor: new FakeNetworkMonitor(),
  });
  const diary = getMemberRuntime(runtime, SESSION.user.id).recordStore.collections.diaryEntries;
  await diary.loadRecords();
  await diary.storePage({ records: history, cursor: SYNC_CURSOR, hasMore: !hasFullHistory });
  const launcherParams = { programme: buildSingleDayProgramme(items), entry: history[0] };

  const view = renderComponent(
    <AppContext value={runtime}>
      <SessionContext value={SESSION}>
        <NavigationContainer>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Home" component={LauncherScreen} initialParams={launcherParams} />
            <Stack.Screen name="DiaryEntry" component={DiaryEntryScreen} />
            <Stack.Screen name="DiarySummary" component={SummaryScreen} />
          </Stack.Navigator>
        </NavigationContainer>
      </SessionContext>
    </AppContext>,
  );
  await advanceTime(0);

  return {
    storage,
    listSavedEntries: () => listEntries(diary.state.getState()).map(({ record }) => record),
    restartApp: () => {
      view.unmount();
      return renderLauncher({ items, storage });
    },
  };
}

export async function startWorkout(options?) {
  const app = await renderLauncher(options);
  await tapButton('Start');
  return app;
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function tapButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(0);
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

export function getSetCheckbox(setNumber) {
  return screen.getByRole('checkbox', { name: `Squat, set ${setNumber}` });
}

export function toggleSet(setNumber) {
  fireEvent.press(getSetCheckbox(setNumber));
}

export function changeField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}
