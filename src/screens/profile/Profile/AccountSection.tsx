import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListSection } from "@/components/profile/ListSection";
import { ListRow } from "@/components/ui";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { LANGUAGE_OPTIONS } from "@/i18n/languageOptions";
import { selectProfile } from "@/store/profile/profileSlice";
import { updateLanguage } from "@/store/profile/profileThunks";

import { ChoiceRow } from "./ChoiceRow";
import { SyncRow } from "./SyncRow";

export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const { displayName } = useAppSelector(selectProfile);

  return (
    <ListSection title={t("profile.sections.account")}>
      <ListRow
        icon="person-outline"
        title={t("profile.name.title")}
        subtitle={displayName}
        onPress={() => navigation.navigate("NameEditor")}
      />
      <ChoiceRow
        icon="language-outline"
        title={t("profile.language.title")}
        subtitle={
          LANGUAGE_OPTIONS.find(({ value }) => value === language)?.label
        }
        message={t("profile.language.restartNotice")}
        options={LANGUAGE_OPTIONS}
        value={language}
        onSave={(value) => dispatch(updateLanguage(value))}
      />
      <SyncRow />
    </ListSection>
  );
}
