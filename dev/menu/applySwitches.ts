import { BackendError } from "@/helpers/errors/BackendError";
import type { Backend } from "@/helpers/firebase";
import type { NetworkService, Services } from "@/services/types";

import { createObservableValue } from "../fakes/createObservableValue";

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

/** Makes the device's services obey the dev menu. */
export function applyServiceSwitches(services: Services): Services {
  const { location, network, push } = services;

  return {
    ...services,
    network: applyOfflineSwitch(network),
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
