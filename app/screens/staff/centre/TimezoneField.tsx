import { formatTimezone } from '@varco/domain/accounts/timezoneSearch';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import { FieldFrame } from '@/components/FieldFrame';
import { FieldTrigger } from '@/components/FieldTrigger';

import { TimezonePicker } from './TimezonePicker';

interface TimezoneFieldProps {
  value: string;
  error?: string;
  onChange: (timezone: string) => void;
}

export function TimezoneField({ value, error, onChange }: TimezoneFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('centre.timezone.label');

  function handleOpen(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function handleSelect(timezone: string): void {
    onChange(timezone);
    setIsOpen(false);
  }

  return (
    <>
      <FieldFrame label={label} icon="earth" error={error} isFocused={isOpen}>
        <FieldTrigger
          label={label}
          valueText={formatTimezone(value)}
          isExpanded={isOpen}
          onPress={handleOpen}
        />
      </FieldFrame>
      <BottomSheet title={label} isVisible={isOpen} isFullHeight onClose={() => setIsOpen(false)}>
        <TimezonePicker value={value} onSelect={handleSelect} />
      </BottomSheet>
    </>
  );
}
