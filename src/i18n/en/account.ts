export const account = {
  sections: { community: "Community", data: "Privacy and data" },
  consoleHints: {
    store: "Orders, products and delivery cities",
    moderator: "Reports, suspensions and challenges",
    editor: "Catalogue, daily tips and badges",
  },
  achievementsHint: "Points, streak and badges",
  export: {
    title: "Export my garden",
    hint: "One file, yours to keep",
    message:
      "Your spaces, plants, care logs and growth entries in one JSON file, with links to your uploaded photos. It works offline too.",
    incomplete:
      "Your garden has not finished downloading to this phone, so the file may miss some of it.",
    action: "Save or share the file",
  },
  deletion: {
    title: "Delete account",
    warning: "This deletes {{email}} for good. It cannot be undone.",
    removedTitle: "What goes",
    keptTitle: "What stays",
    items: {
      garden: {
        title: "Your garden",
        message: "Spaces, plants, care logs, growth entries and photos",
      },
      community: {
        title: "Your place in the community",
        message: "Posts, comments, likes, follows, points and badges",
      },
      profile: {
        title: "Your profile and chat",
        message: "Name, e-mail address, city and your chat with Rayhan",
      },
      openOrders: {
        title: "Orders not yet on their way",
        message: "They are cancelled, and your cart is emptied",
      },
      orderRecords: {
        title: "The store’s record of your orders",
        message:
          "Items, totals and city, without your name, phone, address or notes",
      },
      reports: {
        title: "Reports and staff records",
        message: "Without your name or account",
      },
      marker: {
        title: "A note that the account was deleted",
        message: "Only its random id and the date",
      },
    },
    otherPhones:
      "Your data is erased from this phone now, and from other signed-in phones when Gharsa next connects there. On a phone where you signed out, uninstall Gharsa.",
    offline: "You are offline. Connect to delete your account.",
    action: "Delete my account",
    confirmTitle: "Delete your account for good?",
    confirmMessage:
      "Your garden, photos and posts cannot be brought back afterwards.",
    confirm: "Yes, delete it",
    blockedTitle: "An order is on its way",
    viewOrders: "View my orders",
    done: "Your account has been deleted",
  },
  about: {
    title: "About Gharsa",
    hint: "Privacy, community rules and credits",
    tagline: "Know when to water, whatever the weather.",
    version: "Version {{version}}",
    rules: "Community rules",
  },
  privacy: {
    title: "Privacy notice",
    hint: "What is kept, and who sees it",
    summary: "Gharsa has no ads, no analytics and no tracking.",
    operator: "Gharsa is run by {{name}}",
    contact: "For questions about your data, write to {{email}}",
    noMailApp: "No mail app opened. Write to this address from your mailbox.",
    topics: {
      account: {
        title: "Your account",
        message:
          "We keep your e-mail address, name, profile photo, language and time zone on Google’s Firebase. Sign-in codes reach you through a mail provider. To stop abuse, requests are counted for a short time under a scrambled form of your account, e-mail or IP address, and the servers keep technical logs.",
      },
      garden: {
        title: "Your garden",
        message:
          "Spaces, plants, care logs and growth entries are saved on your phone and in your account. Other gardeners and staff cannot open them in the app. Reminders are scheduled on your phone.",
      },
      location: {
        title: "Your location",
        message:
          "It is read only when you ask, and rounded to about 11 km before it leaves your phone. It is saved in your account. The weather provider receives that rounded position and nothing else about you.",
      },
      photos: {
        title: "Your photos",
        message:
          "Location and camera details are removed before a photo is stored. Each photo has a long, random link, and anyone who has that link can see it.",
      },
      assistant: {
        title: "Your chat with Rayhan",
        message:
          "The chat is saved in your account, and our server reads a summary of your garden to answer. If an AI model is available and you allow it, its server receives your message, your photo, and the plant and symptoms you picked. If you report an answer, moderators see it with your question.",
      },
      community: {
        title: "The community",
        message:
          "Signed-in gardeners can see your name, profile photo, posts, comments, likes, follows, challenges, points, streak and badges. Only you see whom you block. Moderators see hidden posts and comments, and reports, which are stored with the account that made them.",
      },
      orders: {
        title: "Your orders",
        message:
          "Store operators see the name, phone number, address and notes on an order. You pay cash on delivery, so no card details are collected.",
      },
      choices: {
        title: "Your choices",
        message:
          "In Profile you can export your garden or delete your account. After a deletion we keep only the account’s random id and the date, and orders, reports and staff records without your personal details. Server logs and backups last until they expire. Signing out leaves your garden on the phone.",
      },
    },
  },
  credits: {
    title: "Credits",
    hint: "Photos, city data, font and icons",
    sources: {
      content: {
        title: "Guides and illustrations",
        message:
          "Written and drawn by an AI model. No horticulturist has checked them.",
      },
      cities: { title: "GeoNames", message: "City data, under CC BY 4.0" },
      font: {
        title: "Readex Pro",
        message: "Font, under the SIL Open Font License",
      },
      icons: { title: "Ionicons", message: "Icons, under the MIT License" },
    },
    photosTitle: "Catalogue photos",
    photosHint:
      "Each photo’s author, licence and file. The built-in catalogue’s photos come from Wikimedia Commons.",
  },
} as const;
