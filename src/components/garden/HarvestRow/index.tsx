import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Artwork, Card, ListRow } from "@/components/ui";
import { formatHarvestTotals } from "@/helpers/garden/formatHarvest";
import { useGetHarvestTotalsQuery } from "@/store/garden/historyApi";

interface HarvestRowProps {
  /** Without it, the row totals the whole garden. */
  plantId?: string;
}

export function HarvestRow({ plantId }: HarvestRowProps): ReactNode {
  const { t } = useTranslation();
  const { data: totals } = useGetHarvestTotalsQuery({ plantId });
  const totalsText = totals && formatHarvestTotals(t, totals);
  if (!totalsText) return null;

  return (
    <Card isList>
      <ListRow
        leading={<Artwork name="care-harvest" size={44} />}
        title={totalsText}
        subtitle={t("garden.harvested")}
      />
    </Card>
  );
}
