import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { EmptyView } from '@/components/EmptyView';
import { TextLink } from '@/components/TextLink';
import { useAnnouncement } from '@/components/useAnnouncement';

interface PasswordResetConfirmationProps {
  email: string;
  onDone: () => void;
  onEdit: () => void;
}

/** The text is the same whether or not `email` has an account, to prevent account enumeration. */
export function PasswordResetConfirmation({
  email,
  onDone,
  onEdit,
}: PasswordResetConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const message = t('account.passwordReset.sentMessage', { email });
  useAnnouncement(message);

  return (
    <>
      <EmptyView
        icon="email-fast-outline"
        tone="success"
        title={t('account.passwordReset.sentTitle')}
        message={message}
      />
      <ActionButton label={t('account.passwordReset.backToSignIn')} onPress={onDone} />
      <TextLink label={t('account.passwordReset.changeEmail')} onPress={onEdit} />
    </>
  );
}
