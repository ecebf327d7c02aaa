import type { ReactNode } from "react";
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from "react-hook-form";
import { useTranslation } from "react-i18next";

import { formatDayHeading } from "@/helpers/calendar/formatDate";
import { getFieldErrorMessage } from "@/helpers/errors/getFieldErrorMessage";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectTimeZone, selectToday } from "@/store/device/deviceSlice";
import { type CalendarDate, getInstant, getLocalDate } from "@gharsa/domain";

import { DateTimeButton } from "../DateTimeButton";
import { Field } from "../Field";

interface DateFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, CalendarDate | null>;
  label: string;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
}

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  minimumDate,
  maximumDate,
}: DateFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const timeZone = useAppSelector(selectTimeZone);
  const { field, fieldState } = useController({ control, name });
  const date: CalendarDate = field.value ?? today;

  return (
    <Field
      label={label}
      errorMessage={getFieldErrorMessage(t, fieldState.error)}
    >
      <DateTimeButton
        mode="date"
        title={label}
        valueText={formatDayHeading(t, date, today)}
        isInvalid={fieldState.invalid}
        value={getInstant({ date, hour: 12, minute: 0, timeZone })}
        minimumValue={
          minimumDate
            ? getInstant({ date: minimumDate, hour: 0, minute: 0, timeZone })
            : undefined
        }
        maximumValue={
          maximumDate
            ? getInstant({ date: maximumDate, hour: 23, minute: 59, timeZone })
            : undefined
        }
        timeZone={timeZone}
        onConfirm={(instant) => field.onChange(getLocalDate(instant, timeZone))}
      />
    </Field>
  );
}
