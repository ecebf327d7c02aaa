import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText, Button } from "@/components/ui";
import { formatRetryDelay } from "@/helpers/errors/getErrorMessage";
import { useCountdown } from "@/hooks/auth/useCountdown";

import { styles } from "./styles";

interface ResendButtonProps {
  /** Also pass it as `key`, to restart the countdown. */
  resendAt: number;
  isLoading: boolean;
  onPress: () => void;
}

export function ResendButton({
  resendAt,
  ...buttonProps
}: ResendButtonProps): ReactNode {
  const { t } = useTranslation();
  const remainingSeconds = useCountdown(resendAt);

  if (remainingSeconds > 0) {
    return (
      <View style={styles.countdown}>
        <AppText variant="label" color="textSecondary" isCentered>
          {t("auth.code.resendCountdown", {
            duration: formatRetryDelay(t, remainingSeconds),
          })}
        </AppText>
      </View>
    );
  }

  return (
    <Button
      variant="secondary"
      icon="refresh"
      label={t("auth.code.resend")}
      {...buttonProps}
    />
  );
}
