import type { TextFieldProps } from '@/components/TextField';

export const PASSWORD_FIELD_PROPS = {
  icon: 'lock-outline',
  secureTextEntry: true,
  autoComplete: 'current-password',
  // A revealed password is ordinary text, which the keyboard would otherwise alter.
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies Partial<TextFieldProps>;
