import { sendDraft } from "@/helpers/assistant/sendDraft";
import type { MessageDraft } from "@/helpers/assistant/types";
import type { MessageCursor } from "@/helpers/firebase/createAssistantRemote";
import type {
  AssistantMessage,
  AssistantStatus,
  MessageQuota,
} from "@gharsa/domain";

import { api, createQueryFunction } from "../api";
import type { AppThunk } from "../types";

import { selectGardenSummary } from "./assistantSelectors";

const MESSAGE_PAGE_SIZE = 15;

export const assistantApi = api
  .enhanceEndpoints({ addTagTypes: ["AssistantStatus"] })
  .injectEndpoints({
    endpoints: (builder) => ({
      getAssistantStatus: builder.query<AssistantStatus, void>({
        queryFn: createQueryFunction((_argument, { services }) =>
          services.backend.callFunction("getAssistantStatus", {})
        ),
        providesTags: ["AssistantStatus"],
      }),
      getAssistantMessages: builder.infiniteQuery<
        AssistantMessage[],
        void,
        MessageCursor
      >({
        queryFn: createQueryFunction(({ pageParam }, { account, services }) =>
          services.backend.assistantRemote.fetchMessages(
            account.uid,
            pageParam,
            MESSAGE_PAGE_SIZE
          )
        ),
        infiniteQueryOptions: {
          initialPageParam: null,
          // New answers lengthen the first page beyond the page size.
          getNextPageParam: (page) =>
            page.length >= MESSAGE_PAGE_SIZE ? page.at(-1) : undefined,
        },
      }),
      setAssistantConsent: builder.mutation<null, boolean>({
        queryFn: createQueryFunction((isGranted, { services }) =>
          services.backend.callFunction("setAssistantConsent", { isGranted })
        ),
        onQueryStarted(isGranted, { dispatch, queryFulfilled }) {
          const patch = dispatch(
            assistantApi.util.updateQueryData(
              "getAssistantStatus",
              undefined,
              (status) => {
                status.modelStatus = isGranted ? "granted" : "denied";
              }
            )
          );
          queryFulfilled.catch(patch.undo);
        },
      }),
    }),
  });

export const {
  useGetAssistantMessagesInfiniteQuery,
  useGetAssistantStatusQuery,
  useSetAssistantConsentMutation,
} = assistantApi;

const { invalidateTags, updateQueryData } = assistantApi.util;

function cacheQuota(quota: MessageQuota): AppThunk<void> {
  return (dispatch) => {
    const { patches } = dispatch(
      updateQueryData("getAssistantStatus", undefined, (status) => {
        status.quota = quota;
      })
    );
    // A status that never loaded has nothing to patch.
    if (patches.length === 0) dispatch(invalidateTags(["AssistantStatus"]));
  };
}

/** Sends `draft`, and adds its answer and the new quota to the cache. */
export function sendAssistantMessage(
  draft: MessageDraft
): AppThunk<Promise<AssistantMessage>> {
  return async (dispatch, getState, { services }) => {
    try {
      const garden = selectGardenSummary(getState());
      const { quota, ...message } = await sendDraft(services, draft, garden);
      dispatch(cacheQuota(quota));
      dispatch(
        updateQueryData("getAssistantMessages", undefined, ({ pages }) => {
          const isCached = pages.flat().some(({ id }) => id === message.id);
          if (!isCached) pages[0]?.unshift(message);
        })
      );
      return message;
    } catch (error) {
      // A refusal means that the cached quota or model status is out of date.
      dispatch(invalidateTags(["AssistantStatus"]));
      throw error;
    }
  };
}
