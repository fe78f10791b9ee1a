import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

interface FieldErrorProps {
  message: string;
}

export function FieldError({ message }: FieldErrorProps): ReactElement {
  useAnnouncement(message);

  return (
    <AppText role="alert" variant="caption" color="danger">
      {message}
    </AppText>
  );
}
