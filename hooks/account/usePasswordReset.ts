import { useState } from 'react';

import { sendPasswordReset } from '@/api/auth';

import { useServices } from '../useServices';

interface PasswordReset {
  /** The address of the last accepted request, whether or not it has an account. */
  recipientEmail: string | null;
  sendResetLink: (values: { email: string }) => Promise<void>;
  clearRecipient: () => void;
}

export function usePasswordReset(): PasswordReset {
  const { firebase } = useServices();
  const [recipientEmail, setRecipientEmail] = useState<string | null>(null);

  return {
    recipientEmail,
    sendResetLink: async ({ email }) => {
      await sendPasswordReset(firebase, email);
      setRecipientEmail(email);
    },
    clearRecipient: () => setRecipientEmail(null),
  };
}
