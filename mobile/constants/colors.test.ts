import { COLORS, type ColorToken } from "./colors";

const MIN_TEXT_CONTRAST = 4.5;

const TEXT_TOKENS: ColorToken[] = [
  "onSurface",
  "onSurfaceVariant",
  "primary",
  "registerLiterary",
  "registerFamiliar",
  "registerSlang",
  "warning",
  "error",
];
const BACKGROUND_TOKENS: ColorToken[] = ["surface", "surfaceContainer", "primaryContainer"];

const TOKEN_PAIRS: [ColorToken, ColorToken][] = [
  ...TEXT_TOKENS.flatMap((text) =>
    BACKGROUND_TOKENS.map((background): [ColorToken, ColorToken] => [text, background])
  ),
  ["onPrimary", "primary"],
  ["onError", "error"],
  ["onSurface", "selectedSegment"],
  ["onSurfaceVariant", "segmentTrack"],
  ["onInverseSurface", "inverseSurface"],
  ["inversePrimary", "inverseSurface"],
];

/** WCAG 2's relative luminance of a #RRGGBB color. */
function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(["light", "dark"] as const)("all %s text has a contrast of at least 4.5", (scheme) => {
  const colors = COLORS[scheme];
  const failingPairs = TOKEN_PAIRS.filter(
    ([text, background]) => getContrast(colors[text], colors[background]) < MIN_TEXT_CONTRAST
  );
  expect(failingPairs).toEqual([]);
});
