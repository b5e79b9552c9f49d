// A browser has only its downloads, and expo-media-library throws when it is imported here.
export const HAS_PHOTO_LIBRARY = false;
