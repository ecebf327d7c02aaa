import sharp from "sharp";

import { plantProblems } from "@gharsa/content";

import { readMedia } from "../../../functions/src/media/mediaStorage";
import { getErrorDetails } from "../../support/createTestServer";

import { setUpAssistant } from "./setUpAssistant";

const APHIDS = plantProblems.find(({ id }) => id === "aphids");

const createGardener = setUpAssistant();

describe.each([
  ["identifyPlant", "identifyPhoto", "basil"],
  ["diagnosePlant", "diagnosePhoto", "aphids"],
])("%s with a photo", (modelMethod, sendMethod, knownId) => {
  it.each([
    ["unavailable", "photoRecognitionUnavailable"],
    ["undetermined", "assistantConsentRequired"],
    ["denied", "assistantConsentRequired"],
  ])(
    "is refused at no cost when the model is %s",
    async (modelStatus, code) => {
      const gardener = await createGardener(modelStatus);

      expect(await getErrorDetails(gardener[sendMethod]())).toEqual({ code });
      expect(gardener.model[modelMethod]).not.toHaveBeenCalled();
      expect(await gardener.readUsedCount()).toBe(0);
    }
  );

  it("says to call a vet when the text is about a pet that ate the plant", async () => {
    const gardener = await createGardener("granted");

    const { text } = await gardener[sendMethod]({
      text: "My cat ate this plant",
    });

    expect(text).toMatch(/\bvet\b/);
  });

  it("answers in Arabic an Arabic question that contains a long Latin name", async () => {
    const gardener = await createGardener("granted");

    expect(
      await gardener[sendMethod]({ text: "هل هذه Ocimum basilicum Genovese" })
    ).toMatchObject({ language: "ar" });
  });

  it.each([
    { id: knownId, confidence: 0.3 },
    { id: "not-in-the-catalogue", confidence: 0.9 },
  ])("is not sure about $id at $confidence", async (score) => {
    const gardener = await createGardener("granted");
    gardener.model[modelMethod].mockResolvedValue([score]);

    expect(await gardener[sendMethod]()).toMatchObject({
      text: "Not sure, try a closer photo in daylight",
      matches: [],
      diagnoses: [],
    });
  });
});

describe("identifyPlant", () => {
  it("returns one match for the confidences 0.4 and 0.3", async () => {
    const gardener = await createGardener("granted");
    gardener.model.identifyPlant.mockResolvedValue([
      { id: "basil", confidence: 0.4 },
      { id: "tomato", confidence: 0.3 },
    ]);

    expect(await gardener.identifyPhoto()).toMatchObject({
      text: "This looks like basil",
      matches: [{ plantId: "basil", confidence: 0.4 }],
    });
  });

  it("sends the model a JPEG", async () => {
    const gardener = await createGardener("granted");

    await gardener.identifyPhoto();

    const [{ jpeg }] = gardener.model.identifyPlant.mock.lastCall;
    expect((await sharp(jpeg).metadata()).format).toBe("jpeg");
  });

  it("refuses a file that is not an image", async () => {
    const gardener = await createGardener("granted");

    expect(
      await getErrorDetails(gardener.identifyPhoto({ photoBase64: "AAAA" }))
    ).toEqual({ code: "mediaNotAnImage" });
  });

  it("stores the photo as the user's media, attached to the message", async () => {
    const { identifyPhoto, server, uid } = await createGardener("granted");

    const { id, photoUrl } = await identifyPhoto();

    const media = await server.firestore
      .doc(photoUrl.replace("/serveMedia", "media"))
      .get();
    expect(media.data()).toEqual({
      ownerUid: uid,
      documentPath: `users/${uid}/assistantMessages/${id}`,
      unreferencedSince: null,
    });
  });
});

