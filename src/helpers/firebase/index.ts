export { createCallableMediaStore } from "./createCallableMediaStore";
export { createFirebaseBackend } from "./createFirebaseBackend";
export {
  createFirebaseClient,
  type FirebaseClient,
} from "./createFirebaseClient";
export type * from "./types";
