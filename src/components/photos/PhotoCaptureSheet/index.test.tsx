import { fireEvent, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { pressBackInSheet, pressControl, runExternalEvent } from "@/test-utils";
import { renderGrowthTab } from "@/test-utils/growthFixtures";

jest.mock("expo-camera", () => {
  const { useImperativeHandle } = jest.requireActual("react");
  const { View } = jest.requireActual("react-native");

  function CameraView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({
      takePictureAsync: async () => ({ uri: "file:///camera.jpg" }),
    }));
    return <View testID="camera" {...props} />;
  }
  return { CameraView };
});

const CAMERA_DENIED = { getCameraPermission: async () => "denied" };
const CAMERA_UNDETERMINED = { getCameraPermission: async () => "undetermined" };
const GALLERY_DENIED = { isGalleryDenied: async () => true };

/** Opens the sheet from a modal form, and returns a spy on compression. */
async function openSheet(serviceOverrides = {}) {
  const { photoCapture } = await renderGrowthTab();
  Object.assign(photoCapture, serviceOverrides);
  await pressControl("Add a growth entry");
  await pressControl("Add a photo");
  return jest.spyOn(photoCapture, "compressPhoto");
}

async function takePhoto() {
  await pressControl("Take a photo");
  fireEvent(screen.getByTestId("camera"), "cameraReady");
  await pressControl("Take the photo");
}

function getButton(name: string) {
  return screen.getByRole("button", { name });
}

describe("the camera", () => {
  it("enables the shutter only once it is ready", async () => {
    await openSheet();
    await pressControl("Take a photo");
    expect(getButton("Take the photo")).toBeDisabled();

    fireEvent(screen.getByTestId("camera"), "cameraReady");

    expect(getButton("Take the photo")).toBeEnabled();
  });

  it("compresses and returns the photo that is used", async () => {
    const compressPhoto = await openSheet();
    await takePhoto();

    await pressControl("Use photo");

    expect(compressPhoto).toHaveBeenCalledWith("file:///camera.jpg");
    expect(getButton("Change photo")).toBeOnTheScreen();
  });

  it("returns to the viewfinder for a retake", async () => {
    await openSheet();
    await takePhoto();

    await pressControl("Retake");

    expect(screen.getByTestId("camera")).toBeOnTheScreen();
  });

  it("changes its flash mode", async () => {
    await openSheet();
    await pressControl("Take a photo");

    await pressControl("Flash off");

    expect(screen.getByTestId("camera")).toHaveProp("flash", "auto");
  });

  it("says when it cannot start", async () => {
    await openSheet();
    await pressControl("Take a photo");

    fireEvent(screen.getByTestId("camera"), "mountError");

    expect(screen.getByText(/The camera could not start/)).toBeOnTheScreen();
  });
});

describe("Android back", () => {
  it("returns from the photo's review to the viewfinder", async () => {
    await openSheet();
    await takePhoto();

    await pressBackInSheet();

    expect(screen.getByTestId("camera")).toBeOnTheScreen();
  });

  it.each([
    ["the viewfinder", {}],
    ["the permission rationale", CAMERA_UNDETERMINED],
    ["a denied permission", CAMERA_DENIED],
  ])("returns from %s to the source choice", async (_step, overrides) => {
    await openSheet(overrides);
    await pressControl("Take a photo");

    await pressBackInSheet();

    expect(getButton("Take a photo")).toBeOnTheScreen();
  });

  it("closes the source choice", async () => {
    await openSheet();

    await pressBackInSheet();

    expect(screen.queryByText("Take a photo")).not.toBeOnTheScreen();
  });
});

describe("permissions", () => {
  it("explains the camera permission before requesting it", async () => {
    const requestCameraPermission = jest.fn();
    await openSheet({ ...CAMERA_UNDETERMINED, requestCameraPermission });

    await pressControl("Take a photo");

    expect(screen.getByText("Gharsa needs your camera")).toBeOnTheScreen();
    expect(requestCameraPermission).not.toHaveBeenCalled();
  });

  it("offers the gallery after the camera is refused", async () => {
    await openSheet({
      ...CAMERA_UNDETERMINED,
      requestCameraPermission: async () => "denied",
    });
    await pressControl("Take a photo");

    await pressControl("Continue");

    expect(screen.getByText("Camera access is off")).toBeOnTheScreen();
    expect(getButton("Choose from gallery")).toBeOnTheScreen();
  });

  it("offers the camera when the gallery is denied", async () => {
    await openSheet(GALLERY_DENIED);

    await pressControl("Choose from gallery");

    expect(screen.getByText("Photo access is off")).toBeOnTheScreen();
    expect(getButton("Take a photo")).toBeOnTheScreen();
  });

  it("links to Settings when both are denied", async () => {
    await openSheet({ ...CAMERA_DENIED, ...GALLERY_DENIED });
    await pressControl("Take a photo");
    expect(
      screen.getByText("Camera and photo access are off")
    ).toBeOnTheScreen();

    await pressControl("Open Settings");

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe("the gallery", () => {
  it("returns to the source choice when it is cancelled", async () => {
    await openSheet({ pickPhotos: async () => [] });

    await pressControl("Choose from gallery");

    expect(getButton("Take a photo")).toBeOnTheScreen();
  });

  it("returns no more photos than were requested", async () => {
    const compressPhoto = await openSheet({
      pickPhotos: async () => ["file:///1.heic", "file:///2.heic"],
    });

    await pressControl("Choose from gallery");

    expect(compressPhoto.mock.calls).toEqual([["file:///1.heic"]]);
  });

  it("reports a file that cannot be decoded", async () => {
    const compressPhoto = await openSheet();
    compressPhoto.mockRejectedValue(new Error("Decoding failed."));

    await pressControl("Choose from gallery");

    expect(screen.getByText("That file is not a photo.")).toBeOnTheScreen();
  });

  it("drops a photo whose sheet was closed during compression", async () => {
    let finishCompression;
    await openSheet({
      compressPhoto: (uri) =>
        new Promise((resolve) => (finishCompression = () => resolve({ uri }))),
    });
    await pressControl("Choose from gallery");

    fireEvent.press(screen.getAllByRole("button", { name: "Close" }).at(-1));
    await runExternalEvent(finishCompression);

    expect(getButton("Add a photo")).toBeOnTheScreen();
  });

  it("offers the selection that an Android restart interrupted", async () => {
    const compressPhoto = await openSheet({
      recoverPickedPhotos: async () => ["file:///recovered.jpg"],
    });

    await pressControl(/^Use your last selection/);

    expect(compressPhoto).toHaveBeenCalledWith("file:///recovered.jpg");
  });
});
