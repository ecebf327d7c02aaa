import {
  buildSpaceWithPlants,
  prepareSignedInPhone,
  TEST_ACCOUNT,
} from "@/test-utils";

import { badgesApi } from "../achievements/badgesApi";
import { openSession } from "../session/openSession";

import { waterPlants } from "./careLogThunks";
import { historyApi } from "./historyApi";

it("lists a new care log while a server request is unanswered", async () => {
  const garden = buildSpaceWithPlants([{}]);
  const { id: plantId } = garden.find(
    ({ collection }) => collection === "plants"
  );
  const services = await prepareSignedInPhone({ garden });
  services.backend.achievementsRemote.fetchBadges = () => new Promise(() => {});
  const { store, closeSession } = await openSession(services, TEST_ACCOUNT);
  const { getCareLogs } = historyApi.endpoints;
  await store.dispatch(getCareLogs.initiate({ plantId }));
  store.dispatch(badgesApi.endpoints.getBadges.initiate());

  const [logId] = await store.dispatch(waterPlants([plantId]));
  await store.dispatch(
    historyApi.util.getRunningQueryThunk("getCareLogs", { plantId })
  );
  const { data } = getCareLogs.select({ plantId })(store.getState());
  await closeSession();

  expect(data.pages).toMatchObject([[{ id: logId }]]);
});
