export const LOGO_VIEW_BOX_SIZE = 100;

/** The two strokes of "≈", as a broad-nib pen draws them: thick on the descent, thin at the ends. */
export const LOGO_PATHS = [
  "M4 42C10 25 20 17 33 17C47 17 56 31 69 31C79 31 86 26 92 18L96 21C90 38 80 46 67 46C53 46 44 32 31 32C21 32 14 37 8 45Z",
  "M4 79C10 62 20 54 33 54C47 54 56 68 69 68C79 68 86 63 92 55L96 58C90 75 80 83 67 83C53 83 44 69 31 69C21 69 14 74 8 82Z",
] as const;
