import { type ReactNode, useEffect, useMemo, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { TopBar } from "@/components/navigation/TopBar";
import {
  AppText,
  Artwork,
  Button,
  DateField,
  Field,
  Notice,
  Screen,
  ScreenContent,
  SegmentedControl,
} from "@/components/ui";
import { useServices } from "@/context/ServicesContext";
import {
  buildAbsencePlanDays,
  formatAbsencePlan,
} from "@/helpers/garden/absencePlan";
import { useAsyncAction } from "@/hooks/ui/useAsyncAction";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useAppSelector } from "@/hooks/useAppStore";
import { LANGUAGE_OPTIONS } from "@/i18n/languageOptions";
import { selectToday } from "@/store/device/deviceSlice";
import { selectActivePlants } from "@/store/garden/gardenSelectors";
import { absenceFormSchema, addDays } from "@gharsa/domain";
import { zodResolver } from "@gharsa/libraries/zodResolver";

import { PlanPreview } from "./PlanPreview";
import { useStyles } from "./styles";

const DEFAULT_ABSENCE_DAYS = 7;

export function GoingAwayScreen(): ReactNode {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const { shareText } = useServices();
  const language = useLanguage();
  const [planLanguage, setPlanLanguage] = useState(language);
  const today = useAppSelector(selectToday);
  const plants = useAppSelector(selectActivePlants);
  const { control, trigger } = useForm({
    resolver: zodResolver(absenceFormSchema),
    defaultValues: {
      fromDate: addDays(today, 1),
      toDate: addDays(today, DEFAULT_ABSENCE_DAYS),
    },
  });
  const [fromDate, toDate] = useWatch({
    control,
    name: ["fromDate", "toDate"],
  });

  // The plan is live, so the range is validated without waiting for a submit.
  useEffect(() => {
    void trigger();
  }, [trigger, fromDate, toDate]);

  const planDays = useMemo(
    () =>
      absenceFormSchema.safeParse({ fromDate, toDate }).success
        ? buildAbsencePlanDays({ plants, today, fromDate, toDate, language, t })
        : null,
    [plants, today, fromDate, toDate, language, t]
  );

  const { runAction: sharePlan, errorMessage } = useAsyncAction(() =>
    shareText(
      formatAbsencePlan({
        plants,
        today,
        fromDate,
        toDate,
        language: planLanguage,
        t: i18n.getFixedT(planLanguage),
      })
    )
  );

  return (
    <Screen isModal>
      <TopBar title={t("garden.away.title")} dismissType="close" />
      <ScreenContent
        footer={
          <>
            {errorMessage && <Notice tone="error" message={errorMessage} />}
            <Button
              icon="share-outline"
              label={t("garden.away.share")}
              isDisabled={!planDays?.length}
              onPress={sharePlan}
            />
          </>
        }
      >
        <View style={styles.intro}>
          <Artwork name="travel" size={56} />
          <AppText variant="bodySmall" style={styles.introText}>
            {t("garden.away.intro")}
          </AppText>
        </View>
        <DateField
          control={control}
          name="fromDate"
          label={t("garden.away.firstDay")}
          minimumDate={today}
        />
        <DateField
          control={control}
          name="toDate"
          label={t("garden.away.lastDay")}
          minimumDate={today}
        />
        <Field label={t("garden.away.language")}>
          <SegmentedControl
            options={LANGUAGE_OPTIONS}
            value={planLanguage}
            onChange={setPlanLanguage}
          />
        </Field>
        {planDays && <PlanPreview days={planDays} />}
      </ScreenContent>
    </Screen>
  );
}
