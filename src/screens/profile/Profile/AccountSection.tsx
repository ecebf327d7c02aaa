import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListSection } from "@/components/profile/ListSection";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useAppDispatch } from "@/hooks/useAppStore";
import { LANGUAGE_OPTIONS } from "@/i18n/languageOptions";
import { updateLanguage } from "@/store/profile/profileThunks";

import { ChoiceRow } from "./ChoiceRow";
import { SyncRow } from "./SyncRow";

export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = useLanguage();

  return (
    <ListSection title={t("profile.sections.account")}>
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
