import {
  deleteDoc,
  doc,
  type DocumentReference,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
} from "firebase/firestore/lite";

import type { DocumentFields } from "@gharsa/domain";

import {
  type Actor,
  ACTORS,
  isAllowed,
  type setUpRulesEnvironment,
} from "./setUpRulesEnvironment";

export const OWNER = ["owner"];
export const SIGNED_IN = ACTORS.filter((actor) => actor !== "signedOut");
export const NO_ACCESS = {
  get: [],
  list: [],
  create: [],
  update: [],
  delete: [],
};

export function createAccessProbes(
  clients: ReturnType<typeof setUpRulesEnvironment>
) {
  /** Each actor finds `storedFields` at `path`, or no document if it is null. */
  async function findAllowedActors(
    path: string,
    storedFields: DocumentFields | null,
    sendRequest: (reference: DocumentReference) => Promise<unknown>
  ): Promise<Actor[]> {
    const serverReference = doc(clients.server, path);
    const resetDocument = () =>
      storedFields
        ? setDoc(serverReference, storedFields)
        : deleteDoc(serverReference);

    const allowedActors: Actor[] = [];
    await resetDocument();
    for (const actor of ACTORS) {
      if (await isAllowed(sendRequest(doc(clients[actor], path)))) {
        allowedActors.push(actor);
        await resetDocument();
      }
    }
    return allowedActors;
  }

  async function getAccessMatrix(
    path: string,
    fields: DocumentFields,
    edit = fields
  ) {
    return {
      get: await findAllowedActors(path, fields, getDoc),
      list: await findAllowedActors(path, fields, ({ parent }) =>
        getDocs(parent)
      ),
      create: await findAllowedActors(path, null, (reference) =>
        setDoc(reference, fields)
      ),
      update: await findAllowedActors(path, fields, (reference) =>
        updateDoc(reference, edit)
      ),
      delete: await findAllowedActors(path, fields, deleteDoc),
    };
  }

  return { findAllowedActors, getAccessMatrix };
}
