import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useAnnouncement } from "@/hooks/ui/useAnnouncement";

import { AppText } from "../AppText";
import { IconButton } from "../IconButton";

import { useStyles } from "./styles";

interface StepperProps {
  value: number;
  valueText: string;
  minimum: number;
  maximum: number;
  onChange: (value: number) => void;
}

export function Stepper({
  value,
  valueText,
  minimum,
  maximum,
  onChange,
}: StepperProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [wasPressed, setWasPressed] = useState(false);

  // iOS has no live regions.
  useAnnouncement(wasPressed ? valueText : undefined);

  function changeValue(delta: number): void {
    setWasPressed(true);
    onChange(value + delta);
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        variant="tonal"
        label={t("common.decrease")}
        isDisabled={value <= minimum}
        onPress={() => changeValue(-1)}
      />
      <AppText variant="bodyStrong" isCentered style={styles.value}>
        {valueText}
      </AppText>
      <IconButton
        icon="add"
        variant="tonal"
        label={t("common.increase")}
        isDisabled={value >= maximum}
        onPress={() => changeValue(1)}
      />
    </View>
  );
}
