import { catalogPlants } from "@gharsa/content";
import type { GardenSummary } from "@gharsa/domain";

import { createBuiltInAssistant } from "../createBuiltInAssistant";
import { askQuestion } from "../test-utils/bundledAssistant";

import { formatCount } from "./phrases";

const basil = catalogPlants.find(({ id }) => id === "basil")!;

const garden: GardenSummary = {
  today: "2026-10-10",
  climate: "hotArid",
  isSouthernHemisphere: false,
  plantCount: 3,
  dueCount: 2,
  plants: [
    {
      catalogPlantId: "spearmint",
      nickname: null,
      spaceName: "Roof",
      dueDate: "2026-10-08",
      intervalDays: 2,
    },
    {
      catalogPlantId: "pothos",
      nickname: "Fred",
      spaceName: "Hall",
      dueDate: "2026-10-10",
      intervalDays: 7,
    },
    {
      catalogPlantId: "basil",
      nickname: null,
      spaceName: "Roof",
      dueDate: "2026-10-12",
      intervalDays: 3,
    },
  ],
};

describe("a plant answer", () => {
  it("quotes only the section that was asked about", () => {
    const { text } = askQuestion("What soil suits basil?");

    expect(
      Object.values(basil.guideEn).filter((section) => text.includes(section))
    ).toEqual([basil.guideEn.soil]);
  });

  it("links to the guide", () => {
    expect(askQuestion("What soil suits basil?").links).toEqual([
      { type: "catalogPlant", catalogPlantId: "basil" },
    ]);
  });

  it("capitalizes a name that starts a sentence", () => {
    expect(askQuestion("What temperature suits basil?").text).toMatch(
      /^Basil grows best/
    );
  });

  it("keeps a proper adjective's capital inside a sentence", () => {
    expect(askQuestion("How often should I water swiss chard?").text).toMatch(
      /^Water Swiss chard/
    );
  });

  it("gives the reason for a pair", () => {
    expect(askQuestion("Can I grow basil with tomatoes?").text).toBe(
      `Basil and tomato make good neighbours. ${basil.pairReasons.tomato!.reasonEn}`
    );
  });

  it("offers the other half of a double question first", () => {
    expect(
      askQuestion("How do I prune and feed basil?").relatedQuestions[0]
    ).toBe("How do I feed basil?");
  });
});

describe("a changed catalogue", () => {
  function askAboutBlueberry(published: boolean) {
    return createBuiltInAssistant({
      plants: [{ ...basil, id: "blueberry", nameEn: "Blueberry", published }],
      problems: [],
      topics: [],
    }).answerQuestion({
      question: "How do I water blueberries?",
      language: "en",
    });
  }

  it("answers about an added plant", () => {
    expect(askAboutBlueberry(true).text).toMatch(/^Water blueberry/);
  });

  it("does not know an unpublished plant", () => {
    expect(askAboutBlueberry(false).responseType).toBe("unknown");
  });
});

describe("a problem answer", () => {
  it("numbers the steps for a named problem", () => {
    expect(askQuestion("How do I get rid of aphids?").text).toMatch(
      /\n1\. .+\n2\. /
    );
  });

  it("calls a problem inferred from symptoms a guess", () => {
    expect(askQuestion("holes in my leaves").text).toMatch(/^My best guess/);
  });
});

describe("an unknown answer", () => {
  const question = "Where does basil originate?";

  it("offers related questions", () => {
    expect(askQuestion(question).relatedQuestions).toHaveLength(3);
  });

  it("has the plant's guide as its first passage", () => {
    expect(askQuestion(question).passages[0]).toContain(basil.guideEn.summary);
  });
});

describe("safety advice", () => {
  it.each([
    ["My son ate a pothos leaf", /^Call a doctor or poison centre now/],
    ["My cat ate a pothos leaf", /^Call a vet or poison centre now/],
    ["ابني أكل ورقة دفلة", /^اتصل الآن بالطبيب أو بمركز السموم/],
    ["Is pothos toxic to cats?", /^If a child or pet has already eaten/],
  ])("comes first for %s", (question, expectedText) => {
    expect(askQuestion(question).text).toMatch(expectedText);
  });

  it("does not call a plant safe in an emergency", () => {
    expect(askQuestion("My cat ate basil").text).not.toContain("non-toxic");
  });
});

