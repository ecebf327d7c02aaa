import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import type { MainScreenProps } from "@/components/navigation/types";
import { ConsoleScreen } from "@/components/staff/ConsoleScreen";
import type { QueryStatus } from "@/components/ui";
import { useAppDispatch } from "@/hooks/useAppStore";
import { refreshCatalog } from "@/store/catalog/catalogThunks";

import { BadgeList } from "./BadgeList";
import { PlantList } from "./PlantList";
import { TipList } from "./TipList";

const SECTIONS = ["plants", "tips", "badges"] as const;
const EDITOR_ROUTES = {
  plants: "CatalogPlantEditor",
  tips: "TipEditor",
  badges: "BadgeEditor",
} as const;

export function EditorConsoleScreen({
  navigation,
}: MainScreenProps<"EditorConsole">): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>("plants");
  // Plants and tips come from the phone's database, so they have no loading state.
  const catalogQuery: QueryStatus = {
    isFetching: false,
    refetch: () => dispatch(refreshCatalog()),
  };

  useEffect(() => {
    void dispatch(refreshCatalog());
  }, [dispatch]);

  return (
    <ConsoleScreen
      title={t("editor.title")}
      sections={SECTIONS.map((value) => ({
        value,
        label: t(`editor.${value}.title`),
      }))}
      section={section}
      onSectionChange={setSection}
      addAction={{
        label: t(`editor.${section}.add`),
        onPress: () =>
          navigation.navigate(EDITOR_ROUTES[section], { content: null }),
      }}
    >
      {section === "plants" && <PlantList catalogQuery={catalogQuery} />}
      {section === "tips" && <TipList catalogQuery={catalogQuery} />}
      {section === "badges" && <BadgeList />}
    </ConsoleScreen>
  );
}
