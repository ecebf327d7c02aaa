import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card, Icon, ListRow } from "@/components/ui";
import { formatLocation } from "@/helpers/profile/formatLocation";
import { useLanguage } from "@/hooks/ui/useLanguage";
import type { GardenLocation } from "@gharsa/domain";

interface LocationCardProps {
  location: GardenLocation;
}

export function LocationCard({ location }: LocationCardProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();

  return (
    <Card isList>
      <ListRow
        icon="location"
        title={formatLocation(t, location, language)}
        subtitle={t("profile.location.current")}
        trailing={<Icon name="checkmark-circle" size={26} color="primary" />}
      />
    </Card>
  );
}
