import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ListSection } from "@/components/profile/ListSection";
import { ListRow } from "@/components/ui";

import { ExportSheet } from "./ExportSheet";

export function DataSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isExportOpen, setIsExportOpen] = useState(false);

  return (
    <ListSection title={t("account.sections.data")}>
      <ListRow
        icon="download-outline"
        title={t("account.export.title")}
        subtitle={t("account.export.hint")}
        onPress={() => setIsExportOpen(true)}
      />
      <ListRow
        icon="information-circle-outline"
        title={t("account.about.title")}
        subtitle={t("account.about.hint")}
        onPress={() => navigation.navigate("About")}
      />
      <ListRow
        icon="trash-outline"
        tone="error"
        title={t("account.deletion.title")}
        onPress={() => navigation.navigate("DeleteAccount")}
      />
      {isExportOpen && <ExportSheet onClose={() => setIsExportOpen(false)} />}
    </ListSection>
  );
}
