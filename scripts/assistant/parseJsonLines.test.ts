import { z } from "zod";

import { parseJsonLines } from "./parseJsonLines";

const rowSchema = z.object({ id: z.number() });

describe("parseJsonLines", () => {
  it.each([
    ["a byte order mark", '\uFEFF{"id":1}\n{"id":2}'],
    ["CRLF line endings", '{"id":1}\r\n{"id":2}\r\n'],
    ["blank lines", '\n{"id":1}\n  \n{"id":2}\n\n'],
  ])("accepts %s", (_, text) => {
    expect(parseJsonLines(text, rowSchema)).toEqual([{ id: 1 }, { id: 2 }]);
  });

  it("names the line of invalid JSON, counting blank lines", () => {
    expect(() => parseJsonLines('{"id":1}\n\n{"id":', rowSchema)).toThrow(
      "Line 3: invalid JSON"
    );
  });

  it("names the line and the field of an invalid value", () => {
    expect(() => parseJsonLines('{"id":"1"}', rowSchema)).toThrow(
      /^Line 1: id: /
    );
  });
});
