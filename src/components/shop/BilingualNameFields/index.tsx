import type { ReactNode } from "react";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { TextField } from "@/components/ui";
import { MAX_SHOP_NAME_LENGTH } from "@gharsa/domain";

/** The `nameEn` and `nameAr` fields of the enclosing `FormProvider`. */
export function BilingualNameFields(): ReactNode {
  const { t } = useTranslation();
  const { control, setFocus } =
    useFormContext<Record<"nameAr" | "nameEn", string>>();

  return (
    <>
      <TextField
        control={control}
        name="nameEn"
        label={t("shop.console.fields.nameEn")}
        lengthLimit={MAX_SHOP_NAME_LENGTH}
        isLeftToRight
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("nameAr")}
      />
      <TextField
        control={control}
        name="nameAr"
        label={t("shop.console.fields.nameAr")}
        lengthLimit={MAX_SHOP_NAME_LENGTH}
        isRightToLeft
        enterKeyHint="done"
      />
    </>
  );
}