describe("diagnosePlant", () => {
  it("gives the content's steps for the problem that the model names", async () => {
    const gardener = await createGardener("granted");

    expect((await gardener.diagnosePhoto()).diagnoses).toMatchObject([
      { name: "Aphids", confidence: 0.8, steps: APHIDS.stepsEn },
    ]);
  });

  it("answers an Arabic description in Arabic, without a model", async () => {
    const gardener = await createGardener();

    const { diagnoses } = await gardener.diagnoseSymptoms({
      text: APHIDS.descriptionsAr[0],
    });

    expect(diagnoses[0].steps).toEqual(APHIDS.stepsAr);
  });

  it.each([
    ["dry", "underwatering"],
    ["soggy", "overwatering"],
  ])("reads wilting in %s soil as %s", async (soil, problemId) => {
    const gardener = await createGardener();
    const signs = [
      { part: "wholePlant", symptom: "wilting" },
      { part: "leaves", symptom: "dropping" },
    ];

    const { diagnoses } = await gardener.diagnoseSymptoms({
      symptoms: { signs, soil },
    });

    expect(diagnoses[0].problemId).toBe(problemId);
  });

  it("ranks picked symptoms by the plant's known problems", async () => {
    const gardener = await createGardener();
    const symptoms = {
      signs: [{ part: "stem", symptom: "holes" }],
      soil: null,
    };

    const { diagnoses } = await gardener.diagnoseSymptoms({
      symptoms,
      catalogPlantId: "date-palm",
    });

    expect(diagnoses[0].problemId).toBe("red-palm-weevil");
  });

  it("offers the closest problems, as questions that Ask answers, for an ambiguous symptom", async () => {
    const gardener = await createGardener();
    const symptoms = {
      signs: [{ part: "leaves", symptom: "dropping" }],
      soil: null,
    };

    const { responseType, relatedQuestions } = await gardener.diagnoseSymptoms({
      symptoms,
    });

    expect(responseType).toBe("notSure");
    expect(
      await gardener.askQuestion({ text: relatedQuestions[0] })
    ).toMatchObject({ responseType: "answer" });
  });

  it("is not sure about a description without a symptom", async () => {
    const gardener = await createGardener();

    expect(await gardener.diagnoseSymptoms({ text: "qwerty" })).toMatchObject({
      responseType: "notSure",
      diagnoses: [],
    });
  });

  it("says to call a vet when the description is of a pet that ate the plant", async () => {
    const gardener = await createGardener();

    const { text } = await gardener.diagnoseSymptoms({
      text: "My cat ate the pothos leaves and left holes",
    });

    expect(text).toMatch(/\bvet\b/);
  });

  it("answers a follow-up question about the diagnosed problem", async () => {
    const gardener = await createGardener("granted");
    const { id } = await gardener.diagnosePhoto();

    const { text } = await gardener.diagnoseSymptoms({
      text: "How do I prevent it?",
      previousMessageId: id,
    });

    expect(text).toContain(APHIDS.preventionEn);
  });

  it("refuses a request with nothing to diagnose", async () => {
    const gardener = await createGardener();

    expect(await getErrorDetails(gardener.diagnoseSymptoms({}))).toEqual({
      code: "invalidInput",
      field: "text",
    });
  });
});

describe("copyAssistantPhoto", () => {
  it("stores the same bytes under a new URL", async () => {
    const { identifyPhoto, callFunction, server } =
      await createGardener("granted");
    const { id, photoUrl } = await identifyPhoto();
    const readBytes = (url) =>
      readMedia(server.firestore, { url, variant: "full" });

    const { url } = await callFunction("copyAssistantPhoto", { messageId: id });

    expect(url).not.toBe(photoUrl);
    expect(await readBytes(url)).toEqual(await readBytes(photoUrl));
  });

  it("does not find another user's message", async () => {
    const { id } = await (await createGardener("granted")).identifyPhoto();
    const { callFunction } = await createGardener();

    expect(
      await getErrorDetails(
        callFunction("copyAssistantPhoto", { messageId: id })
      )
    ).toEqual({ code: "assistantPhotoMissing" });
  });
});
