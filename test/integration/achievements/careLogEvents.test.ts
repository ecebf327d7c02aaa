import {
  buildLog,
  buildLogs,
  buildTombstone,
  setUpScoring,
} from "./setUpScoring";

const scoring = setUpScoring();
const { commitLogs, deliverLogEvents, readProfile, syncLogs } = scoring;

describe("a care log's event", () => {
  it("changes nothing when it is repeated, even after a later one", async () => {
    const logs = buildLogs(0, 1, 2);
    const creationEvents = await commitLogs(logs);
    await deliverLogEvents(creationEvents);
    const undoEvents = await commitLogs([buildTombstone(logs[0])]);
    await deliverLogEvents(undoEvents);
    const expectedDocuments = await scoring.readScoredDocuments();

    scoring.now += 1;
    await deliverLogEvents(undoEvents);
    await deliverLogEvents(creationEvents);

    expect(await scoring.readScoredDocuments()).toEqual(expectedDocuments);
  });

  it("does not read the logs of later commits when it is delayed", async () => {
    const delayedEvents = await commitLogs([buildLog(0)]);
    await commitLogs([buildLog(1)]);

    await deliverLogEvents(delayedEvents);

    expect(await readProfile()).toMatchObject({ points: 2 });
  });

  it("scores once when it is delivered twice in parallel", async () => {
    const [event] = await commitLogs([buildLog()]);

    await deliverLogEvents([event, event]);

    expect(await readProfile()).toMatchObject({ points: 2 });
  });

  it("writes nothing for a deleted account", async () => {
    await scoring.writeDocument(`deletedUsers/${scoring.uid}`, {});

    await syncLogs([buildLog()]);

    expect(await scoring.readScoredDocuments()).toEqual([]);
  });
});
