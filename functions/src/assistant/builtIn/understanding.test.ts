import {
  catalogPlants,
  gardeningTopics,
  plantProblems,
  vocabulary,
} from "@gharsa/content";
import { getLocalizedField, LANGUAGES } from "@gharsa/domain";

import { formatPlantQuestion, type PlantAspect } from "./answers/phrases";
import { formatProblemQuestion } from "./answers/relatedQuestions";
import { askQuestion } from "./test-utils/bundledAssistant";

function askFollowUp(firstQuestion: string, followUp: string) {
  return askQuestion(followUp, {
    previousSubject: askQuestion(firstQuestion).subject,
  });
}

describe("finding the plant and the intent", () => {
  it.each([
    ["English", "How often should I water tomatoes?"],
    ["Modern Standard Arabic", "كم مرة أسقي الطماطم؟"],
    ["Egyptian Arabic", "القوطة عايزة مية قد ايه"],
    ["Gulf Arabic", "الطماط يبي ماي وايد؟"],
    ["Levantine Arabic", "كل قديش بسقي البندورة"],
    ["diacritics and direction marks", "\u200Fكَمْ مَرَّةً أَسْقِي الطَّمَاطِم؟"],
    ["ماء, which normalizes to ما", "هل تحتاج الطماطم إلى ماء؟"],
  ])("understands %s", (_, question) => {
    expect(askQuestion(question).subject).toMatchObject({
      plantIds: ["tomato"],
      intent: "plant:watering",
    });
  });

  it.each([
    ["وللطماطم كم ساعة شمس؟", "tomato"],
    ["ريحانتي تحتاج شمس؟", "basil"],
    ["والتين يحب الشمس؟", "fig"],
    ["do strawberries like sun", "strawberry"],
  ])("strips the affixes in %s", (question, plantId) => {
    expect(askQuestion(question).subject.plantIds).toEqual([plantId]);
  });

  it.each([
    ["best fertlizer for monstra", "monstera"],
    ["how do I feed bsail", "basil"],
    ["سماد الباذنجن", "eggplant"],
  ])("corrects the spelling in %s", (question, plantId) => {
    expect(askQuestion(question).subject).toMatchObject({
      plantIds: [plantId],
      intent: "plant:feeding",
    });
  });

  it("prefers the longest plant name", () => {
    expect(askQuestion("soil for sweet potato").subject.plantIds).toEqual([
      "sweet-potato",
    ]);
  });

  it.each(["صباح الخير يا ريحان", "What does full sun mean?"])(
    "finds no plant in the everyday words of %s",
    (question) => {
      expect(askQuestion(question).subject.plantIds).toEqual([]);
    }
  );

  it.each([
    ["white powder on my cucumber leaves", "problem:powdery-mildew"],
    ["زرعت البذور ومطلعتش", "topic:seeds-not-germinating"],
    ["Can I water basil with AC water?", "topic:air-conditioner-water"],
    ["السلام عليكم", "greeting"],
    ["thanks a lot", "thanks"],
    ["Hi! When do I prune roses?", "plant:pruning"],
  ])("reads %s as %s", (question, intent) => {
    expect(askQuestion(question).subject.intent).toBe(intent);
  });
});

describe("declining to answer", () => {
  it.each([
    "How often do I water blueberries?",
    "How often should I water my nandina?",
    "When do I prune a calla lily?",
    "متى أسمد الجاتروفا؟",
    "How do I wire a bonsai?",
  ])("does not know %s", (question) => {
    expect(askQuestion(question).responseType).toBe("unknown");
  });

  it.each([
    "Who won the league?",
    "a recipe for tomato soup",
    "how to root my phone",
    "ما عاصمة فرنسا؟",
    "constructor __proto__",
    "؟؟ 🙂",
    "",
  ])("redirects %j", (question) => {
    expect(askQuestion(question).responseType).toBe("offTopic");
  });
});

