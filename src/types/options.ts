export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
}

/** The props of a control that selects one of several options. */
export interface SelectionProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}
