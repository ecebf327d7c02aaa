import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { BilingualFields } from "@/components/staff/BilingualFields";
import { MAX_SHOP_NAME_LENGTH } from "@gharsa/domain";

/** The `nameEn` and `nameAr` fields of the enclosing `FormProvider`. */
export function BilingualNameFields(): ReactNode {
  const { t } = useTranslation();

  return (
    <BilingualFields
      names={{ en: "nameEn", ar: "nameAr" }}
      labels={{
        en: t("shop.console.fields.nameEn"),
        ar: t("shop.console.fields.nameAr"),
      }}
      lengthLimit={MAX_SHOP_NAME_LENGTH}
    />
  );
}
