import { ACTIVATION_MINUTES } from '@varco/domain/headset/activationWindow';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SectionTitle } from '@/components/SectionTitle';
import { SurfaceCard } from '@/components/SurfaceCard';
import { cornerRadius, getToneFill, spacingScale } from '@/theme';

const STEP_KEYS = ['first', 'second', 'third'] as const;

interface InstructionCardProps {
  topic: 'button' | 'ios' | 'android';
  children?: ReactNode;
}

export function InstructionCard({ topic, children }: InstructionCardProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <SectionTitle title={t(`headset.instructions.${topic}.title`)} />
      <SurfaceCard>
        {STEP_KEYS.map((stepKey, index) => (
          <View key={stepKey} accessible style={styles.step}>
            <View style={styles.stepNumber}>
              <AppText variant="label" color="accent">
                {index + 1}
              </AppText>
            </View>
            <AppText style={styles.stepText}>
              {t(`headset.instructions.${topic}.${stepKey}`, { minutes: ACTIVATION_MINUTES })}
            </AppText>
          </View>
        ))}
        {children}
      </SurfaceCard>
    </>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: spacingScale.md },
  stepNumber: {
    minWidth: spacingScale.xl,
    minHeight: spacingScale.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadius.full,
    backgroundColor: getToneFill('accent'),
  },
  stepText: { flex: 1 },
});
