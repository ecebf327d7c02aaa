import type {
  DeviceServices,
  JsonFile,
  LayoutDirectionService,
  PushService,
} from "@/services/types";

import { createFakePushService } from "../fakes/createFakePushService";
import { CAIRO_LOCATION } from "../fakes/locations";

import { BrowserDateTimePicker } from "./BrowserDateTimePicker";
import { browserPhotoCapture, browserPhotoFiles } from "./browserPhotos";

const DIRECTION_KEY = "browserDirection";
const PUSH_GRANTED_KEY = "browserPushGranted";

/** Like a phone, it keeps one direction until the page reloads. */
function createBrowserLayoutDirection(): LayoutDirectionService {
  const currentDirection =
    localStorage.getItem(DIRECTION_KEY) === "rtl" ? "rtl" : "ltr";
  document.documentElement.dir = currentDirection;

  return {
    swapsLeftAndRight: false,
    getDirection: () => currentDirection,
    async setDirection(direction) {
      if (direction === currentDirection) return;
      localStorage.setItem(DIRECTION_KEY, direction);
      // Never resolves, so nothing is drawn in the old direction meanwhile.
      await new Promise(() => location.reload());
    },
  };
}

/** The fake, with a permission that survives a reload. */
function createBrowserPush(): PushService {
  const push = createFakePushService(
    localStorage.getItem(PUSH_GRANTED_KEY) ? "granted" : "undetermined"
  );

  return {
    ...push,
    register() {
      localStorage.setItem(PUSH_GRANTED_KEY, "true");
      return push.register();
    },
  };
}

async function downloadJsonFile({ fileName, json }: JsonFile): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([json]));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Stand-ins for what a browser lacks. */
export function createBrowserServices(): DeviceServices {
  const { lat, lon } = CAIRO_LOCATION;
  // On a phone, a multiline input grows with its text.
  document.head.insertAdjacentHTML(
    "beforeend",
    "<style>textarea { field-sizing: content }</style>"
  );

  return {
    layoutDirection: createBrowserLayoutDirection(),
    location: {
      requestLocation: async () => ({
        status: "found",
        coordinates: { lat, lon },
      }),
    },
    photoCapture: browserPhotoCapture,
    photoFiles: browserPhotoFiles,
    push: createBrowserPush(),
    openSettings: async () => alert("The dev menu has the permissions."),
    shareText: async (text) => alert(text),
    shareJsonFile: downloadJsonFile,
    deleteCachedFiles: async () => undefined,
    waitForModalDismissal: async () => undefined,
    DateTimePicker: BrowserDateTimePicker,
  };
}
