import { type ReactElement, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { spacingScale } from '@/theme';

import { AppText } from './AppText';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Icon } from './Icon';
import type { SelectControlProps, SelectOption } from './SelectControlProps';
import { SelectDropdown } from './SelectDropdown';
import { SelectWheel } from './SelectWheel';

interface SelectFieldProps<Value extends string> extends FieldProps {
  placeholder: string;
  options: readonly SelectOption<Value>[];
  /** The empty string means that nothing is selected. */
  value: Value | '';
  onChange: (value: Value) => void;
}

export function SelectField<Value extends string>({
  placeholder,
  options,
  value,
  onChange,
  ...frameProps
}: SelectFieldProps<Value>): ReactElement {
  const [isActive, setIsActive] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const controlProps: SelectControlProps<Value> = {
    label: frameProps.label,
    placeholder,
    options,
    selectedOption,
    onChange,
    onActiveChange: setIsActive,
  };

  return (
    <FieldFrame {...frameProps} isFocused={isActive}>
      <AppText
        aria-hidden
        color={selectedOption ? 'textPrimary' : 'textMuted'}
        style={styles.value}
      >
        {selectedOption?.label ?? placeholder}
      </AppText>
      <Icon name="chevron-down" size={22} color="textMuted" />
      {Platform.OS === 'ios' ? (
        <SelectWheel {...controlProps} isActive={isActive} />
      ) : (
        <SelectDropdown {...controlProps} />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingHorizontal: spacingScale.xxs, paddingVertical: spacingScale.md },
});
