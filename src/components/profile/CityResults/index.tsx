import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import {
  AppText,
  Card,
  ListRow,
  LoadErrorView,
  NoResultsView,
  SkeletonList,
  StatusView,
} from "@/components/ui";
import { getErrorMessage } from "@/helpers/errors/getErrorMessage";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectIsOnline } from "@/store/device/deviceSlice";
import { useSearchCitiesQuery } from "@/store/profile/cityApi";
import { type City, getLocalizedField } from "@gharsa/domain";

const SKELETON_HEIGHTS = [56, 56, 56];

interface CityResultsProps {
  query: string;
  onSelect: (city: City) => void;
  onClear: () => void;
}

export function CityResults({
  query,
  onSelect,
  onClear,
}: CityResultsProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const isOnline = useAppSelector(selectIsOnline);
  const {
    currentData: cities,
    error,
    isError,
    refetch,
  } = useSearchCitiesQuery(query, {
    skip: query === "" || !isOnline,
  });

  if (!isOnline) {
    return (
      <StatusView
        size="compact"
        pose="concerned"
        title={t("profile.citySearch.offlineTitle")}
        message={t("profile.citySearch.offlineMessage")}
      />
    );
  }

  if (query === "") {
    return (
      <StatusView
        size="compact"
        artwork="location"
        title={t("profile.citySearch.promptTitle")}
        message={t("profile.citySearch.promptMessage")}
      />
    );
  }

  if (isError) {
    return (
      <LoadErrorView
        size="compact"
        title={t("profile.citySearch.errorTitle")}
        message={getErrorMessage(t, error)}
        onRetry={refetch}
      />
    );
  }

  if (!cities) return <SkeletonList heights={SKELETON_HEIGHTS} />;

  if (cities.length === 0) {
    return (
      <NoResultsView
        title={t("profile.citySearch.noResultsTitle", { query })}
        message={t("profile.citySearch.noResultsMessage")}
        clearLabel={t("profile.citySearch.startOver")}
        onClear={onClear}
      />
    );
  }

  return (
    <>
      <Card isList>
        {cities.map((city) => (
          <ListRow
            key={city.id}
            icon="location-outline"
            title={getLocalizedField(city, "name", language)}
            subtitle={getLocalizedField(city, "country", language)}
            trailing={null}
            onPress={() => onSelect(city)}
          />
        ))}
      </Card>
      <AppText variant="caption" color="textSecondary" isCentered>
        {t("profile.citySearch.credit")}
      </AppText>
    </>
  );
}
