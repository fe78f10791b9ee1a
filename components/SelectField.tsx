import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';

import { FieldFrame, type FieldProps } from './FieldFrame';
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
      {Platform.OS === 'ios' ? (
        <SelectWheel {...controlProps} isActive={isActive} />
      ) : (
        <SelectDropdown {...controlProps} />
      )}
    </FieldFrame>
  );
}
