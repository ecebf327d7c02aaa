import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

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

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        variant="tonal"
        label={t("common.decrease")}
        isDisabled={value <= minimum}
        onPress={() => onChange(value - 1)}
      />
      <AppText
        aria-live="polite"
        variant="bodyStrong"
        isCentered
        style={styles.value}
      >
        {valueText}
      </AppText>
      <IconButton
        icon="add"
        variant="tonal"
        label={t("common.increase")}
        isDisabled={value >= maximum}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
