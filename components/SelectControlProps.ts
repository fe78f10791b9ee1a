export interface SelectOption<Value extends string> {
  value: Value;
  label: string;
}

/** Props of the invisible platform control that covers a `SelectField` and receives its taps. */
export interface SelectControlProps<Value extends string> {
  label: string;
  placeholder: string;
  options: readonly SelectOption<Value>[];
  selectedOption: SelectOption<Value> | undefined;
  onChange: (value: Value) => void;
  onActiveChange: (isActive: boolean) => void;
}
