import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import {
  Card,
  ListRow,
  QueryList,
  SkeletonList,
  StatusView,
} from "@/components/ui";
import { formatDeliveryFee } from "@/helpers/shop/formatShop";
import { useDeliveryCities } from "@/hooks/shop/useDeliveryCities";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { getLocalizedField } from "@gharsa/domain";

export function CityList(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const { query, cities } = useDeliveryCities();

  return (
    <QueryList
      query={query}
      items={cities}
      keyExtractor={({ id }) => id}
      renderItem={({ item: city }) => (
        <Card isList>
          <ListRow
            icon={city.active ? "location" : "pause"}
            tone={city.active ? "primary" : "neutral"}
            title={getLocalizedField(city, "name", language)}
            subtitle={
              city.active
                ? t("shop.checkout.cityFee", {
                    fee: formatDeliveryFee(t, city.feeMinor, city.currency),
                  })
                : t("shop.console.cities.inactive")
            }
            onPress={() =>
              navigation.navigate("DeliveryCityEditor", {
                city,
                currency: city.currency,
              })
            }
          />
        </Card>
      )}
      skeleton={<SkeletonList heights={[64, 64, 64]} />}
      emptyState={
        <StatusView
          artwork="location"
          title={t("shop.console.cities.emptyTitle")}
          message={t("shop.console.cities.emptyMessage")}
        />
      }
    />
  );
}
