import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ContentFormScreen } from "@/components/editor/ContentFormScreen";
import type { MainScreenProps } from "@/components/navigation/types";
import { BilingualFields } from "@/components/staff/BilingualFields";
import { useServices } from "@/context/ServicesContext";
import { useAppDispatch } from "@/hooks/useAppStore";
import { saveContent } from "@/store/editor/editorThunks";
import {
  dailyTipSchema,
  getTipFormInput,
  MAX_TIP_LENGTH,
  tipFormSchema,
} from "@gharsa/domain";

import { ScheduleFields } from "./ScheduleFields";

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
      initialContent={content}
      contentSchema={dailyTipSchema}
      getFormInput={getTipFormInput}
      onSave={(fields, expected) =>
        dispatch(
          saveContent("saveDailyTip", { content: { ...fields, id }, expected })
        )
      }
    >
      <BilingualFields
        names={{ en: "textEn", ar: "textAr" }}
        labels={{
          en: t("editor.fields.textEn"),
          ar: t("editor.fields.textAr"),
        }}
        lengthLimit={MAX_TIP_LENGTH}
        isMultiline
      />
      <ScheduleFields />
    </ContentFormScreen>
  );
}
