import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListSection } from "@/components/profile/ListSection";
import { ListRow } from "@/components/ui";
import { formatLocation } from "@/helpers/profile/formatLocation";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectLocation } from "@/store/profile/profileSlice";

import { ClimateRow } from "./ClimateRow";
import { RemindersRow } from "./RemindersRow";

export function GardenSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const location = useAppSelector(selectLocation);

  return (
    <ListSection title={t("profile.sections.garden")}>
      <ListRow
        icon="location-outline"
        title={t("profile.location.title")}
        subtitle={
          location
            ? formatLocation(t, location, language)
            : t("profile.location.notSet")
        }
        onPress={() => navigation.navigate("LocationEditor")}
      />
      <ClimateRow />
      <RemindersRow />
    </ListSection>
  );
}
