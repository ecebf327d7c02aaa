import type { TFunction } from "i18next";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText, Icon } from "@/components/ui";
import { isolateLeftToRight } from "@/helpers/text/isolateLeftToRight";
import { COMPACT_MAX_FONT_SCALE } from "@/theme";
import type { WateringFactor, WateringReason } from "@gharsa/domain";

import { useStyles } from "./styles";

const CELL_TEXT_PROPS = {
  isCentered: true,
  maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE,
};

function formatFactor(
  t: TFunction,
  factor: WateringFactor
): { value: string; label: string } {
  const { changePercent } = factor;
  const sign = changePercent < 0 ? "−" : "+";
  const value = isolateLeftToRight(
    changePercent === 0 ? "0%" : `${sign}${Math.abs(changePercent)}%`
  );
  if (factor.code !== "container")
    return { value, label: t(`watering.factors.${factor.code}`) };
  return {
    value,
    label: t(
      factor.container === "ground"
        ? "watering.factors.ground"
        : "watering.factors.pot"
    ),
  };
}

/** The base interval, each factor applied to it, and the result. */
export function FactorChain({ reason }: { reason: WateringReason }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const steps = [
    {
      value: t("calendar.dayCount", { count: reason.baseWaterDays }),
      label: t("watering.factors.base"),
    },
    ...reason.factors.map((factor) => formatFactor(t, factor)),
    {
      value: t("calendar.dayCount", { count: reason.intervalDays }),
      label: t("watering.factors.result"),
    },
  ];

  return (
    <View style={styles.chain}>
      {steps.map(({ value, label }, index) => {
        const isResult = index === steps.length - 1;
        return (
          <Fragment key={label}>
            <View accessible style={[styles.step, isResult && styles.result]}>
              <AppText
                variant="labelStrong"
                color={isResult ? "water" : "text"}
                {...CELL_TEXT_PROPS}
              >
                {value}
              </AppText>
              <AppText
                variant="micro"
                color="textSecondary"
                {...CELL_TEXT_PROPS}
              >
                {label}
              </AppText>
            </View>
            {!isResult && (
              <Icon name="chevron-forward" size={12} color="textSecondary" />
            )}
          </Fragment>
        );
      })}
    </View>
  );
}
