import { useMemo } from "react";

import type { QueryStatus } from "@/components/ui";
import { selectLocation } from "@/store/profile/profileSlice";
import { selectDeliveryDetails } from "@/store/shop/cartSlice";
import { useGetDeliveryCitiesQuery } from "@/store/shop/shopApi";
import {
  type DeliveryCity,
  getLocalizedField,
  hasSameCityName,
} from "@gharsa/domain";

import { useLanguage } from "../ui/useLanguage";
import { useAppSelector } from "../useAppStore";

interface DeliveryCities {
  query: QueryStatus;
  /** By name, served or not. Undefined until they have loaded. */
  cities: DeliveryCity[] | undefined;
  /** The city of the last checkout, or else the one named like the garden's. */
  homeCity: DeliveryCity | undefined;
  /** Falls back to the garden's city, and is empty if that is unknown. */
  homeCityName: string;
}

export function useDeliveryCities(): DeliveryCities {
  const language = useLanguage();
  const location = useAppSelector(selectLocation);
  const { cityId } = useAppSelector(selectDeliveryDetails);
  const query = useGetDeliveryCitiesQuery();

  const cities = useMemo(() => {
    const collator = new Intl.Collator(language);
    return query.data
      ?.slice()
      .sort((first, second) =>
        collator.compare(
          getLocalizedField(first, "name", language),
          getLocalizedField(second, "name", language)
        )
      );
  }, [query.data, language]);
  const gardenCity = {
    nameAr: location?.cityNameAr ?? "",
    nameEn: location?.cityNameEn ?? "",
  };
  const homeCity =
    cities?.find(({ id }) => id === cityId) ??
    cities?.find((city) => hasSameCityName(city, gardenCity));
  const homeCityName = getLocalizedField(
    homeCity ?? gardenCity,
    "name",
    language
  );

  return { query, cities, homeCity, homeCityName };
}
