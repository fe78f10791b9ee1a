import { ACTIVATION_MINUTES } from '@varco/domain/headset/activationWindow';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NumberedList } from '@/components/NumberedList';
import { SectionTitle } from '@/components/SectionTitle';
import { SurfaceCard } from '@/components/SurfaceCard';

const STEP_KEYS = ['first', 'second', 'third'] as const;

interface InstructionCardProps {
  topic: 'button' | 'ios' | 'android';
  children?: ReactNode;
}

export function InstructionCard({ topic, children }: InstructionCardProps): ReactElement {
  const { t } = useTranslation();
  const steps = STEP_KEYS.map((stepKey) =>
    t(`headset.instructions.${topic}.${stepKey}`, { minutes: ACTIVATION_MINUTES }),
  );

  return (
    <>
      <SectionTitle title={t(`headset.instructions.${topic}.title`)} />
      <SurfaceCard>
        <NumberedList lines={steps} />
        {children}
      </SurfaceCard>
    </>
  );
}
