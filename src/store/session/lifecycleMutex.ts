import { Mutex } from "@gharsa/libraries/asyncMutex";

/** Orders the opening of a session, its closing, and what follows a sign-out. */
export const lifecycleMutex = new Mutex();
