import type { ReactNode } from "react";

import type { CatalogPlant } from "@gharsa/domain";

import { GuideSummary } from "../GuideSummary";
import { GuideTopics } from "../GuideTopics";

export function GuideSections({ plant }: { plant: CatalogPlant }): ReactNode {
  return (
    <>
      <GuideSummary plant={plant} />
      <GuideTopics plant={plant} />
    </>
  );
}
