import { createFirebaseBackend } from "./createFirebaseBackend";

jest.mock("firebase/functions", () => ({
  httpsCallable: () => () => new Promise(() => {}),
}));
jest.mock("firebase/firestore/lite");
jest.useFakeTimers();

it.each(["assistantAsk", "identifyPlant", "diagnosePlant"])(
  "%s times out after 30 s",
  async (name) => {
    const handleError = jest.fn();
    createFirebaseBackend({}).callFunction(name, {}).catch(handleError);
    await jest.advanceTimersByTimeAsync(29_999);
    expect(handleError).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(1);

    expect(handleError.mock.lastCall[0].details).toEqual({ code: "timeout" });
  }
);
