import { BackendError } from "@/helpers/errors/BackendError";
import type { Backend } from "@/helpers/firebase";
import { createObservableValue } from "@/helpers/state/createObservableValue";
import type {
  MediaStore,
  NetworkService,
  PhotoCaptureService,
  Services,
} from "@/services/types";

import { createFakeMediaStore } from "../fakes/createFakeMediaStore";

import { devSwitches } from "./devSwitches";

const getSwitches = devSwitches.getValue;

async function sendUnlessOffline<Result>(
  sendRequest: () => Promise<Result>
): Promise<Result> {
  if (getSwitches().isOffline) throw new BackendError({ code: "unreachable" });
  return sendRequest();
}

export function applyBackendSwitches(backend: Backend): Backend {
  return {
    ...backend,
    callFunction: (name, input) =>
      sendUnlessOffline(() => backend.callFunction(name, input)),
  };
}

function applyOfflineSwitch(network: NetworkService): NetworkService {
  const isOnline = createObservableValue(true);
  let isConnected = true;

  function updateState(): void {
    isOnline.setValue(isConnected && !getSwitches().isOffline);
  }
  devSwitches.subscribe(updateState);
  network.subscribe((value) => {
    isConnected = value;
    updateState();
  });
  return isOnline;
}

/** A photo stays in the store that received it, whatever the switch says later. */
function applyMediaSwitch(serverStore: MediaStore): MediaStore {
  const memoryStore = createFakeMediaStore();

  function findStore(url: string): MediaStore {
    return memoryStore.listUrls().includes(url) ? memoryStore : serverStore;
  }

  return {
    upload: (file) =>
      (getSwitches().isMediaInMemory ? memoryStore : serverStore).upload(file),
    remove: (url) => findStore(url).remove(url),
    resolveUri: (url, size) => findStore(url).resolveUri(url, size),
  };
}

function applyPhotoSwitches(
  photoCapture: PhotoCaptureService
): PhotoCaptureService {
  return {
    ...photoCapture,
    getCameraPermission: async () =>
      getSwitches().isCameraDenied
        ? "denied"
        : photoCapture.getCameraPermission(),
    isGalleryDenied: async () =>
      getSwitches().isGalleryDenied || photoCapture.isGalleryDenied(),
  };
}

/** Makes the device's services obey the dev menu. */
export function applyServiceSwitches(services: Services): Services {
  const { location, media, network, photoCapture, push } = services;

  return {
    ...services,
    media: applyMediaSwitch(media),
    network: applyOfflineSwitch(network),
    photoCapture: applyPhotoSwitches(photoCapture),
    location: {
      requestLocation: async () =>
        getSwitches().isLocationDenied
          ? { status: "denied" }
          : location.requestLocation(),
    },
    push: {
      ...push,
      getPermission: async () =>
        getSwitches().areNotificationsDenied ? "denied" : push.getPermission(),
      register: async () =>
        getSwitches().areNotificationsDenied ? "denied" : push.register(),
    },
  };
}
