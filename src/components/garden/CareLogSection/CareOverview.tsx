import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText, Card } from "@/components/ui";
import type { GardenPlant } from "@/helpers/garden/gardenPlant";
import { useRecentCare } from "@/hooks/garden/useRecentCare";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectToday } from "@/store/device/deviceSlice";
import { addDays, CARE_TYPES } from "@gharsa/domain";

import { CALENDAR_DAY_COUNT, CareCalendar } from "./CareCalendar";
import { CareTypeButton } from "./CareTypeButton";
import { useStyles } from "./styles";

/** The last care of each type, and a calendar if any care is recent. */
export function CareOverview({ plant }: { plant: GardenPlant }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useAppSelector(selectToday);
  const firstDate = addDays(today, 1 - CALENDAR_DAY_COUNT);
  const careDates = useRecentCare(plant, firstDate);
  const hasRecentCare = Object.values(careDates).some((dates) =>
    dates?.some((date) => date >= firstDate)
  );

  return (
    <>
      <View style={styles.typeButtons}>
        {CARE_TYPES.map((type) => (
          <CareTypeButton
            key={type}
            plantId={plant.id}
            type={type}
            dates={careDates[type]}
          />
        ))}
      </View>
      {hasRecentCare && (
        <Card style={styles.calendarCard}>
          <AppText
            role="heading"
            variant="subheading"
            style={styles.calendarTitle}
          >
            {t("care.calendar.title")}
          </AppText>
          <CareCalendar firstDate={firstDate} careDates={careDates} />
        </Card>
      )}
    </>
  );
}
