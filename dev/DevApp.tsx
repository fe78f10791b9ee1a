import { use, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { App } from '@/App';
import { palette } from '@/theme';

import { DevPanel } from './panel/DevPanel';
import type { DevPhone } from './phone/devPhone';

interface DevAppProps {
  pendingPhone: Promise<DevPhone>;
  hasPanel: boolean;
}

export function DevApp({ pendingPhone, hasPanel }: DevAppProps): ReactElement {
  const phone = use(pendingPhone);
  const language = useStore(phone.settingsStore, (settings) => settings.language);
  const hasRealBluetooth = useStore(phone.settingsStore, (settings) => settings.hasRealBluetooth);
  const hasRealAudio = useStore(phone.settingsStore, (settings) => settings.hasRealAudio);
  const services = useMemo(
    () => phone.createServices({ language, hasRealBluetooth, hasRealAudio }),
    [phone, language, hasRealBluetooth, hasRealAudio],
  );

  return (
    <View style={styles.container}>
      {/* `App` reads its services once, so the key restarts it when they change. */}
      <App key={`${language}/${hasRealBluetooth}/${hasRealAudio}`} services={services} />
      {hasPanel && <DevPanel phone={phone} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, backgroundColor: palette.background },
});
