import type { Member } from '@varco/domain/accounts/member';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { LoadingPlaceholder } from '@/components/LoadingPlaceholder';
import { MemberPhoto } from '@/components/MemberPhoto';
import { useFormatter } from '@/hooks/useFormatter';
import { cornerRadius, spacingScale, textStyles } from '@/theme';

import { MemberStatusChip } from './MemberStatusChip';

const PHOTO_SIZE = 76;

interface MemberSummaryProps {
  member: Member;
}

export function MemberSummary({ member }: MemberSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { name, photoUrl, cardNumber, status } = member;
  const date = formatDate(member.birthDate);

  return (
    <View style={styles.summary}>
      <MemberPhoto name={name} photoUrl={photoUrl} size={PHOTO_SIZE} />
      <AppText role="heading" variant="headline" isCentered style={styles.line}>
        {name}
      </AppText>
      <AppText variant="caption" color="textSecondary" isCentered style={styles.line}>
        {cardNumber === null
          ? t('members.born', { date })
          : t('members.cardAndBorn', { cardNumber, date })}
      </AppText>
      <MemberStatusChip status={status} />
    </View>
  );
}

export function MemberSummaryPlaceholder(): ReactElement {
  return (
    <View style={styles.summary}>
      <LoadingPlaceholder width={PHOTO_SIZE} height={PHOTO_SIZE} borderRadius={cornerRadius.full} />
      <LoadingPlaceholder width="45%" height={textStyles.headline.lineHeight} />
      <LoadingPlaceholder width="60%" height={textStyles.caption.lineHeight} />
      <LoadingPlaceholder width="20%" height={textStyles.body.lineHeight} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacingScale.xs },
  line: { alignSelf: 'stretch' },
});
