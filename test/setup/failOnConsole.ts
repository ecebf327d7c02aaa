import { format } from "node:util";

let messages = [];

beforeEach(() => {
  messages = [];
  for (const method of ["error", "warn"]) {
    jest
      .spyOn(console, method)
      .mockImplementation((...args) => messages.push(format(...args)));
  }
});

afterEach(() => {
  if (messages.length > 0) {
    throw new Error(`The test logged to the console:\n${messages.join("\n")}`);
  }
});
