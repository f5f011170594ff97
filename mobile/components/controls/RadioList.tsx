import type { ReactElement } from "react";

import { ActionRow } from "../card/ActionRow";
import { Card } from "../card/Card";
import { CheckMark } from "./CheckMark";

interface RadioListProps<Value extends string> {
  label: string;
  /** The label of each option, in display order. */
  optionLabels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

export function RadioList<Value extends string>({
  label,
  optionLabels,
  value,
  onChange,
}: RadioListProps<Value>): ReactElement {
  const options = Object.keys(optionLabels) as Value[];
  return (
    <Card role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <ActionRow
          key={option}
          role="radio"
          aria-checked={option === value}
          label={optionLabels[option]}
          trailing={option === value && <CheckMark shape="circle" isChecked />}
          onPress={() => onChange(option)}
        />
      ))}
    </Card>
  );
}
