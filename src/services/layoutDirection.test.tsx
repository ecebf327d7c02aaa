import AsyncStorage from "@react-native-async-storage/async-storage";
import { reloadAppAsync } from "expo";
import { I18nManager } from "react-native";

import { phoneLayoutDirection } from "./layoutDirection";

jest.mock("expo", () => ({ reloadAppAsync: jest.fn() }));

const forceRtlSpy = jest.spyOn(I18nManager, "forceRTL");
const allowRtlSpy = jest.spyOn(I18nManager, "allowRTL");

beforeEach(() => AsyncStorage.clear());

describe("on a left-to-right phone", () => {
  it("forces right-to-left and reloads", async () => {
    await phoneLayoutDirection.setDirection("rtl");

    expect(forceRtlSpy).toHaveBeenCalledWith(true);
    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });

  it("does not reload again if the first reload had no effect", async () => {
    await phoneLayoutDirection.setDirection("rtl");
    await phoneLayoutDirection.setDirection("rtl");

    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });

  it("pins left-to-right without a reload", async () => {
    await phoneLayoutDirection.setDirection("ltr");

    expect(allowRtlSpy).toHaveBeenCalledWith(false);
    expect(reloadAppAsync).not.toHaveBeenCalled();
  });
});
