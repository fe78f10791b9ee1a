import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { MemberPhoto } from '@/components/MemberPhoto';
import { SurfaceCard } from '@/components/SurfaceCard';
import { useMemberSession } from '@/hooks/useMemberSession';
import { spacingScale } from '@/theme';

import { ProfileEditSheet } from './ProfileEditSheet';

const PHOTO_SIZE_PT = 60;
const MAX_HEADING_LENGTH = 28;

export function ProfileCard(): ReactElement {
  const { t } = useTranslation();
  const { member, centre } = useMemberSession();
  const [isEditing, setIsEditing] = useState(false);
  // A new key resets the form to the current profile.
  const [formKey, setFormKey] = useState(0);

  function handleEdit(): void {
    setFormKey((key) => key + 1);
    setIsEditing(true);
  }

  return (
    <>
      <SurfaceCard style={styles.card}>
        <MemberPhoto
          name={member.name}
          photoUrl={member.photoUrl}
          size={PHOTO_SIZE_PT}
          tone="accent"
        />
        <View style={styles.text}>
          <AppText variant={member.name.length > MAX_HEADING_LENGTH ? 'bodyStrong' : 'heading'}>
            {member.name}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {centre.name}
          </AppText>
        </View>
        <IconButton icon="pencil-outline" label={t('profile.edit.title')} onPress={handleEdit} />
      </SurfaceCard>
      <ProfileEditSheet key={formKey} isVisible={isEditing} onClose={() => setIsEditing(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.md },
  text: { flex: 1 },
});
