import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { MAX_TEXT_SCALE, palette, spacingScale, textStyles } from '@/theme';

import { AppText } from './AppText';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { IconButton } from './IconButton';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  unit?: string;
  /** The initial height of a `multiline` field, which grows with its text. */
  minLineCount?: number;
  /** An `IconButton` at the end of the field. `secureTextEntry` puts the reveal button there. */
  trailingButton?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  icon,
  error,
  isInvalid,
  style,
  unit,
  minLineCount = 4,
  trailingButton,
  secureTextEntry,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const minHeight = minLineCount * textStyles.body.lineHeight + 2 * spacingScale.md;

  const button = secureTextEntry ? (
    <IconButton
      variant="plain"
      icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
      label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  ) : (
    trailingButton
  );

  return (
    <FieldFrame {...{ label, isLabelHidden, icon, error, isInvalid, isFocused, style }}>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? unit}
        keyboardAppearance="dark"
        // An iOS number pad has no return key. The button that replaces it is English by default.
        inputAccessoryViewButtonLabel={t(
          inputProps.returnKeyType === 'next' ? 'common.next' : 'common.done',
        )}
        // iOS scrolls a multiline field clear of the keyboard only if the field itself cannot scroll.
        scrollEnabled={!inputProps.multiline}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        placeholderTextColor={palette.textMuted}
        selectionColor={palette.accent}
        secureTextEntry={secureTextEntry && !isRevealed}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && [styles.multiline, { minHeight }]]}
        {...inputProps}
      />
      {unit ? <AppText color="textMuted">{unit}</AppText> : null}
      {button ? <View style={styles.button}>{button}</View> : null}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // No lineHeight: on iOS it shifts the text of a single-line input off centre.
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: spacingScale.xxs,
    paddingVertical: spacingScale.md,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
    color: palette.textPrimary,
    // The frame's border is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { textAlignVertical: 'top' },
  button: { marginEnd: -spacingScale.sm },
});
