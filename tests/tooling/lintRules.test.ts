import { ESLint } from 'eslint';
import { configs } from 'typescript-eslint';

import projectConfig from '../../eslint.config';

// The samples are not on disk, so TypeScript has no program for them.
const eslint = new ESLint({
  overrideConfigFile: true,
  overrideConfig: [...projectConfig, configs.disableTypeChecked],
  ruleFilter: ({ ruleId }) => ruleId.includes('no-restricted-'),
});

async function getViolations(filePath: string, source: string) {
  const [result] = await eslint.lintText(source, { filePath });
  return result.messages.map(({ ruleId }) => ruleId);
}

describe('the lint rules', () => {
  it.each([
    ['api/sample.ts', "import '@/sync/AppServices';"],
    ['api/sample.ts', "import '../sync/AppServices';"],
    ['sync/sample.ts', "import '@/hooks/useServices';"],
    ['hooks/sample.ts', "import '@/app/navigation/routes';"],
    ['hooks/sample.ts', "import 'firebase/firestore';"],
    ['app/screens/Sample.tsx', "import { callFunction } from '@/api/callFunction';"],
    ['components/Sample.tsx', "import '@/hooks/useServices';"],
    ['domain/src/sample.ts', "import 'react';"],
    ['domain/src/sample.ts', "import 'expo-crypto';"],
    ['domain/src/sample.ts', "import 'firebase-admin/firestore';"],
    ['functions/src/sample.ts', "import '@/api/callFunction';"],
    ['services/sample.ts', "import '@/dev/emulators';"],
    ['index.ts', "import './dev/emulators';"],
    ['hooks/sample.ts', '[2, 1].toSorted();'],
    ['hooks/sample.ts', 'new Intl.ListFormat();'],
    ['hooks/sample.ts', 'new Intl.DateTimeFormat().formatRange(0, 1);'],
    ['hooks/sample.ts', "new Intl.NumberFormat('en', { signDisplay: 'always' });"],
    ['hooks/sample.ts', 'if (__DEV__) {}'],
    ['components/Sample.tsx', "if (Platform.OS === 'web') {}"],
    ['components/Sample.tsx', 'Platform.select({ web: 0, default: 1 });'],
  ])('reject in %s: %s', async (filePath, source) => {
    expect(await getViolations(filePath, source)).toEqual([
      expect.stringContaining('no-restricted-'),
    ]);
  });

  it.each([
    ['api/sample.ts', "import 'firebase/firestore';"],
    ['hooks/sample.ts', "import '@/api/callFunction';"],
    ['app/screens/Sample.tsx', "import type { FailureReason } from '@/api/BackendError';"],
    ['functions/src/sample.ts', "import '@varco/domain/callables';"],
    ['services/sample.test.ts', "import '@/dev/emulators';"],
    ['dev/sample.ts', "if (Platform.OS === 'web') {}"],
  ])('accept in %s: %s', async (filePath, source) => {
    expect(await getViolations(filePath, source)).toEqual([]);
  });
});
