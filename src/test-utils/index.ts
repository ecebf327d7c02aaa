export * from "./createTestServices";
export * from "./gardenFixtures";
export * from "./interactions";
export * from "./renderApp";
