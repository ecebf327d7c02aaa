export const achievementsErrors = {
  challengeNotFound: "This challenge is no longer available.",
  challengeFinished: "This challenge has ended.",
  challengeCompleted:
    "You have completed this challenge, so you cannot leave it.",
  challengeHasPosts:
    "Gardeners have posted in this challenge, so it cannot be deleted. Change its last day to end it.",
} as const;
