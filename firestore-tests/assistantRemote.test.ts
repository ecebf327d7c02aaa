import { doc, setDoc } from "firebase/firestore/lite";

import { createAssistantRemote } from "@/helpers/firebase/createAssistantRemote";

import { buildAssistantMessage } from "../domain/src/test-utils/assistant";

import {
  OWNER_UID,
  setUpRulesEnvironment,
  USER_PATH,
} from "./setUpRulesEnvironment";

const clients = setUpRulesEnvironment();

test("pages of messages with one timestamp neither skip nor repeat a message", async () => {
  const remote = createAssistantRemote({ firestore: clients.owner });
  const messages = [2, 1, 1, 1].map((createdAt, index) =>
    buildAssistantMessage({
      createdAt,
      id: `${9 - index}0000000-0000-4000-8000-000000000000`,
    })
  );
  for (const { id, ...fields } of messages) {
    await setDoc(
      doc(clients.server, USER_PATH, "assistantMessages", id),
      fields
    );
  }

  const firstPage = await remote.fetchMessages(OWNER_UID, null, 2);
  const secondPage = await remote.fetchMessages(OWNER_UID, firstPage[1], 2);

  expect([...firstPage, ...secondPage]).toEqual(messages);
});
