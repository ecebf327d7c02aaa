import { buildChatItems } from "./buildChatItems";

function buildMessage(id, localTime = "2027-05-16T09:00") {
  return { id, createdAt: Date.parse(`${localTime}+03:00`) };
}

function buildFailure(messageId) {
  return { status: "failed", draft: { messageId } };
}

function buildAnswer(messageId) {
  return {
    status: "answered",
    draft: { messageId },
    message: buildMessage(messageId),
  };
}

function buildItems(history, outgoingMessages = []) {
  return buildChatItems({
    history,
    outgoingMessages,
    today: "2027-05-16",
    timeZone: "Africa/Cairo",
  });
}

describe("buildChatItems", () => {
  it("lists a sent message once, in the history's order", () => {
    const history = [buildMessage("newer"), buildMessage("sent")];

    expect(buildItems(history, [buildAnswer("sent")])).toMatchObject([
      { id: "sent" },
      { id: "newer" },
    ]);
  });

  it("keeps a failed message above a later answer", () => {
    const outgoingMessages = [buildFailure("failed"), buildAnswer("later")];

    expect(buildItems([buildMessage("later")], outgoingMessages)).toMatchObject(
      [{ id: "failed" }, { id: "later" }]
    );
  });

  it("replaces a timeout with the answer that the server stored", () => {
    expect(
      buildItems([buildMessage("slow")], [buildFailure("slow")])
    ).toMatchObject([{ status: "answered" }]);
  });

  it("shows an answer although the history has not loaded", () => {
    expect(buildItems([], [buildAnswer("sent")])).toMatchObject([
      { id: "sent" },
    ]);
  });

  it("dates the first message of each local day", () => {
    const history = [
      buildMessage("third"),
      buildMessage("second", "2027-05-16T00:10"),
      buildMessage("first", "2027-05-15T23:50"),
    ];

    expect(buildItems(history).map(({ headingDate }) => headingDate)).toEqual([
      "2027-05-15",
      "2027-05-16",
      null,
    ]);
  });
});
