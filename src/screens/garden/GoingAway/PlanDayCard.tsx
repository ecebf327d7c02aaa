import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PlantPicture } from "@/components/catalog/PlantPicture";
import { AppText, Card } from "@/components/ui";
import { formatShortWeekday } from "@/helpers/calendar/formatDate";
import type { AbsencePlanDay } from "@/helpers/garden/absencePlan";
import { isolateLeftToRight } from "@/helpers/text/isolateLeftToRight";
import { getDateParts } from "@gharsa/domain";

import { useStyles } from "./styles";

const MAX_PICTURE_COUNT = 4;

export function PlanDayCard({
  day: { date, heading, plants, lines },
}: {
  day: AbsencePlanDay;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const overflowCount = plants.length - MAX_PICTURE_COUNT;

  return (
    <Card
      accessible
      aria-label={[heading, ...lines].join(". ")}
      style={styles.day}
    >
      <View style={styles.dateTile}>
        <AppText variant="micro" color="water" isCentered>
          {formatShortWeekday(t, date)}
        </AppText>
        <AppText variant="heading" color="water" isCentered>
          {getDateParts(date).day}
        </AppText>
      </View>
      <View style={styles.dayDetails}>
        <View style={styles.pictures}>
          {plants.slice(0, MAX_PICTURE_COUNT).map((plant) => (
            <PlantPicture
              key={plant.id}
              catalogPlant={plant.catalogPlant}
              photo={plant.latestPhoto}
              size={38}
            />
          ))}
          {overflowCount > 0 && (
            <AppText variant="label" color="textSecondary">
              {isolateLeftToRight(`+${overflowCount}`)}
            </AppText>
          )}
        </View>
        <AppText variant="bodySmall">{lines.join("\n")}</AppText>
      </View>
    </Card>
  );
}
