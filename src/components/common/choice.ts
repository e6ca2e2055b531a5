export type Choice<Value> = {
  value: Value;
  label: string;
  /** A second line, where there is room for one. */
  detail?: string;
};

/** What every control that picks one of several takes. */
export type ChoiceProps<Value> = {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
};
