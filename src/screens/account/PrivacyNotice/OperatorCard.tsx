import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { Card, ListRow, Notice } from "@/components/ui";
import { isolateLeftToRight } from "@/helpers/text/isolateLeftToRight";
import { useAsyncAction } from "@/hooks/ui/useAsyncAction";

/** Who runs the service. It renders nothing unless the build has both settings. */
export function OperatorCard(): ReactNode {
  const { t } = useTranslation();
  const name = process.env.EXPO_PUBLIC_OPERATOR_NAME;
  const email = process.env.EXPO_PUBLIC_OPERATOR_EMAIL;
  const { runAction: composeMail, errorMessage } = useAsyncAction(() =>
    Linking.openURL(`mailto:${email}`)
  );
  if (!name || !email) return null;

  return (
    <>
      <Card isList>
        <ListRow
          icon="mail-outline"
          title={t("account.privacy.operator", { name })}
          subtitle={t("account.privacy.contact", {
            email: isolateLeftToRight(email),
          })}
          onPress={composeMail}
        />
      </Card>
      {errorMessage && (
        <Notice tone="error" message={t("account.privacy.noMailApp")} />
      )}
    </>
  );
}
