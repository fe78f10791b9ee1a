import type { Device } from '@varco/domain/access/device';
import type { Member } from '@varco/domain/accounts/member';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DecisionButtons } from '@/app/screens/staff/shared/DecisionButtons';
import { RegistrationCodeText } from '@/app/screens/staff/shared/RegistrationCodeText';
import type { ActionButtonProps } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { useIsLargeText } from '@/components/useIsLargeText';
import { useDeviceActivation } from '@/hooks/members/useDeviceActivation';
import { cornerRadius, palette, spacingScale } from '@/theme';

interface PendingDeviceActionsProps {
  device: Device;
  activeDevice: Device | undefined;
  member: Member;
  disableButton: Omit<ActionButtonProps, 'label'>;
}

export function PendingDeviceActions({
  device,
  activeDevice,
  member,
  disableButton,
}: PendingDeviceActionsProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const activation = useDeviceActivation(device, activeDevice);

  if (member.status !== 'active') {
    return (
      <AppText variant="caption" color="textSecondary">
        {member.status === 'pending'
          ? t('members.devices.awaitingLink')
          : t('members.devices.awaitingActiveMember')}
      </AppText>
    );
  }
  return (
    <>
      <View style={[styles.codePanel, isLargeText && styles.wrapped]}>
        <AppText
          variant="caption"
          color="textSecondary"
          style={[styles.instruction, isLargeText && styles.fullWidth]}
        >
          {t('members.devices.compareCode')}
        </AppText>
        <RegistrationCodeText code={member.registrationCode} />
      </View>
      <DecisionButtons
        rejectButton={{ label: t('members.devices.disableConfirm'), ...disableButton }}
        acceptButton={{
          label: t('members.devices.activate'),
          isLoading: activation.isPending,
          onPress: activation.runAction,
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  codePanel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
    padding: spacingScale.md,
    borderRadius: cornerRadius.field,
    backgroundColor: palette.raised,
  },
  instruction: { flex: 1 },
  wrapped: { flexWrap: 'wrap' },
  fullWidth: { flexBasis: '100%' },
});