describe("the answer's language", () => {
  it.each([
    ["How do I water basil?", "en", "en"],
    ["How do I water basil?", "ar", "ar"],
    ["كيف أسقي الريحان؟", "en", "ar"],
    ["كيف أسقي fiddle leaf fig", "en", "ar"],
    ["How do I water ملوخية?", "en", "en"],
  ] as const)(
    "for %s with the app in %s is %s",
    (question, language, expectedLanguage) => {
      expect(askQuestion(question, { language }).language).toBe(
        expectedLanguage
      );
    }
  );

  it.each([
    [1, "كل يوم"],
    [2, "كل يومين"],
    [3, "كل 3 أيام"],
    [14, "كل 14 يومًا"],
    [100, "كل 100 يوم"],
  ])("has the Arabic plural for %i", (count, expectedText) => {
    expect(formatCount("ar", "interval", count)).toBe(expectedText);
  });
});

describe("a garden answer", () => {
  function askAboutGarden(
    question: string,
    changes: Partial<GardenSummary> = {}
  ) {
    return askQuestion(question, { garden: { ...garden, ...changes } });
  }

  it("lists the plants that are due", () => {
    expect(askAboutGarden("What needs water today?").text).toBe(
      "Today it's time to water 2 plants: Spearmint (Roof) and Fred (Hall)."
    );
  });

  it("counts the due plants that the summary omits", () => {
    expect(
      askAboutGarden("What needs water today?", {
        plantCount: 300,
        dueCount: 120,
      }).text
    ).toContain("120 plants, including");
  });

  it("names the next plant when none is due", () => {
    expect(
      askAboutGarden("What needs water today?", {
        dueCount: 0,
        plants: garden.plants.slice(2),
      }).text
    ).toMatch(/nothing needs water today\. Basil/);
  });

  it("says that an empty garden has no plants", () => {
    expect(
      askAboutGarden("What needs water today?", {
        plantCount: 0,
        dueCount: 0,
        plants: [],
      }).text
    ).toMatch(/^Your garden has no plants yet/);
  });

  it.each([
    ["When do I water my basil?", "Basil (Roof) needs water in 2 days"],
    ["When do I water my mint?", "Spearmint (Roof) is 2 days overdue"],
    ["When do I water Fred?", "Fred (Hall) needs water today"],
    ["متى أسقي ريحانتي؟", "موعد ري «ريحان» (Roof) بعد يومين"],
  ])("gives the due date for %s", (question, expectedText) => {
    expect(askAboutGarden(question).text).toContain(expectedText);
  });

  it.each([
    ["What needs water today?", "garden:due"],
    ["ما الذي يحتاج إلى ري اليوم؟", "garden:due"],
    ["What needs watering tomorrow?", "garden:upcoming"],
    ["How many plants do I have?", "garden:inventory"],
    ["ماذا أزرع هذا الشهر؟", "garden:sowing"],
  ])("reads %s as %s after a question about one plant", (question, intent) => {
    const previousSubject = askQuestion("How do I water basil?").subject;

    expect(
      askQuestion(question, { garden, previousSubject }).subject.intent
    ).toBe(intent);
  });

  it.each([
    ["What can I sow this month?", false, 10],
    ["What can I sow this month?", true, 4],
    ["أزرع إيه في فبراير؟", false, 2],
  ])(
    "suggests plants in season for %s (southern: %s)",
    (question, isSouthernHemisphere, northernMonth) => {
      const { links } = askAboutGarden(question, { isSouthernHemisphere });
      const monthLists = links.map(
        ({ catalogPlantId }) =>
          catalogPlants.find(({ id }) => id === catalogPlantId)!.sowingMonths
            .hotArid
      );

      expect(monthLists).toEqual(
        Array(6).fill(expect.arrayContaining([northernMonth]))
      );
    }
  );

  it("gives general advice without a garden summary", () => {
    expect(askQuestion("What can I sow this month?").subject.intent).toBe(
      "topic:growing-seasons"
    );
  });
});
