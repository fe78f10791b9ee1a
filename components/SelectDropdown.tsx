import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SelectControlProps } from './SelectControlProps';

/** Android's picker, transparent because its closed state cannot be themed. */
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
    <View style={StyleSheet.absoluteFill}>
      <Picker<Value | ''>
        accessibilityLabel={label}
        prompt={label}
        selectedValue={selectedOption?.value ?? ''}
        onValueChange={handleValueChange}
        onFocus={() => onActiveChange(true)}
        onBlur={() => onActiveChange(false)}
        style={styles.picker}
      >
        {/* Without this item the first option is preselected, and choosing it emits no change. */}
        <Picker.Item value="" label={placeholder} enabled={false} />
        {options.map((option) => (
          <Picker.Item key={option.value} value={option.value} label={option.label} />
        ))}
      </Picker>
    </View>
  );
}

const styles = StyleSheet.create({
  // TalkBack skips a view whose opacity is exactly 0.
  picker: { flex: 1, opacity: 0.01 },
});
