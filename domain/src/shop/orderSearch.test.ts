import { buildOrderSearchKeys, getOrderQueryKey } from "./orderSearch";

describe.each(["01012345678", "+201012345678"])("the order of %s", (phone) => {
  const searchKeys = buildOrderSearchKeys({ number: "482913", phone });

  it.each([
    "482913",
    "#482 913",
    "٤٨٢٩١٣",
    "01012345678",
    "٠١٠١٢٣٤٥٦٧٨",
    "\u202A+20 (101) 234-5678\u202C",
    "0020 10 1234 5678",
    "5678",
  ])("is found by %j", (query) => {
    expect(searchKeys).toContain(getOrderQueryKey(query));
  });

  it.each(["482914", "01012345679", "Salma"])("is not found by %j", (query) => {
    expect(searchKeys).not.toContain(getOrderQueryKey(query));
  });
});

it("finds a Lebanese local number by its international form", () => {
  expect(
    buildOrderSearchKeys({ number: "482913", phone: "03123456" })
  ).toContain(getOrderQueryKey("+961 3 123 456"));
});
