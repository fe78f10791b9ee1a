import { renderHook, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { useSettingsLink } from './useSettingsLink';

const mockShowErrorToast = jest.fn();
jest.mock('./useErrorToast', () => ({ useErrorToast: () => mockShowErrorToast }));

it('reports a failure to open the system settings', async () => {
  const error = new Error('no activity handles the intent');
  jest.spyOn(Linking, 'openSettings').mockRejectedValue(error);
  const { result } = renderHook(useSettingsLink);

  result.current();

  await waitFor(() => expect(mockShowErrorToast).toHaveBeenCalledWith(error));
});
