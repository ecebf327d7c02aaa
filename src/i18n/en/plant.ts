export const plant = {
  add: "Add a plant",
  addToGarden: "Add to garden",
  added: "{{name}} added to your garden",
  needsSpace:
    "A plant needs a place to live. Add a space first, and we will carry on from here.",
  addGrowthEntry: "Add a photo or a height",
  editTitle: "Edit plant",
  diagnose: "Diagnose a problem",
  options: "Plant options",
  space: "Space",
  container: "Growing in",
  containers: {
    small: "Small pot",
    medium: "Medium pot",
    large: "Large pot",
    ground: "In the ground",
  },
  containerSizes: {
    small: "Small",
    medium: "Medium",
    large: "Large",
    ground: "Ground",
  },
  containerHints: {
    small: "A pot up to 15 cm across. It dries out fastest.",
    medium: "A pot 15 to 30 cm across.",
    large: "A pot or planter over 30 cm across.",
    ground: "A bed or open soil, which holds water longest.",
  },
  lastWatered: {
    label: "Last watered",
    never: "Not yet",
    twoDaysAgo: "2 days ago",
    earlier: "Earlier",
    date: "Date of the last watering",
  },
  nickname: "Nickname",
  plantedAt: "Planted on",
  baseDays: {
    label: "Base interval",
    hint: "Usually {{days}}. The pot and the weather adjust it.",
  },
  age: {
    today: "planted today",
    days_one: "{{count}} day old",
    days_other: "{{count}} days old",
    since: "planted {{date}}",
  },
  sun: { full: "Full sun", partial: "Partial sun", shade: "Shade" },
  sections: {
    guide: "Guide",
    companions: "Companions",
    careLog: "Care log",
    growth: "Growth",
  },
  picker: {
    search: "Search in English or العربية",
    noResultsTitle: "No plant matches “{{query}}”",
    noResultsMessage:
      "Try another name. You can also pick a similar plant and give it a nickname.",
    showAll: "Show all plants",
  },
  move: {
    action: "Move to another space",
    confirmation: "{{name}} moved to {{space}}",
  },
  archive: {
    action: "Archive",
    hint: "Keeps its history and stops reminders",
    confirmation: "{{name}} archived",
    notice: "Archived. Its history is kept, and it gets no reminders.",
  },
  restore: {
    action: "Restore",
    actionForPlant: "Restore {{name}}",
    confirmation: "{{name}} is back in {{space}}",
  },
  delete: {
    action: "Delete plant",
    title: "Delete {{name}}?",
    message:
      "Its care log, growth history and photos will be deleted too. This cannot be undone.",
  },
} as const;
