import type { RequestListener } from "node:http";

import {
  type LocalHttpServer,
  startHttpServer,
} from "../../../test/support/startHttpServer";

import { createHttpWeatherProvider } from "./createHttpWeatherProvider";

const CAIRO = { lat: 30, lon: 31.2 };
const NOW = Date.parse("2027-03-10T10:00Z");
const WEATHER = {
  maxTempC: 35,
  rainLast24mm: 0,
  rainNext24mm: 8,
  meanHumidity: 40,
};

const handleRequest: jest.MockedFunction<RequestListener> = jest.fn();
let server: LocalHttpServer;

beforeAll(async () => {
  server = await startHttpServer(handleRequest);
});
afterAll(() => server.stopServer());

function setResponse(body: string, status = 200) {
  handleRequest.mockImplementation((_request, response) =>
    response.writeHead(status).end(body)
  );
}

function fetchSnapshot(timeoutMs?: number) {
  const url = `${server.origin}/weather?key=secret`;
  return createHttpWeatherProvider({ url, timeoutMs }).fetchSnapshot(
    CAIRO,
    NOW
  );
}

describe("createHttpWeatherProvider", () => {
  it("adds the coordinates to the configured query", async () => {
    setResponse(JSON.stringify(WEATHER));

    await fetchSnapshot();

    expect(handleRequest.mock.lastCall?.[0].url).toBe(
      "/weather?key=secret&lat=30&lon=31.2"
    );
  });

  it("stamps the snapshot with the requested cell and time", async () => {
    setResponse(
      JSON.stringify({ ...WEATHER, lat: 30.06, lon: 31.25, fetchedAt: 1 })
    );

    expect(await fetchSnapshot()).toEqual({
      ...WEATHER,
      ...CAIRO,
      fetchedAt: NOW,
    });
  });

  it("rejects an error status", async () => {
    setResponse("{}", 503);

    await expect(fetchSnapshot()).rejects.toThrow("503");
  });

  it("names a value that is out of range", async () => {
    setResponse(JSON.stringify({ ...WEATHER, maxTempC: 308 }));

    await expect(fetchSnapshot()).rejects.toThrow("maxTempC");
  });

  it("rejects a body that is not JSON", async () => {
    setResponse("<html>");

    await expect(fetchSnapshot()).rejects.toMatchObject({
      name: "SyntaxError",
    });
  });

  it("rejects when the server never answers", async () => {
    handleRequest.mockImplementation(() => {});

    await expect(fetchSnapshot(20)).rejects.toMatchObject({
      name: "TimeoutError",
    });
  });

  it("has no weather without a URL", async () => {
    const provider = createHttpWeatherProvider({ url: undefined });

    expect(await provider.fetchSnapshot(CAIRO, NOW)).toBeNull();
  });
});
