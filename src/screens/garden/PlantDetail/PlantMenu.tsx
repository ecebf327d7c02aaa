import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import {
  Artwork,
  BottomSheet,
  Card,
  Confirmation,
  ListRow,
} from "@/components/ui";
import { type GardenPlant, getPlantName } from "@/helpers/garden/gardenPlant";
import { usePlantActions } from "@/hooks/garden/usePlantActions";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { selectSpaces } from "@/store/garden/gardenSlice";
import { deleteUserPlant } from "@/store/garden/plantThunks";

interface PlantMenuProps {
  plant: GardenPlant;
  onClose: () => void;
}

export function PlantMenu({ plant, onClose }: PlantMenuProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const name = getPlantName(plant, useLanguage());
  const otherSpaces = useAppSelector(selectSpaces).filter(
    ({ id }) => id !== plant.spaceId
  );
  const { moveToSpace, archivePlant } = usePlantActions(plant);
  const [step, setStep] = useState<"menu" | "move" | "delete">("menu");

  function showMenu(): void {
    setStep("menu");
  }

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  function openDiagnosis(): void {
    navigation.navigate("Tabs", {
      screen: "AssistantTab",
      params: {
        screen: "Assistant",
        params: { mode: "diagnose", catalogPlantId: plant.catalogPlantId },
        pop: true,
      },
    });
  }

  if (step === "delete") {
    return (
      <BottomSheet
        title={t("plant.delete.title", { name })}
        onClose={onClose}
        onBack={showMenu}
      >
        <Confirmation
          message={t("plant.delete.message")}
          confirmLabel={t("common.delete")}
          onConfirm={() => dispatch(deleteUserPlant(plant.id))}
          onCancel={onClose}
        />
      </BottomSheet>
    );
  }

  if (step === "move") {
    return (
      <BottomSheet
        title={t("plant.move.action")}
        onClose={onClose}
        onBack={showMenu}
      >
        <Card isList>
          {otherSpaces.map((space) => (
            <ListRow
              key={space.id}
              leading={<Artwork name={`space-${space.type}`} size={48} />}
              title={space.name}
              subtitle={t(space.outdoor ? "space.outdoor" : "space.indoor")}
              trailing={null}
              onPress={() => closeAndRun(() => moveToSpace(space))}
            />
          ))}
        </Card>
      </BottomSheet>
    );
  }

  return (
    <BottomSheet title={name} onClose={onClose}>
      <Card isList>
        <ListRow
          icon="create-outline"
          title={t("plant.editTitle")}
          onPress={() =>
            closeAndRun(() =>
              navigation.navigate("PlantEditor", { plantId: plant.id })
            )
          }
        />
        <ListRow
          icon="medkit-outline"
          title={t("plant.diagnose")}
          onPress={() => closeAndRun(openDiagnosis)}
        />
        {otherSpaces.length > 0 && (
          <ListRow
            icon="swap-horizontal"
            title={t("plant.move.action")}
            onPress={() => setStep("move")}
          />
        )}
        {!plant.archived && (
          <ListRow
            icon="archive-outline"
            title={t("plant.archive.action")}
            subtitle={t("plant.archive.hint")}
            trailing={null}
            onPress={() => closeAndRun(archivePlant)}
          />
        )}
        <ListRow
          icon="trash-outline"
          tone="error"
          title={t("plant.delete.action")}
          trailing={null}
          onPress={() => setStep("delete")}
        />
      </Card>
    </BottomSheet>
  );
}
