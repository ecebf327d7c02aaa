export const profile = {
  sections: { garden: "Garden", account: "Account" },
  roles: {
    store: "Store operator",
    moderator: "Community moderator",
    editor: "Content editor",
  },
  statistics: { plants: "Plants", careDays: "Care days", streak: "Streak" },
  name: {
    title: "Edit name",
    label: "Your name",
    hint: "Other gardeners see it on your posts and on the leaderboard.",
  },
  language: {
    title: "Language",
    restartNotice: "Gharsa restarts to change its language. Nothing is lost.",
  },
  location: {
    title: "City",
    notSet: "Not set, so watering ignores the weather",
    coordinates: "Near {{coordinates}}",
    current: "Watering follows the weather here",
    useDevice: "Use my location",
    failures: {
      denied: "Location access is off. Search for your city instead.",
      unavailable:
        "Your phone could not find its location. Search for your city instead.",
    },
  },
  citySearch: {
    label: "Search for a city",
    promptTitle: "Find your city",
    promptMessage:
      "Type its name in English or Arabic. The nearest town will do.",
    noResultsTitle: "No city matches “{{query}}”",
    noResultsMessage: "Check the spelling, or try the nearest large city.",
    startOver: "Search again",
    errorTitle: "The search did not work",
    offlineTitle: "You are offline",
    offlineMessage: "Connect to the internet to search for a city.",
    credit: "City data from GeoNames (CC BY 4.0)",
  },
  climate: {
    title: "Climate",
    message: "It decides which months the catalogue suggests for sowing.",
    automatic: "Automatic",
    automaticValue: "{{climate}} (automatic)",
    automaticHint: "Follows your city. Now: {{climate}}",
    names: {
      hotArid: "Hot and dry",
      mediterranean: "Mediterranean",
      temperate: "Temperate",
    },
    hints: {
      hotArid: "Fierce summers, as in Cairo or Riyadh",
      mediterranean: "Mild, wet winters, as in Amman or Tunis",
      temperate: "Frosty winters, as in London or Berlin",
    },
  },
  reminders: {
    title: "Watering reminders",
    hint: "At 8:00, when a plant is due",
    denied:
      "Notifications are off. Overdue plants still get a badge in your garden.",
  },
  sync: {
    title: "Sync",
    syncedTitle: "Everything is synced",
    syncedMessage: "Every change made on this phone is saved in your account.",
    pendingCount_one: "{{count}} change waiting to sync",
    pendingCount_other: "{{count}} changes waiting to sync",
    rejectedCount_one: "{{count}} change could not sync",
    rejectedCount_other: "{{count}} changes could not sync",
    hints: {
      pending: "Saved on this phone, and sent as soon as possible.",
      rejected: "Refused by the server, but still on this phone.",
    },
    failed: "The server could not be reached. We will keep trying.",
    unlistedCount_one: "And {{count}} more",
    unlistedCount_other: "And {{count}} more",
    collections: {
      profile: "Your profile",
      spaces: "Space",
      plants: "Plant",
      careLogs: "Care log",
      growthEntries: "Growth entry",
    },
    photoTargets: { avatar: "Profile photo", growthEntry: "Plant photo" },
    kinds: {
      create: "Added",
      update: "Edited",
      delete: "Deleted",
      upload: "To be uploaded",
    },
    remove: "Remove",
    removeItem: "Remove {{title}}",
  },
  signOut: {
    action: "Sign out",
    title: "Sign out of Gharsa?",
    confirm: "Yes, sign out",
    message:
      "Your garden is saved in your account. Reminders on this phone stop until you sign in again.",
    unsyncedMessage_one:
      "{{count}} change has not synced. It stays on this phone only, until you sign in here again as {{email}}.",
    unsyncedMessage_other:
      "{{count}} changes have not synced. They stay on this phone only, until you sign in here again as {{email}}.",
  },
} as const;
