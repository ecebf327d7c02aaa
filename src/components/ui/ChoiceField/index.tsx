import { type ReactNode, useState } from "react";
import { Keyboard } from "react-native";

import { AppPressable } from "../AppPressable";
import { AppText } from "../AppText";
import { BottomSheet } from "../BottomSheet";
import { Field } from "../Field";
import { Icon } from "../Icon";
import { useInputBoxStyles } from "../inputBoxStyles";
import { RadioList, type RadioOption } from "../RadioList";

const VALUE_STYLE = { flex: 1 };

interface ChoiceFieldProps<Value> {
  label: string;
  options: RadioOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Shown while `value` is not among `options`. */
  placeholder?: string;
  hint?: string;
  errorMessage?: string;
}

/** A form field whose options open in a bottom sheet. */
export function ChoiceField<Value>({
  label,
  options,
  value,
  onChange,
  placeholder = "",
  hint,
  errorMessage,
}: ChoiceFieldProps<Value>): ReactNode {
  const styles = useInputBoxStyles();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const valueText = selectedOption?.label ?? placeholder;

  return (
    <Field label={label} hint={hint} errorMessage={errorMessage}>
      <AppPressable
        aria-label={`${label}: ${valueText}`}
        disabled={options.length === 0}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
        style={[styles.box, errorMessage !== undefined && styles.invalid]}
      >
        <AppText
          color={selectedOption ? "text" : "textSecondary"}
          style={VALUE_STYLE}
        >
          {valueText}
        </AppText>
        <Icon name="chevron-down" color="textSecondary" />
      </AppPressable>
      {isOpen && (
        <BottomSheet title={label} onClose={() => setIsOpen(false)}>
          <RadioList
            label={label}
            options={options}
            value={value}
            onChange={(nextValue) => {
              setIsOpen(false);
              onChange(nextValue);
            }}
          />
        </BottomSheet>
      )}
    </Field>
  );
}
