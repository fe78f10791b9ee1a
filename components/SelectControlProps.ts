export interface SelectOption<Value extends string> {
  value: Value;
  label: string;
}

/** Props of the platform-specific control inside a `SelectField`. */
export interface SelectControlProps<Value extends string> {
  label: string;
  placeholder: string;
  options: readonly SelectOption<Value>[];
  selectedOption: SelectOption<Value> | undefined;
  onChange: (value: Value) => void;
  onActiveChange: (isActive: boolean) => void;
}
