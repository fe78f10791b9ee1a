import { Picker } from '@react-native-picker/picker';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { fontFamily, palette, textStyles } from '@/theme';

import { ActionButton } from './ActionButton';
import { BottomSheet } from './BottomSheet';
import { FieldTrigger } from './FieldTrigger';
import type { SelectControlProps } from './SelectControlProps';

interface SelectWheelProps<Value extends string> extends SelectControlProps<Value> {
  isActive: boolean;
}

/** The iOS picker is a wheel with no closed state, so it opens in a sheet and Done commits it. */
export function SelectWheel<Value extends string>({
  label,
  placeholder,
  options,
  selectedOption,
  onChange,
  isActive,
  onActiveChange,
}: SelectWheelProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [draftValue, setDraftValue] = useState<Value>();
  const wheelValue = draftValue ?? options[0]?.value;
  const valueText = selectedOption?.label ?? placeholder;

  function handleOpen(): void {
    Keyboard.dismiss();
    setDraftValue(selectedOption?.value);
    onActiveChange(true);
  }

  function handleDone(): void {
    if (wheelValue !== undefined) onChange(wheelValue);
    onActiveChange(false);
  }

  return (
    <>
      <FieldTrigger
        label={label}
        valueText={valueText}
        isPlaceholder={!selectedOption}
        isExpanded={isActive}
        onPress={handleOpen}
      />
      <BottomSheet isVisible={isActive} title={label} onClose={() => onActiveChange(false)}>
        <Picker
          testID="select-wheel"
          selectedValue={wheelValue}
          onValueChange={(value) => setDraftValue(value)}
          itemStyle={styles.item}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} value={option.value} label={option.label} />
          ))}
        </Picker>
        <ActionButton label={t('common.done')} onPress={handleDone} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  item: {
    color: palette.textPrimary,
    fontFamily: fontFamily.medium,
    fontSize: textStyles.heading.fontSize,
  },
});
