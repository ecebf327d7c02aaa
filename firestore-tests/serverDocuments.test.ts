import { COLLECTION_PATHS } from "@gharsa/domain";

import {
  createAccessProbes,
  NO_ACCESS,
  OWNER,
  SIGNED_IN,
} from "./createAccessProbes";
import { addUpdatedAt } from "./documents";
import {
  OWNER_UID,
  setUpRulesEnvironment,
  USER_PATH,
} from "./setUpRulesEnvironment";

/** Their rules are tested in gardenAccess.test.ts and community.test.ts. */
const OTHER_COLLECTIONS = ["follows", "posts"];

const SERVER_DOCUMENTS = [
  {
    readers: "every signed-in user",
    get: SIGNED_IN,
    list: SIGNED_IN,
    paths: [
      "badges/streak-3",
      "catalogPlants/basil",
      `challengeEntries/bloom_${OWNER_UID}`,
      "challenges/bloom",
      "dailyTips/water-early",
      "deliveryCities/cairo",
      `leaderboards/2027-03-08/scores/${OWNER_UID}`,
      "products/clay-pot",
      `profiles/${OWNER_UID}`,
    ],
  },
  {
    readers: "the owner",
    get: OWNER,
    list: OWNER,
    paths: [
      `${USER_PATH}/assistantMessages/first`,
      `${USER_PATH}/badges/streak-3`,
      `${USER_PATH}/careDays/2027`,
      `${USER_PATH}/pointEvents/care_2027-03-10`,
      `${USER_PATH}/serverState/assistantQuota`,
    ],
  },
  {
    readers: "that user",
    get: OWNER,
    list: [],
    paths: [`deletedUsers/${OWNER_UID}`],
  },
  {
    readers: "the buyer or a store operator",
    get: [...OWNER, "store"],
    list: ["store"],
    paths: ["orders/first"],
  },
  {
    readers: "that user or a moderator",
    get: [...OWNER, "moderator"],
    list: ["moderator"],
    paths: [`suspensions/${OWNER_UID}`],
  },
  {
    readers: "a moderator",
    get: ["moderator"],
    list: ["moderator"],
    paths: [
      "moderationActions/first",
      "moderationCases/first",
      "reports/first",
    ],
  },
  {
    readers: "no client",
    get: [],
    list: [],
    paths: [
      `authCodes/${OWNER_UID}`,
      "importedContent/catalogPlants_basil",
      "importedPhotos/first",
      "leaderboards/2027-03-08",
      "media/first",
      "media/first/variants/full",
      "orderNumbers/482913",
      `rateLimits/${OWNER_UID}`,
      "stockAdjustments/first",
      "weatherCells/30.0_31.2",
    ],
  },
];

const { getAccessMatrix } = createAccessProbes(setUpRulesEnvironment());

/** Names the owner in every field that holds a uid. */
const FIELDS = addUpdatedAt({
  userId: OWNER_UID,
  ownerUid: OWNER_UID,
  reporterId: OWNER_UID,
});

describe.each(SERVER_DOCUMENTS)(
  "only the server writes, and $readers reads,",
  ({ get, list, paths }) => {
    test.each(paths)("%s", async (path) => {
      expect(await getAccessMatrix(path, FIELDS)).toEqual({
        ...NO_ACCESS,
        get,
        list,
      });
    });
  }
);

test.each([`unknown/${OWNER_UID}`, `${USER_PATH}/unknown/first`])(
  "no client reads or writes the unlisted path %s",
  async (path) => {
    expect(await getAccessMatrix(path, FIELDS)).toEqual(NO_ACCESS);
  }
);

test("every top-level collection has an access test", () => {
  const testedCollections = SERVER_DOCUMENTS.flatMap(({ paths }) =>
    paths.map((path) => path.split("/")[0])
  );

  expect(new Set([...testedCollections, ...OTHER_COLLECTIONS])).toEqual(
    new Set(Object.values(COLLECTION_PATHS))
  );
});