describe("emergencies", () => {
  it.each([
    "My toddler ate a pothos leaf",
    "my dog swalowed oleander flowers",
    "my cat at some of my monstera",
    "How do I water basil? Also my son chewed a foxglove",
    "بنتي حطت ورقة بوتس في بقها",
    "القطوة كلت من الزنبق",
    "البسة عم تعلك ورق المونستيرا",
    "ابتلع طفلي بذور الخروع",
  ])("recognizes %s", (question) => {
    expect(askQuestion(question).subject.intent).toBe("emergency");
  });

  it.each([
    "Slugs ate my tomato leaves",
    "When do I harvest baby spinach?",
    "Which plants are safe for cats?",
    "Can rabbits eat basil?",
  ])("raises no alarm for %s", (question) => {
    expect(askQuestion(question).subject.intent).not.toBe("emergency");
  });
});

describe("follow-ups", () => {
  it.each(["and how much sun?", "وكم ساعة شمس؟"])(
    "keeps the plant for %s",
    (followUp) => {
      expect(
        askFollowUp("How do I water basil?", followUp).subject
      ).toMatchObject({ plantIds: ["basil"], intent: "plant:light" });
    }
  );

  it.each(["what about mint?", "طيب والنعناع؟"])(
    "keeps the intent for %s",
    (followUp) => {
      expect(
        askFollowUp("How do I water basil?", followUp).subject
      ).toMatchObject({ plantIds: ["spearmint"], intent: "plant:watering" });
    }
  );

  it("keeps the problem", () => {
    expect(
      askFollowUp("aphids on my roses", "how do I prevent them?").text
    ).toMatch(/^Here's how to prevent aphids\./);
  });

  it("stays in an emergency when the plant is named afterwards", () => {
    expect(
      askFollowUp("My cat ate a leaf", "it was pothos").subject.intent
    ).toBe("emergency");
  });

  it.each([
    "How often do I water a nandina?",
    "and blueberries?",
    "How often should I feed my plants?",
    "Where is the nearest pharmacy?",
  ])("drops the plant for %s", (followUp) => {
    expect(
      askFollowUp("How do I water basil?", followUp).subject.plantIds
    ).toEqual([]);
  });
});

describe.each(LANGUAGES)("the related questions in %s", (language) => {
  const previousSubject = {
    plantIds: ["basil"],
    intent: "problem:aphids",
    problemId: "aphids",
  };

  function findMisreadQuestions(cases: { question: string; intent: string }[]) {
    return cases.filter(({ question, intent }) =>
      [{}, { previousSubject }].some(
        (input) => askQuestion(question, input).subject.intent !== intent
      )
    );
  }

  it("lead to their topic", () => {
    const cases = gardeningTopics.map((topic) => ({
      question: getLocalizedField(topic, "questions", language)[0]!,
      intent: `topic:${topic.id}`,
    }));

    expect(findMisreadQuestions(cases)).toEqual([]);
  });

  it.each(["treatment", "prevention"] as const)(
    "lead to the %s of their problem",
    (kind) => {
      const cases = plantProblems.map((problem) => ({
        question: formatProblemQuestion(language, kind, problem),
        intent: `problem:${problem.id}`,
      }));

      expect(findMisreadQuestions(cases)).toEqual([]);
    }
  );

  it("lead to their aspect", () => {
    const aspects = Object.keys(
      vocabulary.phrases.en.plantQuestions
    ) as PlantAspect[];
    const cases = aspects.map((aspect) => ({
      question: formatPlantQuestion(language, aspect, catalogPlants[0]!),
      intent: `plant:${aspect}`,
    }));

    expect(findMisreadQuestions(cases)).toEqual([]);
  });

  it("lead to their plant", () => {
    const subjects = catalogPlants.map(
      (plant) =>
        askQuestion(formatPlantQuestion(language, "overview", plant)).subject
    );

    expect(subjects).toEqual(
      catalogPlants.map(({ id }) => ({
        plantIds: [id],
        intent: "plant:overview",
        problemId: null,
      }))
    );
  });
});
