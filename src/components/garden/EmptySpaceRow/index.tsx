import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Artwork, Card, ListRow } from "@/components/ui";
import { SPACING } from "@/theme";

const CARD_STYLE = { marginBottom: SPACING.md };

interface EmptySpaceRowProps {
  spaceId: string;
}

export function EmptySpaceRow({ spaceId }: EmptySpaceRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card isList style={CARD_STYLE}>
      <ListRow
        leading={<Artwork name="container-medium" size={58} />}
        title={t("plant.add")}
        subtitle={t("space.emptyMessage")}
        onPress={() =>
          navigation.navigate("AddPlant", {
            screen: "PlantPicker",
            params: { spaceId },
          })
        }
      />
    </Card>
  );
}
