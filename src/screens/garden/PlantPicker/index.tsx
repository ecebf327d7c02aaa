import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AttachedPhotoRow } from "@/components/assistant/AttachedPhotoRow";
import { CatalogPlantRow } from "@/components/catalog/CatalogPlantRow";
import { TopBar } from "@/components/navigation/TopBar";
import type { AddPlantRoutes } from "@/components/navigation/types";
import { PhotoCaptureSheet } from "@/components/photos/PhotoCaptureSheet";
import {
  Artwork,
  Card,
  LIST_PROPS,
  ListRow,
  NoResultsView,
  Screen,
  SearchField,
} from "@/components/ui";
import { useOutgoingMessages } from "@/hooks/assistant/useOutgoingMessages";
import { useCatalogSearch } from "@/hooks/catalog/useCatalogSearch";
import { useScrollReset } from "@/hooks/ui/useScrollReset";
import { useSearchQuery } from "@/hooks/ui/useSearchQuery";
import type { CapturedPhoto } from "@/services/types";
import type { CatalogPlant } from "@gharsa/domain";

import { PhotoIdentification } from "./PhotoIdentification";
import { styles } from "./styles";

export function PlantPickerScreen({
  navigation,
  route,
}: NativeStackScreenProps<AddPlantRoutes, "PlantPicker">): ReactNode {
  const { t } = useTranslation();
  const { text, query, setText } = useSearchQuery();
  const plants = useCatalogSearch(query);
  const [isCaptureOpen, setIsCaptureOpen] = useState(false);
  const { outgoingMessages, sendMessage, resendMessage } =
    useOutgoingMessages();
  const identification = outgoingMessages.at(-1);
  const { photo } = route.params;
  const listRef = useRef<FlashListRef<CatalogPlant>>(null);

  useScrollReset(listRef, query);

  function choosePlant(catalogPlantId: string): void {
    navigation.navigate("NewPlant", { ...route.params, catalogPlantId });
  }

  function identifyPhoto(capturedPhoto: CapturedPhoto): void {
    navigation.setParams({ photo: { uri: capturedPhoto.uri } });
    sendMessage({ mode: "identify", text: "", photo: capturedPhoto });
  }

  const photoSection = (
    <View style={styles.photoSection}>
      {photo ? (
        <AttachedPhotoRow
          uri={photo.uri}
          subtitle={t("assistant.newPlantPhoto.hint")}
          onRemove={() => navigation.setParams({ photo: undefined })}
        />
      ) : (
        <Card isList>
          <ListRow
            leading={<Artwork name="camera" size={56} />}
            title={t("assistant.newPlantPhoto.start")}
            subtitle={t("assistant.newPlantPhoto.hint")}
            onPress={() => setIsCaptureOpen(true)}
          />
        </Card>
      )}
      {photo && identification && (
        <PhotoIdentification
          identification={identification}
          onResend={resendMessage}
          onChoose={choosePlant}
        />
      )}
    </View>
  );

  return (
    <Screen isModal>
      <TopBar title={t("plant.add")} dismissType="close" />
      <View style={styles.search}>
        <SearchField
          label={t("plant.picker.search")}
          value={text}
          onChangeText={setText}
          autoFocus
        />
      </View>
      <FlashList
        {...LIST_PROPS}
        ref={listRef}
        data={plants}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <Card isList style={styles.row}>
            <CatalogPlantRow
              plant={item}
              onPress={() => choosePlant(item.id)}
            />
          </Card>
        )}
        ListHeaderComponent={query === "" ? photoSection : null}
        ListEmptyComponent={
          <NoResultsView
            title={t("plant.picker.noResultsTitle", { query })}
            message={t("plant.picker.noResultsMessage")}
            clearLabel={t("plant.picker.showAll")}
            onClear={() => setText("")}
          />
        }
      />
      {isCaptureOpen && (
        <PhotoCaptureSheet
          title={t("assistant.newPlantPhoto.start")}
          onCapture={([capturedPhoto]) => identifyPhoto(capturedPhoto)}
          onClose={() => setIsCaptureOpen(false)}
        />
      )}
    </Screen>
  );
}
