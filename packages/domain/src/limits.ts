const MEBIBYTE = 1024 * 1024

export const LIMITS = {
  titleLength: 120,
  textLength: 2000,
  emailLength: 254,
  passwordLength: { min: 10, max: 128 },
  codeDigits: 8,
  weight: { min: 1, max: 10 },
  maxRating: { min: 2, max: 10 },
  passThreshold: { min: 0, max: 100 },
  sectionsPerTemplate: 200,
  criteriaPerTemplate: 1000,
  branchesPerUser: 2000,
  photosPerOwner: 10,
  photoLongSide: 1600,
  photoQuality: 0.7,
  photoBytes: 15 * MEBIBYTE,
  photoPixels: 50_000_000,
  bodyBytes: MEBIBYTE,
  /** Fits the largest template, or the largest visit's answers, at four bytes a character. */
  largeBodyBytes: 16 * MEBIBYTE,
  pageSize: { default: 50, max: 200 },
} as const
