import { join } from "node:path";

import { COLORS } from "@akin/mobile/constants/colors";
import { LOGO_PATHS, LOGO_VIEW_BOX_SIZE } from "@akin/mobile/constants/logo";

import { REPOSITORY_DIRECTORY } from "../runner/paths";
import { launchChromium } from "./chromium";

const IMAGE_SIZE = 1024;
const OUTPUT_DIRECTORY = join(REPOSITORY_DIRECTORY, "mobile", "assets", "images");

// Android masks an adaptive icon, and its splash icon, to about the central 60%.
const ICON_SCALE = 0.64;
const ADAPTIVE_SCALE = 0.42;
const SPLASH_SCALE = 0.7;

interface ImageDefinition {
  /** The colors of the upper and the lower stroke. */
  strokeColors: [string, string];
  /** The logo's width as a fraction of the image's. */
  scale: number;
  background?: string;
}

const { light, dark } = COLORS;
const ON_PRIMARY_COLORS: [string, string] = [light.onPrimary, dark.primary];

const IMAGES: Record<string, ImageDefinition> = {
  icon: {
    strokeColors: ON_PRIMARY_COLORS,
    scale: ICON_SCALE,
    background: `linear-gradient(#22736C, ${light.primary} 55%, #16524D)`,
  },
  "icon-dark": {
    strokeColors: [dark.onSurface, dark.primary],
    scale: ICON_SCALE,
    background: `linear-gradient(${dark.surfaceContainer}, ${dark.surface})`,
  },
  "icon-tinted": { strokeColors: ["#FFFFFF", "#B4B4B4"], scale: ICON_SCALE, background: "#000000" },
  "adaptive-foreground": { strokeColors: ON_PRIMARY_COLORS, scale: ADAPTIVE_SCALE },
  "adaptive-monochrome": { strokeColors: ["#FFFFFF", "#FFFFFF"], scale: ADAPTIVE_SCALE },
  splash: { strokeColors: [light.primary, light.primary], scale: SPLASH_SCALE },
  "splash-dark": { strokeColors: [dark.primary, dark.primary], scale: SPLASH_SCALE },
};

function buildPage({ strokeColors, scale, background = "none" }: ImageDefinition): string {
  const paths = LOGO_PATHS.map(
    (path, index) => `<path d="${path}" fill="${strokeColors[index]}"/>`
  );
  return `
    <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
      <svg width="${IMAGE_SIZE * scale}" viewBox="0 0 ${LOGO_VIEW_BOX_SIZE} ${LOGO_VIEW_BOX_SIZE}">
        ${paths.join("")}
      </svg>
    </body>`;
}

const browser = await launchChromium();
try {
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const [name, image] of Object.entries(IMAGES)) {
    await page.setContent(buildPage(image));
    await page.screenshot({
      path: join(OUTPUT_DIRECTORY, `${name}.png`),
      omitBackground: image.background === undefined,
    });
  }
} finally {
  await browser.close();
}
