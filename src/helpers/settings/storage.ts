import AsyncStorage from "@react-native-async-storage/async-storage";

import type * as z from "@gharsa/libraries/zod";

/** `schema` receives undefined for a key that was never written. */
export async function readSetting<Value>(
  key: string,
  schema: z.ZodType<Value>
): Promise<Value> {
  const json = await AsyncStorage.getItem(key);
  return schema.parse(json === null ? undefined : JSON.parse(json));
}

export function writeSetting(key: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify(value));
}

/** The key of everything that is stored for one user ends in `/{uid}`. */
export async function deleteUserKeys(uid: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.endsWith(`/${uid}`)));
}
