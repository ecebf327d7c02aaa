import type { ReactNode } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DateTimeButton, Field } from "@/components/ui";
import { formatRelativeDate, formatTime } from "@/helpers/calendar/formatDate";
import { getFieldErrorMessage } from "@/helpers/errors/getFieldErrorMessage";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectTimeZone, selectToday } from "@/store/device/deviceSlice";
import {
  type CareLogFormInput,
  type CareLogFormValues,
  getInstant,
  getLocalDate,
} from "@gharsa/domain";

import { styles } from "./styles";

interface CareTimeFieldProps {
  control: Control<CareLogFormInput, unknown, CareLogFormValues>;
}

export function CareTimeField({ control }: CareTimeFieldProps): ReactNode {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const timeZone = useAppSelector(selectTimeZone);
  const { field, fieldState } = useController({ control, name: "at" });
  const pickerProps = {
    value: field.value,
    timeZone,
    isInvalid: fieldState.invalid,
    onConfirm: field.onChange,
  };

  return (
    <Field
      label={t("care.when")}
      errorMessage={getFieldErrorMessage(t, fieldState.error)}
    >
      <View style={styles.dateAndTime}>
        <DateTimeButton
          {...pickerProps}
          mode="date"
          title={t("care.date")}
          valueText={formatRelativeDate(
            t,
            getLocalDate(field.value, timeZone),
            today
          )}
          maximumValue={getInstant({
            date: today,
            hour: 23,
            minute: 59,
            timeZone,
          })}
        />
        <DateTimeButton
          {...pickerProps}
          mode="time"
          title={t("care.time")}
          valueText={formatTime(t, field.value, timeZone)}
        />
      </View>
    </Field>
  );
}
