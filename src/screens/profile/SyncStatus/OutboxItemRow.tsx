import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { PlantPicture } from "@/components/catalog/PlantPicture";
import { SyncMarker } from "@/components/garden/SyncMarker";
import { Button, type IconName, ListRow } from "@/components/ui";
import type { OutboxItem, PhotoTarget } from "@/helpers/database";
import { getPlantName } from "@/helpers/garden/gardenPlant";
import { useAsyncAction } from "@/hooks/ui/useAsyncAction";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { selectGardenPlant } from "@/store/garden/gardenSelectors";
import { removeRejectedPhoto } from "@/store/profile/outboxThunks";

const COLLECTION_ICONS: Record<OutboxItem["collection"], IconName> = {
  profile: "person-outline",
  spaces: "home-outline",
  plants: "leaf-outline",
  careLogs: "water-outline",
  growthEntries: "trending-up-outline",
  photo: "image-outline",
};

/** "Watering · Basil", or the first part alone if nothing has a name. */
function formatItemTitle(
  t: TFunction,
  item: OutboxItem,
  plantName: string | undefined
): string {
  const parts =
    item.collection === "photo"
      ? [t(`profile.sync.photoTargets.${item.target.type}`), plantName]
      : [
          item.careType
            ? t(`care.types.${item.careType}`)
            : t(`profile.sync.collections.${item.collection}`),
          item.spaceName ?? plantName,
        ];
  return parts.filter(Boolean).join(" · ");
}

export function OutboxItemRow({ item }: { item: OutboxItem }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const plant = useAppSelector((state) =>
    item.plantId ? selectGardenPlant(state, item.plantId) : undefined
  );
  const removeAction = useAsyncAction((target: PhotoTarget) =>
    dispatch(removeRejectedPhoto(target))
  );
  const icon = COLLECTION_ICONS[item.collection];
  const title = formatItemTitle(
    t,
    item,
    plant && getPlantName(plant, language)
  );

  if (item.collection === "photo" && item.refusalCode) {
    return (
      <ListRow
        icon={icon}
        tone="error"
        title={title}
        subtitle={removeAction.errorMessage ?? t(`errors.${item.refusalCode}`)}
        trailing={
          <Button
            variant="neutral"
            size="compact"
            label={t("profile.sync.remove")}
            accessibleName={t("profile.sync.removeItem", { title })}
            onPress={() => removeAction.runAction(item.target)}
          />
        }
      />
    );
  }

  return (
    <ListRow
      leading={
        plant && (
          <PlantPicture
            catalogPlant={plant.catalogPlant}
            photo={plant.latestPhoto}
            size={38}
          />
        )
      }
      icon={plant ? undefined : icon}
      title={title}
      subtitle={t(`profile.sync.kinds.${item.kind}`)}
      trailing={<SyncMarker syncState={item.state} />}
    />
  );
}
