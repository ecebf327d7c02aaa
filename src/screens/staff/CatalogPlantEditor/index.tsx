import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { MainScreenProps } from "@/components/navigation/types";
import { ContentFormScreen } from "@/components/staff/ContentFormScreen";
import { Button } from "@/components/ui";
import { useServices } from "@/context/ServicesContext";
import { useAppDispatch } from "@/hooks/useAppStore";
import { saveContent } from "@/store/editor/editorThunks";
import {
  catalogPlantFormSchema,
  catalogPlantSchema,
  getCatalogPlantFormInput,
} from "@gharsa/domain";
import { zodResolver } from "@gharsa/libraries/zodResolver";

import { FormSection } from "./FormSection";
import { GrowingFields } from "./GrowingFields";
import { GuideFields } from "./GuideFields";
import { NameFields } from "./NameFields";
import { PairFields } from "./PairFields";
import { PhotoFields } from "./PhotoFields";
import { PublicationCard } from "./PublicationCard";
import { SowingFields } from "./SowingFields";
import { styles } from "./styles";

export function CatalogPlantEditorScreen({
  navigation,
  route: {
    params: { content },
  },
}: MainScreenProps<"CatalogPlantEditor">): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [newId] = useState(useServices().createUuid);
  const id = content?.id ?? newId;
  const form = useForm({
    resolver: zodResolver(catalogPlantFormSchema),
    defaultValues: getCatalogPlantFormInput(content),
  });

  return (
    <ContentFormScreen
      title={t(`editor.plants.${content ? "editTitle" : "newTitle"}`)}
      form={form}
      content={content}
      contentSchema={catalogPlantSchema}
      getFormInput={getCatalogPlantFormInput}
      fieldLabels={t("editor.fields", { returnObjects: true })}
      onSave={(fields, expected) =>
        dispatch(
          saveContent("saveCatalogPlant", {
            content: { ...fields, id },
            expected,
          })
        )
      }
      headerAction={
        <Button
          variant="secondary"
          size="compact"
          icon="eye-outline"
          label={t("editor.plants.preview")}
          onPress={form.handleSubmit((fields) =>
            navigation.navigate("CatalogPlantPreview", {
              plant: { ...fields, id },
            })
          )}
        />
      }
    >
      <PublicationCard plantId={id} />
      <View style={styles.sections}>
        <FormSection section="names">
          <NameFields />
        </FormSection>
        <FormSection section="photos">
          <PhotoFields />
        </FormSection>
        <FormSection section="growing">
          <GrowingFields />
        </FormSection>
        <FormSection section="sowing">
          <SowingFields />
        </FormSection>
        <FormSection section="guide">
          <GuideFields />
        </FormSection>
        <FormSection section="neighbors">
          <PairFields plantId={id} />
        </FormSection>
      </View>
    </ContentFormScreen>
  );
}
