import { useState, type ReactElement } from 'react';

import { getFailureReason } from '@/api/BackendError';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';

import type { DevPhone } from '../phone/devPhone';
import {
  TEST_LOGIN_DESCRIPTIONS,
  TEST_LOGIN_NAMES,
  TEST_LOGINS,
  type TestLoginName,
} from '../seed/testLogins';

interface AccountSwitcherProps {
  phone: DevPhone;
  onSwitch: () => void;
}

export function AccountSwitcher({ phone, onSwitch }: AccountSwitcherProps): ReactElement {
  const [errorsByName, setErrorsByName] = useState<Partial<Record<TestLoginName, string>>>({});

  function handlePress(name: TestLoginName): void {
    phone.switchAccount(TEST_LOGINS[name]).then(onSwitch, (error: unknown) => {
      setErrorsByName({ [name]: `Sign-in failed: ${getFailureReason(error)}` });
    });
  }

  return (
    <ListGroup>
      {TEST_LOGIN_NAMES.map((name) => (
        <ListItem
          key={name}
          title={TEST_LOGIN_DESCRIPTIONS[name]}
          titleColor={errorsByName[name] ? 'danger' : undefined}
          subtitle={errorsByName[name] ?? TEST_LOGINS[name]}
          hasChevron
          onPress={() => handlePress(name)}
        />
      ))}
    </ListGroup>
  );
}
