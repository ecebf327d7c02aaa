import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { FormScreen } from "@/components/navigation/FormScreen";
import { NameField } from "@/components/profile/NameField";
import { useNameForm } from "@/hooks/profile/useNameForm";
import { useAppDispatch } from "@/hooks/useAppStore";
import { updateProfile } from "@/store/profile/profileThunks";

export function NameEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useNameForm();

  return (
    <FormScreen
      title={t("profile.name.title")}
      form={form}
      onSave={(values) => dispatch(updateProfile(values))}
    >
      <NameField control={form.control} />
    </FormScreen>
  );
}
