import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { MainScreenProps } from "@/components/navigation/types";
import { ContentFormScreen } from "@/components/staff/ContentFormScreen";
import { useServices } from "@/context/ServicesContext";
import { useAppDispatch } from "@/hooks/useAppStore";
import { saveContent } from "@/store/editor/editorThunks";
import {
  badgeFormSchema,
  badgeSchema,
  getBadgeFormInput,
} from "@gharsa/domain";
import { zodResolver } from "@gharsa/libraries/zodResolver";

import { BadgeFields } from "./BadgeFields";

export function BadgeEditorScreen({
  route: {
    params: { content },
  },
}: MainScreenProps<"BadgeEditor">): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [newId] = useState(useServices().createUuid);
  const id = content?.id ?? newId;
  const form = useForm({
    resolver: zodResolver(badgeFormSchema),
    defaultValues: getBadgeFormInput(content),
  });

  return (
    <ContentFormScreen
      title={t(`editor.badges.${content ? "editTitle" : "newTitle"}`)}
      form={form}
      content={content}
      contentSchema={badgeSchema}
      getFormInput={getBadgeFormInput}
      fieldLabels={t("editor.fields", { returnObjects: true })}
      onSave={(fields, expected) =>
        dispatch(
          saveContent("saveBadge", { content: { ...fields, id }, expected })
        )
      }
    >
      <BadgeFields />
    </ContentFormScreen>
  );
}
