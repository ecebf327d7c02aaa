import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ORDER_STATUS_STYLES } from "@/components/shop/orderStatusStyles";
import { AppText, ChipGroup, Tag } from "@/components/ui";
import { formatMoney } from "@/helpers/shop/formatShop";
import type { DeliverySummary } from "@gharsa/domain";

import { useStyles } from "./styles";

export function DayFigures({
  summary: { cashTotals, deliveredCount, refusedCount },
}: {
  summary: DeliverySummary;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <>
      {cashTotals.length === 0 && (
        <AppText variant="title" color="onHero">
          {t("shop.console.summary.noCash")}
        </AppText>
      )}
      {cashTotals.map(({ currency, collectedMinor, expectedMinor }) => (
        <Fragment key={currency}>
          <AppText variant="title" color="onHero">
            {formatMoney(t, collectedMinor, currency)}
          </AppText>
          {collectedMinor !== expectedMinor && (
            <AppText variant="caption" color="heroSun">
              {t("shop.console.summary.expectedCash", {
                total: formatMoney(t, expectedMinor, currency),
              })}
            </AppText>
          )}
        </Fragment>
      ))}
      <View style={styles.summaryCounts}>
        <ChipGroup>
          <Tag
            {...ORDER_STATUS_STYLES.delivered}
            size="large"
            label={t("shop.console.summary.delivered", {
              orderCount: deliveredCount,
            })}
          />
          <Tag
            icon={ORDER_STATUS_STYLES.refused.icon}
            tone={refusedCount > 0 ? "error" : "primary"}
            size="large"
            label={t("shop.console.summary.refused", {
              orderCount: refusedCount,
            })}
          />
        </ChipGroup>
      </View>
    </>
  );
}
