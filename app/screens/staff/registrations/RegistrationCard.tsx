import type { Member } from '@varco/domain/accounts/member';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FeedbackPressable } from '@/components/FeedbackPressable';
import { MemberPhoto } from '@/components/MemberPhoto';
import { SurfaceCard } from '@/components/SurfaceCard';
import { useFormatter } from '@/hooks/useFormatter';
import { spacingScale } from '@/theme';

import { RegistrationCodeText } from '../RegistrationCodeText';

/** The code wraps to its own line when it would leave the name less than this width. */
const MIN_NAME_WIDTH = 140;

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
        <MemberPhoto name={member.name} photoUrl={member.photoUrl} />
        <View style={styles.details}>
          <View style={styles.identity}>
            <AppText variant="bodyStrong">{member.name}</AppText>
            <AppText variant="caption" color="textSecondary">
              {t('members.born', { date: formatDate(member.birthDate) })}
            </AppText>
          </View>
          <RegistrationCodeText code={member.registrationCode} />
        </View>
      </FeedbackPressable>
      {isExpanded && children}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
    padding: spacingScale.lg,
  },
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacingScale.md,
    rowGap: spacingScale.xxs,
  },
  identity: { flexGrow: 1, flexBasis: MIN_NAME_WIDTH },
});
