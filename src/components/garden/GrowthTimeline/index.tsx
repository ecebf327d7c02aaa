import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText, Button, Card } from "@/components/ui";
import type { StoredGrowthEntry } from "@/helpers/database";

import { GrowthEntryRow } from "./GrowthEntryRow";
import { useStyles } from "./styles";

const PAGE_SIZE = 20;

interface GrowthTimelineProps {
  /** Oldest first; the timeline shows the newest first. */
  entries: StoredGrowthEntry[];
}

export function GrowthTimeline({ entries }: GrowthTimelineProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const visibleEntries = entries.slice(-visibleCount).reverse();

  return (
    <View style={styles.timeline}>
      <AppText role="heading" variant="label" color="textSecondary">
        {t("growth.timeline")}
      </AppText>
      <Card isList>
        {visibleEntries.map((entry) => (
          <GrowthEntryRow key={entry.id} entry={entry} />
        ))}
      </Card>
      {entries.length > visibleCount && (
        <Button
          variant="text"
          size="compact"
          label={t("growth.showOlder")}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}
