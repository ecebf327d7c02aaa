import {
  type CallableName,
  callableRequestSchemas,
  MAX_PHOTO_BYTES,
  STAFF_ROLES,
} from "@gharsa/domain";

import { createFunctions } from "../../../functions/src/createFunctions";
import {
  createTestServer,
  getErrorDetails,
  runCallable,
  type TestServer,
} from "../../support/createTestServer";

import { CALLABLE_CASES, createMediaUrl } from "./callableCases";

/** Each caller's uid is the name of its role. A gardener has no role claim. */
const CALLER_UIDS = ["gardener", ...STAFF_ROLES];
const DELETED_UID = "deleted";
const CALLABLE_NAMES = Object.keys(CALLABLE_CASES) as CallableName[];

const OVERSIZED_TEXT = "a".repeat(100_000);
const OVERSIZED_NUMBER = 1e21;
const OVERSIZED_LIST = Array.from(
  { length: 1000 },
  (_, index) => `id-${index}`
);
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const OVERSIZED_PHOTO = Buffer.concat(
  [JPEG_SIGNATURE],
  MAX_PHOTO_BYTES + 1
).toString("base64");
const PHOTO_FIELDS = ["base64", "photoBase64"];

let server: TestServer;
let functions;

beforeAll(async () => {
  server = createTestServer();
  // Without a model and consent, a photo is refused before its size is read.
  const model = {
    answerQuestion: jest.fn(),
    identifyPlant: jest.fn(),
    diagnosePlant: jest.fn(),
  };
  functions = createFunctions({
    ...server,
    getAssistantModel: async () => model,
  });
  await server.createUser(null, "gardener");
  for (const role of STAFF_ROLES) await server.createUser(role, role);
  await server.storeDocuments("deletedUsers", [{ id: DELETED_UID }]);
  await runCallable(
    functions.setAssistantConsent,
    { isGranted: true },
    { uid: "gardener" }
  );
});

afterAll(() => server.closeConnections());

function getRefusal(name: CallableName, input: unknown, uid?: string) {
  return getErrorDetails(runCallable(functions[name], input, { uid }));
}

function getAuthorizedUid(name: CallableName): string | undefined {
  const { access } = CALLABLE_CASES[name];
  if (access === "public") return undefined;
  return access === "signedIn" ? "gardener" : access;
}

/** The dotted path and the type of every primitive in `value`. */
function listFields(
  value: unknown,
  keys: string[] = []
): { path: string; type: string }[] {
  if (typeof value !== "object" || value === null) {
    return [{ path: keys.join("."), type: typeof value }];
  }
  return Object.entries(value).flatMap(([key, child]) =>
    listFields(child, [...keys, key])
  );
}

function replaceField(input, [key, ...otherKeys]: string[], value: unknown) {
  const copy = Array.isArray(input) ? [...input] : { ...input };
  copy[key] =
    otherKeys.length > 0 ? replaceField(input[key], otherKeys, value) : value;
  return copy;
}

/** Sends `value` at each of `paths`; returns those not refused by their name. */
async function findUnguardedFields(
  name: CallableName,
  paths: string[],
  value: unknown
) {
  const results = await Promise.all(
    paths.map(async (path) => {
      const input = replaceField(
        CALLABLE_CASES[name].input,
        path.split("."),
        value
      );
      return {
        path,
        refusal: await getRefusal(name, input, getAuthorizedUid(name)),
      };
    })
  );
  return results.filter(({ path, refusal }) => refusal?.field !== path);
}

describe("CALLABLE_CASES", () => {
  it("has a case for every request schema", () => {
    expect(new Set(CALLABLE_NAMES)).toEqual(
      new Set(Object.keys(callableRequestSchemas))
    );
  });

  it("has a case for every deployed callable", () => {
    const deployedNames = Object.keys(functions).filter(
      (name) => functions[name].__endpoint.callableTrigger
    );

    expect(new Set(CALLABLE_NAMES)).toEqual(new Set(deployedNames));
  });

  it.each(CALLABLE_NAMES)("has a valid input for %s", (name) => {
    const result = callableRequestSchemas[name].safeParse(
      CALLABLE_CASES[name].input
    );

    expect(result.error).toBeUndefined();
  });
});

describe("the caller", () => {
  const cases = Object.entries(CALLABLE_CASES).map(([name, callableCase]) => ({
    name,
    ...callableCase,
  }));
  const wrongRoleCases = cases
    .filter(({ access }) => STAFF_ROLES.includes(access))
    .flatMap((callableCase) =>
      CALLER_UIDS.map((uid) => ({ ...callableCase, uid }))
    )
    .filter(({ access, uid }) => uid !== access);

  it.each(cases.filter(({ access }) => access !== "public"))(
    "of $name must be signed in",
    async ({ name, input }) => {
      expect(await getRefusal(name, input)).toEqual({
        code: "unauthenticated",
      });
    }
  );

  it.each(
    cases.filter(
      ({ access, name }) =>
        access === "signedIn" && name !== "deleteUserAccount"
    )
  )("of $name cannot be a deleted account", async ({ name, input }) => {
    expect(await getRefusal(name, input, DELETED_UID)).toEqual({
      code: "forbidden",
    });
  });

  it.each(wrongRoleCases)(
    "of $name cannot have the role $uid",
    async ({ name, input, uid }) => {
      expect(await getRefusal(name, input, uid)).toEqual({ code: "forbidden" });
    }
  );
});

describe.each([null, "text"])("the request body %j", (body) => {
  it.each(CALLABLE_NAMES)("is refused by %s", async (name) => {
    expect(await getRefusal(name, body, getAuthorizedUid(name))).toEqual({
      code: "invalidInput",
      field: "data",
    });
  });
});

describe.each([
  {
    description: "a value of the wrong type",
    value: [[]],
    matchesField: () => true,
  },
  {
    description: "oversized text",
    value: OVERSIZED_TEXT,
    matchesField: ({ path, type }) =>
      type === "string" && !PHOTO_FIELDS.includes(path),
  },
  {
    description: "an oversized number",
    value: OVERSIZED_NUMBER,
    matchesField: ({ type }) => type === "number",
  },
])("$description", ({ value, matchesField }) => {
  const cases = CALLABLE_NAMES.map((name) => ({
    name,
    paths: listFields(CALLABLE_CASES[name].input)
      .filter(matchesField)
      .map(({ path }) => path),
  })).filter(({ paths }) => paths.length > 0);

  it.each(cases)(
    "is refused in each field of $name",
    async ({ name, paths }) => {
      expect(await findUnguardedFields(name, paths, value)).toEqual([]);
    }
  );
});

describe("an oversized list", () => {
  it.each([
    ["placeOrder", "items", (productId) => ({ productId, qty: 1 })],
    ["saveProduct", "photos", createMediaUrl],
    ["createPost", "photos", () => ({ url: createMediaUrl() })],
    ["saveCatalogPlant", "content.synonymsEn", String],
    ["saveDailyTip", "content.plantIds", String],
  ])("is refused by %s in %s", async (name, path, createItem) => {
    const list = OVERSIZED_LIST.map(createItem);

    expect(await findUnguardedFields(name, [path], list)).toEqual([]);
  });
});

describe("an oversized photo", () => {
  it.each([
    ["uploadMedia", "base64"],
    ["identifyPlant", "photoBase64"],
    ["diagnosePlant", "photoBase64"],
  ])("is refused by %s", async (name, field) => {
    const input = { ...CALLABLE_CASES[name].input, [field]: OVERSIZED_PHOTO };

    expect(await getRefusal(name, input, "gardener")).toEqual({
      code: "mediaTooLarge",
    });
  });
});
