import {
  createAccessProbes,
  NO_ACCESS,
  OWNER,
  SIGNED_IN,
} from "./createAccessProbes";
import {
  OWNER_UID,
  setUpRulesEnvironment,
  USER_PATH,
} from "./setUpRulesEnvironment";

const { getAccessMatrix } = createAccessProbes(setUpRulesEnvironment());
const FIELDS = { userId: OWNER_UID, points: 100 };

test.each([
  "badges/streak-3",
  "challenges/bloom",
  `challengeEntries/bloom_${OWNER_UID}`,
  `leaderboards/2027-03-08/scores/${OWNER_UID}`,
  `profiles/${OWNER_UID}`,
])("every signed-in user reads %s, and nobody writes it", async (path) => {
  expect(await getAccessMatrix(path, FIELDS)).toEqual({
    ...NO_ACCESS,
    get: SIGNED_IN,
    list: SIGNED_IN,
  });
});

test.each([
  "badges/streak-3",
  "careDays/2027",
  "pointEvents/care_2027-03-10",
  "serverState/achievements",
])("only the owner reads their %s, and nobody writes it", async (path) => {
  expect(await getAccessMatrix(`${USER_PATH}/${path}`, FIELDS)).toEqual({
    ...NO_ACCESS,
    get: OWNER,
    list: OWNER,
  });
});
