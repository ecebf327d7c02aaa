export const editorErrors = {
  editConflict:
    "Not saved: there is a newer edit. Your changes are still here. Press Save to review it.",
  pairedPlantMissing:
    "One of the neighbours is not in the server’s catalogue. Remove it and save again.",
  plantPhotoMissing:
    "One of the photos is no longer stored. Remove it and add it again.",
  tipDateTaken:
    "Another tip already has that date. Choose another day, or move that tip first.",
} as const;
