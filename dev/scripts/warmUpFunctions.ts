import { callableSchemas } from '@varco/domain/callables';

import { getFunctionUrl } from '../emulators';
import { runScript } from './processes';

// The emulator starts a function's process on its first request. Beside running tests, that can
// take longer than the app waits for a response. Each function refuses this GET request.
runScript(async () => {
  for (const functionName of [...Object.keys(callableSchemas), 'getAccessList']) {
    await fetch(getFunctionUrl(functionName));
  }
  return 0;
});
