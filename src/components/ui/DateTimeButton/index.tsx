import { type ReactNode, useState } from "react";
import { Keyboard } from "react-native";

import { useServices } from "@/context/ServicesContext";
import type { DateTimePickerProps } from "@/services/types";

import { AppPressable } from "../AppPressable";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { useInputBoxStyles } from "../inputBoxStyles";

import { styles } from "./styles";

interface DateTimeButtonProps extends Omit<DateTimePickerProps, "onDismiss"> {
  valueText: string;
  isInvalid?: boolean;
}

/** Shows an instant's date or time, and opens the platform's picker for it. */
export function DateTimeButton({
  valueText,
  isInvalid = false,
  onConfirm,
  ...pickerProps
}: DateTimeButtonProps): ReactNode {
  const { DateTimePicker } = useServices();
  const boxStyles = useInputBoxStyles();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <AppPressable
        aria-label={`${pickerProps.title}: ${valueText}`}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
        style={[boxStyles.box, isInvalid && boxStyles.invalid, styles.button]}
      >
        <Icon
          name={
            pickerProps.mode === "date" ? "calendar-outline" : "time-outline"
          }
          color="textSecondary"
        />
        <AppText style={styles.value}>{valueText}</AppText>
      </AppPressable>
      {isOpen && (
        <DateTimePicker
          {...pickerProps}
          onConfirm={(value) => {
            setIsOpen(false);
            onConfirm(value);
          }}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
