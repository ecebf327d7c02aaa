import CommunityDateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { useLanguage } from "@/hooks/ui/useLanguage";
import type { DateTimePickerProps } from "@/services/types";
import { usePalette } from "@/theme";

import { BottomSheet } from "../BottomSheet";
import { Button } from "../Button";

/** Gregorian dates and 0-9 digits, like the rest of the app. */
const IOS_LOCALES = { ar: "ar@calendar=gregorian;numbers=latn", en: "en" };
const CENTERED_STYLE = { alignSelf: "center" } as const;

function toOptionalDate(instant: number | undefined): Date | undefined {
  return instant === undefined ? undefined : new Date(instant);
}

function AndroidDialog(props: DateTimePickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: props.mode,
      value: new Date(props.value),
      minimumDate: toOptionalDate(props.minimumValue),
      maximumDate: toOptionalDate(props.maximumValue),
      timeZoneName: props.timeZone,
      onValueChange: (_event, date) => props.onConfirm(date.getTime()),
      onDismiss: props.onDismiss,
    })
  );

  useEffect(() => {
    openDialog();
  }, []);

  return null;
}

function IosSheet(props: DateTimePickerProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const palette = usePalette();
  const [draft, setDraft] = useState(new Date(props.value));

  return (
    <BottomSheet title={props.title} onClose={props.onDismiss}>
      <CommunityDateTimePicker
        mode={props.mode}
        display={props.mode === "date" ? "inline" : "spinner"}
        value={draft}
        minimumDate={toOptionalDate(props.minimumValue)}
        maximumDate={toOptionalDate(props.maximumValue)}
        timeZoneName={props.timeZone}
        locale={IOS_LOCALES[language]}
        accentColor={palette.primary}
        onValueChange={(_event, date) => setDraft(date)}
        style={CENTERED_STYLE}
      />
      <Button
        label={t("common.done")}
        onPress={() => props.onConfirm(draft.getTime())}
      />
    </BottomSheet>
  );
}

/** Android presents its own dialog; iOS supplies only the control. */
export const NativeDateTimePicker =
  Platform.OS === "android" ? AndroidDialog : IosSheet;
