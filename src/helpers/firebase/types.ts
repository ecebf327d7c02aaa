import type { CatalogRemote, GardenRemote } from "@/helpers/sync/types";
import type { Unsubscribe } from "@/services/types";
import type {
  CallableInput,
  CallableName,
  CallableResponses,
  StaffRole,
} from "@gharsa/domain";

import type { AccountRemote } from "./createAccountRemote";
import type { AchievementsRemote } from "./createAchievementsRemote";
import type { AssistantRemote } from "./createAssistantRemote";
import type { CommunityRemote } from "./createCommunityRemote";
import type { ShopRemote } from "./createShopRemote";

export interface Account {
  uid: string;
  email: string;
}

export interface AuthClient {
  /** Calls `listener` once the saved sign-in is restored, and at each change. */
  subscribe(listener: (account: Account | null) => void): Unsubscribe;
  signIn(customToken: string): Promise<void>;
  signOut(): Promise<void>;
  /** Refreshes the ID token and returns its `role` claim. */
  refreshRole(): Promise<StaffRole | null>;
}

export type CallFunction = <Name extends CallableName>(
  name: Name,
  input: CallableInput<Name>
) => Promise<CallableResponses[Name]>;

/** Every request has a timeout, and rejects only with a `BackendError`. */
export interface Backend {
  auth: AuthClient;
  callFunction: CallFunction;
  catalogRemote: CatalogRemote;
  accountRemote: AccountRemote;
  achievementsRemote: AchievementsRemote;
  assistantRemote: AssistantRemote;
  communityRemote: CommunityRemote;
  shopRemote: ShopRemote;
  createGardenRemote(uid: string): GardenRemote;
}
