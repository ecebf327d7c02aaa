import type { CallableInput, CommunityResponses } from "@gharsa/domain";

import { api, createQueryFunction } from "../api";

/** The cache with the community's tags. Each sibling module adds endpoints. */
export const communityApi = api.enhanceEndpoints({
  addTagTypes: ["Comments", "Membership", "ModerationCases", "Posts"],
});

export function createCallableQuery<Name extends keyof CommunityResponses>(
  name: Name
): ReturnType<typeof createQueryFunction<CallableInput<Name>, null>> {
  return createQueryFunction((input, { services }) =>
    services.backend.callFunction(name, input)
  );
}
