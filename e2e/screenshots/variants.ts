import type { ViewportSize } from "@playwright/test";

import type { UiLanguage } from "../../mobile/src/api/types";
import { UI_LANGUAGES } from "../../mobile/src/domain/languages";

export interface Variant {
  name: string;
  language: UiLanguage;
  viewport?: ViewportSize;
  colorScheme?: "dark";
  hasLargeText?: boolean;
}

export const DEFAULT_VIEWPORT = { width: 390, height: 844 };
const NARROW_VIEWPORT = { width: 320, height: 640 };

export const SMALL_PHONE_VARIANT: Variant = {
  name: "my-360",
  language: "my",
  viewport: { width: 360, height: 640 },
};

const VARIANTS: Variant[] = [
  ...UI_LANGUAGES.map((language) => ({ name: language, language })),
  { name: "en-dark", language: "en", colorScheme: "dark" },
  SMALL_PHONE_VARIANT,
  { name: "my-320", language: "my", viewport: NARROW_VIEWPORT },
  { name: "ja-320", language: "ja", viewport: NARROW_VIEWPORT },
  // `doubleTextSize` cannot be undone, so this variant is last.
  { name: "en-large-text", language: "en", hasLargeText: true },
];

const selectedNames = process.env.SCREENSHOT_VARIANTS?.split(",");

export const SELECTED_VARIANTS = VARIANTS.filter(
  ({ name }) => selectedNames?.includes(name) ?? true,
);
