import {
  loadCareLogs,
  loadGrowthEntries,
  loadHarvestTotals,
  loadOutboxItems,
  type OutboxItem,
} from "@/helpers/database";
import type {
  GardenChange,
  HarvestTotals,
  StoredCareLog,
  StoredGrowthEntry,
} from "@/helpers/database/types";
import type { CareType } from "@gharsa/domain";

import { api, createPagingOptions, createQueryFunction } from "../api";

const CARE_LOG_PAGE_SIZE = 30;
const MAX_OUTBOX_ITEMS = 50;
const TAG_TYPES = ["PlantHistory", "HarvestTotals", "Outbox"] as const;

interface HistoryTag {
  type: (typeof TAG_TYPES)[number];
  id?: string;
}

interface CareLogFilter {
  plantId: string;
  type?: CareType;
}

type CareLogCursor = Pick<StoredCareLog, "at" | "id"> | null;

export function getInvalidatedTags(change: GardenChange): HistoryTag[] {
  const tags: HistoryTag[] = change.plantIds.map((id) => ({
    type: "PlantHistory",
    id,
  }));
  if (change.hasCareLogChanged) tags.push({ type: "HarvestTotals" });
  if (change.hasOutboxChanged) tags.push({ type: "Outbox" });
  return tags;
}

/** SQLite reads that stay in the store only while a screen shows them. */
export const historyApi = api
  .enhanceEndpoints({ addTagTypes: TAG_TYPES })
  .injectEndpoints({
    endpoints: (builder) => ({
      getCareLogs: builder.infiniteQuery<
        StoredCareLog[],
        CareLogFilter,
        CareLogCursor
      >({
        queryFn: createQueryFunction(({ queryArg, pageParam }, { database }) =>
          loadCareLogs(database, {
            ...queryArg,
            limit: CARE_LOG_PAGE_SIZE,
            before: pageParam ?? undefined,
          })
        ),
        infiniteQueryOptions: createPagingOptions(CARE_LOG_PAGE_SIZE),
        providesTags: (_logs, _error, { plantId }) => [
          { type: "PlantHistory", id: plantId },
        ],
        keepUnusedDataFor: 0,
      }),
      getGrowthEntries: builder.query<StoredGrowthEntry[], string>({
        queryFn: createQueryFunction((plantId, { database }) =>
          loadGrowthEntries(database, plantId)
        ),
        providesTags: (_entries, _error, id) => [{ type: "PlantHistory", id }],
        keepUnusedDataFor: 0,
      }),
      /** Without `plantId`, the totals of the whole garden. */
      getHarvestTotals: builder.query<HarvestTotals, { plantId?: string }>({
        queryFn: createQueryFunction(({ plantId }, { database }) =>
          loadHarvestTotals(database, plantId)
        ),
        providesTags: ["HarvestTotals"],
        keepUnusedDataFor: 0,
      }),
      getOutboxItems: builder.query<OutboxItem[], void>({
        queryFn: createQueryFunction((_argument, { database }) =>
          loadOutboxItems(database, MAX_OUTBOX_ITEMS)
        ),
        providesTags: ["Outbox"],
        keepUnusedDataFor: 0,
      }),
    }),
  });

export const {
  useGetCareLogsInfiniteQuery,
  useGetGrowthEntriesQuery,
  useGetHarvestTotalsQuery,
  useGetOutboxItemsQuery,
} = historyApi;
