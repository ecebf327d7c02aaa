import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ChipGroup } from "@/components/ui";
import { useServices } from "@/context/ServicesContext";
import type { AssistantMessage } from "@gharsa/domain";

import { LinkChip } from "../LinkChip";
import { MatchList } from "../MatchList";

/** The matches of an Identify answer. Each way to add a plant keeps the photo. */
export function IdentifyActions({
  message: { id, matches, photoUrl },
}: {
  message: AssistantMessage;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { media } = useServices();
  const photo = photoUrl
    ? { messageId: id, uri: media.resolveUri(photoUrl, "thumbnail") }
    : undefined;

  return (
    <>
      <MatchList
        matches={matches}
        onOpen={(catalogPlantId) =>
          navigation.navigate("CatalogPlant", { catalogPlantId })
        }
        onAdd={(catalogPlantId) =>
          navigation.navigate("AddPlant", {
            screen: "NewPlant",
            params: { catalogPlantId, photo },
          })
        }
      />
      <ChipGroup>
        <LinkChip
          icon="search"
          label={t(
            matches.length > 0
              ? "assistant.matches.none"
              : "assistant.alternatives.searchCatalog"
          )}
          onPress={() =>
            navigation.navigate("AddPlant", {
              screen: "PlantPicker",
              params: { photo },
            })
          }
        />
      </ChipGroup>
    </>
  );
}
