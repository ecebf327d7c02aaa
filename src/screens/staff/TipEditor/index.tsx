import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { MainScreenProps } from "@/components/navigation/types";
import { ContentFormScreen } from "@/components/staff/ContentFormScreen";
import { useServices } from "@/context/ServicesContext";
import { useAppDispatch } from "@/hooks/useAppStore";
import { saveContent } from "@/store/editor/editorThunks";
import { dailyTipSchema, getTipFormInput, tipFormSchema } from "@gharsa/domain";
import { zodResolver } from "@gharsa/libraries/zodResolver";

import { ScheduleFields } from "./ScheduleFields";
import { TipTextCard } from "./TipTextCard";

export function TipEditorScreen({
  route: {
    params: { content },
  },
}: MainScreenProps<"TipEditor">): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [newId] = useState(useServices().createUuid);
  const id = content?.id ?? newId;
  const form = useForm({
    resolver: zodResolver(tipFormSchema),
    defaultValues: getTipFormInput(content),
  });

  return (
    <ContentFormScreen
      title={t(`editor.tips.${content ? "editTitle" : "newTitle"}`)}
      form={form}
      content={content}
      contentSchema={dailyTipSchema}
      getFormInput={getTipFormInput}
      fieldLabels={t("editor.fields", { returnObjects: true })}
      onSave={(fields, expected) =>
        dispatch(
          saveContent("saveDailyTip", { content: { ...fields, id }, expected })
        )
      }
    >
      <TipTextCard />
      <ScheduleFields />
    </ContentFormScreen>
  );
}
