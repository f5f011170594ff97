/** The `localStorage` key of the text scale that a screenshot imitates. */
export const FONT_SCALE_KEY = "preview-font-scale";
