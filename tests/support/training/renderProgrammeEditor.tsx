import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { StaffStackParams } from '@/app/navigation/routes';
import { ProgrammeEditorScreen } from '@/app/screens/staff/programmes/ProgrammeEditorScreen';
import { renderComponent } from '@/tests/support/renderComponent';

import { buildProgramme } from './trainingData';

const mockSaveContent = jest.fn();
const mockExercisesById = new Map(
  ['Squat', 'Press', 'Row'].map((name) => [
    name.toLowerCase(),
    { name, muscleGroup: 'legs', thumbnailUrl: null },
  ]),
);

jest.mock('@/hooks/useServices', () => ({ useServices: () => ({}) }));
jest.mock('@/hooks/useSession', () => ({
  useSession: () => ({ centre: { timezone: 'Europe/Rome' } }),
}));
jest.mock('@/hooks/exercises/useExercises', () => ({
  useExercises: () => ({ exercisesById: mockExercisesById, error: null }),
}));
jest.mock('@/hooks/programmes/useActiveProgramme', () => ({ useActiveProgramme: () => ({}) }));
jest.mock('@/hooks/programmes/useProgrammeSave', () => ({
  useProgrammeSave: () => ({ programmeId: 'programme', saveContent: mockSaveContent }),
}));

const Stack = createNativeStackNavigator<StaffStackParams>();

/** Renders the editor of a stored programme, with mocks in place of the data layer. */
export async function renderProgrammeEditor(overrides = {}) {
  // The list renders its rows on timers, which would otherwise fire outside `act`.
  jest.useFakeTimers();
  mockSaveContent.mockReset();
  const params = { member: { id: 'member', name: 'Ada' }, programme: buildProgramme(overrides) };
  const queryClient = new QueryClient({ defaultOptions: { mutations: { gcTime: 0 } } });
  renderComponent(
    <QueryClientProvider client={queryClient}>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen
            name="ProgrammeEditor"
            component={ProgrammeEditorScreen}
            initialParams={params}
          />
        </Stack.Navigator>
      </NavigationContainer>
    </QueryClientProvider>,
  );
  await screen.findByText('Strength base');
}

/** The form validates asynchronously. */
async function flushValidation() {
  await act(() => jest.advanceTimersByTimeAsync(0));
}

export async function pressLabel(label: string) {
  fireEvent.press(screen.getByLabelText(label));
  await flushValidation();
}

export async function pasteText(label: string, text: string) {
  const input = screen.getByLabelText(label);
  fireEvent.changeText(input, text);
  fireEvent(input, 'blur');
  await flushValidation();
}

export async function selectDay(name: string) {
  fireEvent.press(screen.getByRole('tab', { name }));
  await flushValidation();
}

/** Presses "Save changes" and returns the days that the editor submits. */
export async function submitDays() {
  await pressLabel('Save changes');
  await waitFor(() => expect(mockSaveContent).toHaveBeenCalled());
  return mockSaveContent.mock.lastCall[0].days;
}
