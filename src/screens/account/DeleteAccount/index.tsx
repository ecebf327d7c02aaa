import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { TopBar } from "@/components/navigation/TopBar";
import { ListSection } from "@/components/profile/ListSection";
import {
  AppText,
  Button,
  ListRow,
  Notice,
  OfflineNotice,
  Screen,
  ScreenContent,
} from "@/components/ui";
import { isolateLeftToRight } from "@/helpers/text/isolateLeftToRight";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectIsOnline } from "@/store/device/deviceSlice";
import { selectAccount } from "@/store/profile/profileSlice";

import { DeletionSheet } from "./DeletionSheet";

const SECTIONS = [
  {
    titleKey: "removedTitle",
    tone: "warning",
    items: [
      { key: "garden", icon: "leaf-outline" },
      { key: "profile", icon: "person-outline" },
      { key: "community", icon: "people-outline" },
      { key: "openOrders", icon: "bag-handle-outline" },
    ],
  },
  {
    titleKey: "keptTitle",
    tone: "neutral",
    items: [
      { key: "orderRecords", icon: "receipt-outline" },
      { key: "reports", icon: "flag-outline" },
      { key: "marker", icon: "document-outline" },
    ],
  },
] as const;

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const { email } = useAppSelector(selectAccount);
  const isOnline = useAppSelector(selectIsOnline);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen>
      <TopBar title={t("account.deletion.title")} />
      <ScreenContent
        footer={
          <>
            <OfflineNotice message={t("account.deletion.offline")} />
            <Button
              variant="destructive"
              label={t("account.deletion.action")}
              isDisabled={!isOnline}
              onPress={() => setIsConfirming(true)}
            />
          </>
        }
      >
        <Notice
          tone="warning"
          icon="warning"
          message={t("account.deletion.warning", {
            email: isolateLeftToRight(email),
          })}
        />
        {SECTIONS.map(({ titleKey, tone, items }) => (
          <ListSection key={titleKey} title={t(`account.deletion.${titleKey}`)}>
            {items.map(({ key, icon }) => (
              <ListRow
                key={key}
                icon={icon}
                tone={tone}
                title={t(`account.deletion.items.${key}.title`)}
                subtitle={t(`account.deletion.items.${key}.message`)}
              />
            ))}
          </ListSection>
        ))}
        <AppText variant="caption" color="textSecondary">
          {t("account.deletion.otherPhones")}
        </AppText>
      </ScreenContent>
      {isConfirming && <DeletionSheet onClose={() => setIsConfirming(false)} />}
    </Screen>
  );
}
