import { Camera } from "expo-camera";
import * as ImagePicker from "expo-image-picker";

import { phonePhotoCapture } from "./photoCapture";

jest.mock("react-native", () => ({ Platform: { OS: "android" } }));
jest.mock("expo-file-system", () => ({}));
jest.mock("expo-image-manipulator", () => ({}));
jest.mock("expo-camera", () => ({
  Camera: { getCameraPermissionsAsync: jest.fn() },
}));
jest.mock("expo-image-picker", () => ({
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const SELECTION = { canceled: false, assets: [{ uri: "file:///1.heic" }] };

describe("phonePhotoCapture", () => {
  it.each([
    [{ granted: true, canAskAgain: true }, "granted"],
    [{ granted: false, canAskAgain: true }, "undetermined"],
    [{ granted: false, canAskAgain: false }, "denied"],
  ])("reports the camera permission %j as %s", async (response, expected) => {
    jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue(response);

    expect(await phonePhotoCapture.getCameraPermission()).toBe(expected);
  });

  it("opens the picker for up to maxCount photos", async () => {
    const launchPicker = jest.mocked(ImagePicker.launchImageLibraryAsync);
    launchPicker.mockResolvedValue(SELECTION);

    await phonePhotoCapture.pickPhotos(4);

    expect(launchPicker).toHaveBeenLastCalledWith(
      expect.objectContaining({
        allowsMultipleSelection: true,
        selectionLimit: 4,
      })
    );
  });

  it.each([
    [SELECTION, ["file:///1.heic"]],
    [{ canceled: true, assets: null }, []],
    [{ code: "ERR_FAILED", message: "The file is unreadable." }, []],
    [null, []],
  ])("recovers the pending result %j as %j", async (result, expected) => {
    jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValue(result);

    expect(await phonePhotoCapture.recoverPickedPhotos()).toEqual(expected);
  });
});
