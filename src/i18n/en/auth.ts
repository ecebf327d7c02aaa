import { SIGN_IN_CODE_LIFETIME_MINUTES } from "@gharsa/domain";

export const auth = {
  offline: "You are offline. Connect to the internet to sign in.",
  welcome: {
    title: "Always know\nwhen to water",
    speech: "Rain tomorrow, so the basil can wait!",
    features: {
      weather: "Reminders that follow your weather",
      guides: "Care guides for balcony, roof and home",
      history: "A record of every leaf and harvest",
    },
    action: "Continue with e-mail",
  },
  email: {
    title: "What’s your e-mail?",
    message: "We’ll send you a code to sign in.\nNo password needed.",
    label: "E-mail address",
    hint: "New here? This creates your account.",
    action: "Send code",
  },
  code: {
    title: "Check your inbox",
    message: "Enter the six digits that we sent to\n{{email}}",
    label: "Sign-in code",
    hint: `It works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. No mail? Look in your spam.`,
    action: "Sign in",
    resend: "Send a new code",
    resendCountdown: "New code in {{duration}}",
    deliveries: {
      resent: "A new code is on its way. Earlier ones no longer work.",
      rateLimited:
        "It was too soon to send another code. Use the last one that you received.",
    },
    changeAddress: "Change address",
  },
  onboarding: {
    progress: "Step {{stepNumber}} of {{stepCount}}",
    continue: "Continue",
    skip: "Not now",
    loading: "Getting things ready…",
    name: {
      title: "Hello, I’m Rayhan",
      message: "I’ll help you look after your plants.\nWhat shall I call you?",
      hint: "Signed in as {{email}}",
      signOut: "Sign out",
    },
    language: {
      title: "Choose your language",
      message: "You can change it in Profile at any time.",
    },
    location: {
      title: "Where is your garden?",
      message:
        "Heat brings watering forward, and rain puts it off. I only need your area, never your address.",
      search: "Search for my city",
      change: "Choose another city",
    },
    reminders: {
      title: "Never miss a watering",
      message:
        "One reminder at 8:00, only on mornings when a plant needs water.",
      previewTime: "8:00",
      previewPlants: "Basil, Mint, Lemon",
      action: "Turn on reminders",
      finish: "Go to my garden",
    },
  },
} as const;
