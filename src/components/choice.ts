export interface ChoiceOption<Value> {
  value: Value;
  label: string;
}

/** The props of a control with which the user picks one of `options`. */
export interface ChoiceProps<Value, Option = ChoiceOption<Value>> {
  label: string;
  options: readonly Option[];
  /** Null selects nothing. */
  value: Value | null;
  onChange: (value: Value) => void;
}
