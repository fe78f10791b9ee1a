import type { Member } from '@varco/domain/accounts/member';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FeedbackPressable } from '@/components/FeedbackPressable';
import { SurfaceCard } from '@/components/SurfaceCard';
import { useFormatter } from '@/hooks/useFormatter';
import { spacingScale } from '@/theme';

import { RegistrationSummary } from './RegistrationSummary';

interface RegistrationCardProps {
  member: Member;
  isExpanded: boolean;
  onToggle: () => void;
  /** Rendered only while the card is expanded. */
  children: ReactNode;
}

export function RegistrationCard({
  member,
  isExpanded,
  onToggle,
  children,
}: RegistrationCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();

  return (
    <SurfaceCard isPadded={false} tone={isExpanded ? 'accent' : undefined}>
      <FeedbackPressable aria-expanded={isExpanded} onPress={onToggle} style={styles.summary}>
        <RegistrationSummary
          member={member}
          subtitle={t('members.born', { date: formatDate(member.birthDate) })}
        />
      </FeedbackPressable>
      {isExpanded && children}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  summary: { padding: spacingScale.lg },
});
