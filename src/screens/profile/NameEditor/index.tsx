import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FormScreen } from "@/components/navigation/FormScreen";
import { Avatar } from "@/components/profile/Avatar";
import { NameField } from "@/components/profile/NameField";
import { useAvatarUri } from "@/hooks/profile/useAvatarUri";
import { useNameForm } from "@/hooks/profile/useNameForm";
import { useAppDispatch } from "@/hooks/useAppStore";
import { updateProfile } from "@/store/profile/profileThunks";

const CENTERED_STYLE = { alignSelf: "center" } as const;

export function NameEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useNameForm();
  const typedName = useWatch({ control: form.control, name: "displayName" });
  const avatarUri = useAvatarUri();

  return (
    <FormScreen
      title={t("profile.name.title")}
      form={form}
      onSave={(values) => dispatch(updateProfile(values))}
    >
      <View style={CENTERED_STYLE}>
        <Avatar name={typedName} uri={avatarUri} size={80} />
      </View>
      <NameField control={form.control} hint={t("profile.name.hint")} />
    </FormScreen>
  );
}
