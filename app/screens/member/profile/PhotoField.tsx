import type { ProfileFormValues } from '@varco/domain/accounts/profileForm';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { MemberPhoto } from '@/components/MemberPhoto';
import { NoticeBanner } from '@/components/NoticeBanner';
import { TextLink } from '@/components/TextLink';
import { usePhotoSelection } from '@/hooks/profile/usePhotoSelection';
import { useMemberSession } from '@/hooks/useMemberSession';
import { useSettingsLink } from '@/hooks/useSettingsLink';
import { spacingScale } from '@/theme';

const PREVIEW_SIZE_PT = 96;
const SOURCE_BUTTONS = [
  { source: 'library', icon: 'image-outline' },
  { source: 'camera', icon: 'camera-outline' },
] as const;

interface PhotoFieldProps {
  control: Control<ProfileFormValues>;
  /** A save closes the sheet, which iOS cannot dismiss while the picker is presented over it. */
  isSaving: boolean;
}

export function PhotoField({ control, isSaving }: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const { member } = useMemberSession();
  const openSettings = useSettingsLink();
  const { value: photoUrl, onChange } = useController({ control, name: 'photoUrl' }).field;
  const { selectPhoto, isSelecting, isPermissionDenied, hasFailed } = usePhotoSelection(onChange);

  return (
    <>
      <View>
        <View style={styles.row}>
          <MemberPhoto
            name={member.name}
            photoUrl={photoUrl}
            size={PREVIEW_SIZE_PT}
            tone="accent"
          />
          <View style={styles.sources}>
            {SOURCE_BUTTONS.map(({ source, icon }) => (
              <ActionButton
                key={source}
                variant="secondary"
                size="compact"
                icon={icon}
                label={t(`profile.photo.${source}`)}
                isDisabled={isSelecting || isSaving}
                onPress={() => selectPhoto(source)}
              />
            ))}
          </View>
        </View>
        {photoUrl !== null && (
          <TextLink
            label={t('profile.photo.remove')}
            color="danger"
            onPress={() => onChange(null)}
            style={styles.removeLink}
          />
        )}
      </View>
      {isPermissionDenied && (
        <NoticeBanner
          tone="warning"
          message={t('profile.photo.permissionDenied')}
          action={{
            label: t('profile.photo.settings'),
            onPress: openSettings,
          }}
        />
      )}
      {hasFailed && <NoticeBanner tone="danger" message={t('profile.photo.error')} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.lg },
  sources: { flex: 1, gap: spacingScale.sm },
  removeLink: {
    alignSelf: 'flex-start',
    alignItems: 'center',
    minWidth: PREVIEW_SIZE_PT,
    marginBottom: -spacingScale.md,
  },
});
