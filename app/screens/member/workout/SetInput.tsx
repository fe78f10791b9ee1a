import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { controlSize, cornerRadius, palette, textStyles } from '@/theme';

import { MAX_TABLE_FONT_SCALE } from './setTableStyles';

interface SetInputProps extends TextInputProps {
  error: string | undefined;
  isDone: boolean;
  shouldFocus: boolean;
}

export function SetInput({
  error,
  isDone,
  shouldFocus,
  style,
  ...inputProps
}: SetInputProps): ReactElement {
  const { t } = useTranslation();
  const input = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  useEffect(() => {
    if (shouldFocus) input.current?.focus();
  }, [shouldFocus]);

  return (
    <TextInput
      ref={input}
      accessibilityHint={error}
      selectTextOnFocus
      returnKeyType="done"
      inputAccessoryViewButtonLabel={t('common.done')}
      keyboardAppearance="dark"
      maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
      placeholderTextColor={palette.textMuted}
      selectionColor={palette.accent}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[
        styles.input,
        isDone && styles.done,
        isFocused && styles.focused,
        error !== undefined && styles.invalid,
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    minHeight: controlSize.touchTarget,
    padding: 0,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: cornerRadius.tile,
    backgroundColor: palette.raised,
    fontFamily: textStyles.button.fontFamily,
    fontSize: textStyles.button.fontSize,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
    color: palette.textPrimary,
    // The border is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  done: { backgroundColor: 'transparent' },
  focused: { borderColor: palette.accent },
  invalid: { borderColor: palette.danger },
});
