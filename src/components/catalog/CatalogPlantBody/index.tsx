import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { CatalogPlant } from "@gharsa/domain";

import { CareTiles } from "../CareTiles";
import { CompanionList } from "../CompanionList";
import { GuideSummary } from "../GuideSummary";
import { GuideTopics } from "../GuideTopics";
import { SectionHeading } from "../SectionHeading";
import { SowingCalendar } from "../SowingCalendar";

import { CatalogPlantHeading } from "./CatalogPlantHeading";
import { GrowingConditions } from "./GrowingConditions";
import { OtherNames } from "./OtherNames";

interface CatalogPlantBodyProps {
  plant: CatalogPlant;
  /** Removes the links to other screens. */
  isPreview?: boolean;
}

/** The children of a plant page's `HeroScreen`. `plant` need not be stored. */
export function CatalogPlantBody({
  plant,
  isPreview = false,
}: CatalogPlantBodyProps): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <CatalogPlantHeading plant={plant} />
      <CareTiles plant={plant} />
      <GuideSummary plant={plant} />
      <SectionHeading title={t("catalog.sowing.title")} />
      <SowingCalendar plant={plant} isPreview={isPreview} />
      <SectionHeading title={t("catalog.facts.title")} />
      <GrowingConditions plant={plant} />
      <SectionHeading title={t("catalog.guide.title")} />
      <GuideTopics plant={plant} />
      <CompanionList plant={plant} isPreview={isPreview} />
      <OtherNames plant={plant} />
    </>
  );
}
