import {
  isBirthDatePartComplete,
  type BirthDateParts,
} from '@varco/domain/accounts/birthDateParts';
import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native';

import { FieldGroup } from '@/components/FieldGroup';
import { TextField } from '@/components/TextField';
import { spacingScale } from '@/theme';

const PARTS = [
  { name: 'day', maxLength: 2 },
  { name: 'month', maxLength: 2 },
  { name: 'year', maxLength: 4 },
] as const;

interface BirthDateFieldProps {
  value: BirthDateParts;
  onChange: (value: BirthDateParts) => void;
  error?: string;
  ref?: Ref<Pick<TextInput, 'focus'>>;
}

export function BirthDateField({ value, onChange, error, ref }: BirthDateFieldProps): ReactElement {
  const { t } = useTranslation();
  const inputs = useRef<(TextInput | null)[]>([]);

  function focusInput(index: number): void {
    inputs.current[index]?.focus();
  }

  useImperativeHandle(ref, () => ({ focus: () => focusInput(0) }));

  function handleChangeText(name: keyof BirthDateParts, index: number, text: string): void {
    onChange({ ...value, [name]: text });
    if (!isBirthDatePartComplete(name, text)) return;
    if (name === 'year') Keyboard.dismiss();
    else focusInput(index + 1);
  }

  return (
    <FieldGroup label={t('account.fields.birthDate')} error={error}>
      <View style={styles.row}>
        {PARTS.map(({ name, maxLength }, index) => (
          <TextField
            key={name}
            ref={(input) => {
              inputs.current[index] = input;
            }}
            label={t(`account.fields.${name}.label`)}
            isLabelHidden
            placeholder={t(`account.fields.${name}.placeholder`)}
            value={value[name]}
            isInvalid={error !== undefined}
            accessibilityHint={error}
            inputMode="numeric"
            returnKeyType={name === 'year' ? 'done' : 'next'}
            submitBehavior={name === 'year' ? 'blurAndSubmit' : 'submit'}
            autoComplete={`birthdate-${name}`}
            maxLength={maxLength}
            selectTextOnFocus
            onChangeText={(text) => handleChangeText(name, index, text)}
            onSubmitEditing={() => focusInput(index + 1)}
            onKeyPress={({ nativeEvent }) => {
              if (nativeEvent.key === 'Backspace' && value[name] === '') focusInput(index - 1);
            }}
            style={styles.part}
          />
        ))}
      </View>
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacingScale.sm },
  part: { flex: 1 },
});
