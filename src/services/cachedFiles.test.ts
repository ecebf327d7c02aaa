import { Image } from "expo-image";
import { shareAsync } from "expo-sharing";

import { deleteCachedFiles, shareJsonFile } from "./cachedFiles";

const mockTextsByUri = new Map<string, string>();

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-image", () => ({ Image: { clearDiskCache: jest.fn() } }));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  Directory: function createDirectory(parentUri, name) {
    return {
      uri: `${parentUri}/${name}`,
      exists: mockTextsByUri.size > 0,
      delete: () => mockTextsByUri.clear(),
    };
  },
  File: function createFile(directory, name) {
    const uri = `${directory.uri}/${name}`;
    return {
      uri,
      create: () => mockTextsByUri.set(uri, ""),
      write: (text) => mockTextsByUri.set(uri, text),
    };
  },
}));

beforeEach(() => shareJsonFile({ fileName: "first.json", json: "[1]" }));

it("shares the written file as JSON", () => {
  const [uri, options] = jest.mocked(shareAsync).mock.lastCall;

  expect(mockTextsByUri.get(uri)).toBe("[1]");
  expect(options).toEqual({ mimeType: "application/json", UTI: "public.json" });
});

it("keeps only the last shared file", async () => {
  await shareJsonFile({ fileName: "second.json", json: "[2]" });

  expect([...mockTextsByUri.keys()]).toEqual([
    "file:///cache/shared/second.json",
  ]);
});

it("deletes the shared file and the downloaded images", async () => {
  await deleteCachedFiles();

  expect(mockTextsByUri.size).toBe(0);
  expect(Image.clearDiskCache).toHaveBeenCalled();
});
