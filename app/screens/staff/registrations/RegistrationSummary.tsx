import type { Member } from '@varco/domain/accounts/member';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RegistrationCodeText } from '@/app/screens/staff/shared/RegistrationCodeText';
import { AppText } from '@/components/AppText';
import { MemberPhoto } from '@/components/MemberPhoto';
import { spacingScale } from '@/theme';

/** The code wraps to its own line when it would leave the name less than this width. */
const MIN_NAME_WIDTH = 140;

interface RegistrationSummaryProps {
  member: Member;
  subtitle: string;
}

export function RegistrationSummary({ member, subtitle }: RegistrationSummaryProps): ReactElement {
  return (
    <View style={styles.summary}>
      <MemberPhoto name={member.name} photoUrl={member.photoUrl} />
      <View style={styles.details}>
        <View style={styles.identity}>
          <AppText variant="bodyStrong">{member.name}</AppText>
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        </View>
        <RegistrationCodeText code={member.registrationCode} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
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
