import NetInfo from "@react-native-community/netinfo";

import { phoneNetwork } from "./network";

jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock")
);

it.each([
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])("reports %j as online: %s", (state, expectedIsOnline) => {
  const listener = jest.fn();
  phoneNetwork.subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState(state);

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});
