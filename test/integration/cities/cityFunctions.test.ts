import { createCityFunctions } from "../../../functions/src/cities/createCityFunctions";
import { createEmulatorClient } from "../../support/createEmulatorClient";
import {
  createTestServer,
  getErrorDetails,
  runCallable,
  type TestServer,
} from "../../support/createTestServer";

const MANSOURA = {
  id: 360761,
  nameAr: "المنصورة",
  nameEn: "Mansoura",
  countryAr: "مصر",
  countryEn: "Egypt",
  lat: 31,
  lon: 31.4,
};

describe("searchCities", () => {
  const client = createEmulatorClient();

  beforeAll(() => client.signInAsNewUser());
  afterAll(() => client.closeConnections());

  it("returns names in both languages and rounded coordinates", async () => {
    const { cities } = await client.callFunction("searchCities", {
      query: "المنصوره",
    });

    expect(cities[0]).toEqual(MANSOURA);
  });

  it("refuses an oversized query", async () => {
    const call = client.callFunction("searchCities", {
      query: "a".repeat(101),
    });

    expect(await getErrorDetails(call)).toEqual({
      code: "invalidInput",
      field: "query",
    });
  });
});

describe("findNearestCity", () => {
  let server: TestServer;

  beforeAll(() => {
    server = createTestServer();
  });
  afterAll(() => server.closeConnections());

  it("returns the city at a rounded position", async () => {
    const { findNearestCity } = createCityFunctions(server);

    expect(
      await runCallable(
        findNearestCity,
        { lat: 31, lon: 31.4 },
        { uid: "salma" }
      )
    ).toEqual({ city: MANSOURA });
  });
});
