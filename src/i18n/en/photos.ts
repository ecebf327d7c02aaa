export const photos = {
  add: "Add a photo",
  change: "Change photo",
  remove: "Remove photo",
  preparing: "Preparing your photo",
  pending: "Waiting to upload",
  rejected: "Photo not uploaded",
  reviewRejection: "Review",
  loadFailed: "This photo could not be loaded. Check your connection.",
  sources: {
    camera: "Take a photo",
    gallery: "Choose from gallery",
    galleryLimit_one: "{{count}} photo",
    galleryLimit_other: "Up to {{count}} photos",
    recovered: "Use your last selection",
    recoveredHint: "Gharsa restarted while you were choosing",
  },
  permission: {
    rationale: {
      title: "Gharsa needs your camera",
      message:
        "It is on only while you take a photo, and your location is never saved in the photo.",
    },
    continue: "Continue",
    cameraDenied: {
      title: "Camera access is off",
      message:
        "Choose a photo from your gallery, or allow the camera in Settings.",
    },
    galleryDenied: {
      title: "Photo access is off",
      message: "Take a new photo, or allow your photos in Settings.",
    },
    bothDenied: {
      title: "Camera and photo access are off",
      message: "To add a photo, allow one of them for Gharsa in Settings.",
    },
  },
  camera: {
    shutter: "Take the photo",
    switchCamera: "Switch camera",
    flash: { off: "Flash off", auto: "Flash auto", on: "Flash on" },
    preview: "The photo you took",
    retake: "Retake",
    use: "Use photo",
    unavailable: "The camera could not start. Another app may be using it.",
  },
  viewer: {
    previous: "Previous photo",
    next: "Next photo",
    position: "{{position}} of {{total}}",
  },
  avatar: {
    title: "Profile photo",
    add: "Add a profile photo",
    change: "Change profile photo",
    removalMessage:
      "Your photo will be deleted, and your initial shown instead.",
  },
} as const;
