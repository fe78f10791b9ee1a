import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ListItem } from '@/components/ListItem';
import { MemberPhoto } from '@/components/MemberPhoto';
import { StatusChip } from '@/components/StatusChip';
import type { PresenceRow } from '@/hooks/centre/useTodayPresences';
import { useFormatter } from '@/hooks/useFormatter';
import { useSession } from '@/hooks/useSession';
import { spacingScale } from '@/theme';

export const CentrePresenceItem = memo(function CentrePresenceItem({
  presence,
  member,
}: PresenceRow): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useFormatter();
  const reader = useSession().readers.find(({ id }) => id === presence.readerId);
  const readerLabel = reader?.label ?? t('visits.deletedReader');
  const name = member?.name ?? t('roster.deletedMember');

  function handlePress(): void {
    navigation.navigate('MemberRecord', { memberId: presence.memberId });
  }

  return (
    <ListItem
      title={name}
      titleColor={member ? 'textPrimary' : 'textSecondary'}
      subtitle={`${readerLabel} · ${t(`centre.presences.methods.${presence.method}`)}`}
      leading={<MemberPhoto name={name} photoUrl={member?.photoUrl} />}
      trailing={
        <View style={styles.result}>
          <AppText variant="label" color="textSecondary" isTabular>
            {formatTime(presence.at)}
          </AppText>
          {presence.result === 'denied' && (
            <StatusChip tone="danger" label={t('visits.status.denied')} />
          )}
        </View>
      }
      onPress={member ? handlePress : undefined}
    />
  );
});

const styles = StyleSheet.create({
  result: { alignItems: 'flex-end', gap: spacingScale.xxs },
});
