import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { StreakPill } from "@/components/garden/StreakPill";
import { TabHeader } from "@/components/navigation/TabHeader";
import { IconButton, Screen } from "@/components/ui";
import { formatLongDate } from "@/helpers/calendar/formatDate";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectToday } from "@/store/device/deviceSlice";
import { selectSpaces } from "@/store/garden/gardenSlice";
import { selectHasRestored } from "@/store/sync/syncSlice";

import { EmptyGarden } from "./EmptyGarden";
import { GardenList } from "./GardenList";
import { RestoringGarden } from "./RestoringGarden";

export function GardenScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const hasRestored = useAppSelector(selectHasRestored);
  const hasSpaces = useAppSelector((state) => selectSpaces(state).length > 0);

  function renderBody(): ReactNode {
    // Spaces are restored last, so their plants already have their logs.
    if (hasSpaces) return <GardenList />;
    return hasRestored ? <EmptyGarden /> : <RestoringGarden />;
  }

  return (
    <Screen>
      <TabHeader
        caption={formatLongDate(t, today, today)}
        title={t("garden.title")}
      >
        {hasRestored && hasSpaces && <StreakPill />}
        <IconButton
          icon="person-outline"
          label={t("garden.profile")}
          onPress={() => navigation.navigate("Profile")}
        />
      </TabHeader>
      {renderBody()}
    </Screen>
  );
}
