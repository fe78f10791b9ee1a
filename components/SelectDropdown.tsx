import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { controlSize, palette, textStyles } from '@/theme';

import type { SelectControlProps } from './SelectControlProps';

/** Android's picker, which shows the selected option and opens a system dialog. */
export function SelectDropdown<Value extends string>({
  label,
  placeholder,
  options,
  selectedOption,
  onChange,
  onActiveChange,
}: SelectControlProps<Value>): ReactElement {
  function handleValueChange(value: Value | ''): void {
    if (value !== '') onChange(value);
  }

  return (
    <Picker<Value | ''>
      accessibilityLabel={label}
      prompt={label}
      selectedValue={selectedOption?.value ?? ''}
      onValueChange={handleValueChange}
      onFocus={() => onActiveChange(true)}
      onBlur={() => onActiveChange(false)}
      dropdownIconColor={palette.textMuted}
      style={[styles.picker, !selectedOption && styles.placeholder]}
    >
      {/* Without this item the first option is preselected, and choosing it emits no change. */}
      <Picker.Item value="" label={placeholder} enabled={false} style={styles.item} />
      {options.map((option) => (
        <Picker.Item
          key={option.value}
          value={option.value}
          label={option.label}
          style={styles.item}
        />
      ))}
    </Picker>
  );
}

const { fontFamily, fontSize } = textStyles.body;

const styles = StyleSheet.create({
  // No outline or shadow: they would replace the background drawable that the picker depends on.
  picker: {
    flex: 1,
    minWidth: 0,
    minHeight: controlSize.touchTarget,
    borderWidth: 0,
    backgroundColor: palette.raised,
    color: palette.textPrimary,
    fontFamily,
    fontSize,
  },
  placeholder: { color: palette.textMuted },
  item: { fontSize },
});
