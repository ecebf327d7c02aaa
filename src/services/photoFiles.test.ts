import { Paths } from "expo-file-system";

import { phonePhotoFiles } from "./photoFiles";

const mockBase64ByUri = new Map<string, string>();

jest.mock("expo-crypto", () => ({ randomUUID: () => "queued" }));
jest.mock("expo-file-system", () => ({
  Paths: {},
  File: function createFile(...segments) {
    const uri = segments.join("/");
    return {
      uri,
      exists: mockBase64ByUri.has(uri),
      base64: async () => mockBase64ByUri.get(uri),
      async copy(destination) {
        await new Promise(setImmediate);
        mockBase64ByUri.set(destination.uri, mockBase64ByUri.get(uri));
      },
      delete() {
        if (!mockBase64ByUri.delete(uri)) throw new Error(`${uri} is missing.`);
      },
    };
  },
}));

const SOURCE_URI = "file:///cache/captured.jpg";

let fileName: string;

beforeEach(async () => {
  Paths.document = "file:///container-1/documents";
  mockBase64ByUri.clear();
  mockBase64ByUri.set(SOURCE_URI, "/9j/");
  fileName = await phonePhotoFiles.saveFile(SOURCE_URI);
});

it("reads a saved photo after the cache is purged", async () => {
  mockBase64ByUri.delete(SOURCE_URI);

  expect(await phonePhotoFiles.readFile(fileName)).toEqual({ base64: "/9j/" });
});

it("resolves a file name after an iOS update moves the container", () => {
  Paths.document = "file:///container-2/documents";

  expect(phonePhotoFiles.resolveUri(fileName)).toBe(
    "file:///container-2/documents/queued.jpg"
  );
});

it("accepts a repeated deletion", async () => {
  await phonePhotoFiles.deleteFile(fileName);
  await phonePhotoFiles.deleteFile(fileName);

  expect([...mockBase64ByUri.keys()]).toEqual([SOURCE_URI]);
});
