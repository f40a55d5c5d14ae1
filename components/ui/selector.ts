export type SelectorOption<Value> = { value: Value; label: string; detail?: string };

/** The props of every control that selects one option. */
export type SelectorProps<Value> = {
  /** Names the control for screen readers. */
  label: string;
  options: SelectorOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};
