import { useState, type ReactElement } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { SegmentedControl } from '@/components/SegmentedControl';
import { cornerRadius, palette, spacingScale } from '@/theme';

import type { DevPhone } from '../phone/devPhone';
import { AccountSwitcher } from './AccountSwitcher';
import { HeadsetControls } from './HeadsetControls';
import { PhoneControls } from './PhoneControls';
import { ReaderControls } from './ReaderControls';
import { SpeechControls } from './SpeechControls';

const TABS = [
  { value: 'accounts', label: 'Accounts' },
  { value: 'phone', label: 'Phone' },
  { value: 'readers', label: 'Readers' },
  { value: 'voice', label: 'Voice' },
] as const;

interface PanelSheetProps {
  phone: DevPhone;
  isVisible: boolean;
  onClose: () => void;
}

/** Not a `BottomSheet`, which needs the providers inside `App`. */
export function PanelSheet({ phone, isVisible, onClose }: PanelSheetProps): ReactElement {
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('accounts');

  return (
    <Modal transparent visible={isVisible} aria-label="Dev panel" onRequestClose={onClose}>
      <View style={styles.backdrop}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.dismissArea} />
        <View style={styles.sheet}>
          <View style={styles.header}>
            <AppText role="heading" variant="heading">
              Dev panel
            </AppText>
            <IconButton icon="close" label="Close dev panel" onPress={onClose} />
          </View>
          <SegmentedControl
            label="Dev panel section"
            options={TABS}
            value={tab}
            onChange={setTab}
          />
          <ScrollView key={tab} contentContainerStyle={styles.content}>
            {tab === 'accounts' && <AccountSwitcher phone={phone} onSwitch={onClose} />}
            {tab === 'phone' && <PhoneControls phone={phone} />}
            {tab === 'readers' && <ReaderControls phone={phone} />}
            {tab === 'voice' && <HeadsetControls phone={phone} onTrigger={onClose} />}
            {tab === 'voice' && <SpeechControls phone={phone} onSpeak={onClose} />}
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: palette.scrim },
  dismissArea: { flex: 1 },
  sheet: {
    height: '80%',
    gap: spacingScale.md,
    padding: spacingScale.lg,
    paddingBottom: 0,
    borderTopLeftRadius: cornerRadius.sheet,
    borderTopRightRadius: cornerRadius.sheet,
    backgroundColor: palette.background,
  },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  content: { gap: spacingScale.md, paddingBottom: spacingScale.xxl + spacingScale.lg },
});
