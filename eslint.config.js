const { readdirSync } = require("node:fs");
const { dirname } = require("node:path");

const expoConfig = require("eslint-config-expo/flat");
const i18next = require("eslint-plugin-i18next");
const { defineConfig, globalIgnores } = require("eslint/config");
const typescriptEslint = require("typescript-eslint");

const SOURCE_DIRECTORY = dirname(require.resolve("./mobile/src/App.tsx"));
// A layer may import values and types only from the layers after it.
const APP_LAYERS = [
  ["navigation"],
  ["screens"],
  ["calls", "notifications", "realtime", "offline", "auth"],
  ["store"],
  ["api"],
  ["components"],
  ["theme", "i18n"],
  ["domain"],
  ["adapters"],
];
// The type modules that a lower layer may import from a higher one.
const SHARED_TYPE_MODULES = { api: ["types.ts"], navigation: ["types.ts", "signedOutTypes.ts"] };
// A directory of screens/ may import only from those after it. An unlisted one may import from
// every listed one.
const SCREEN_AREAS = [
  "settings",
  "onboarding",
  "more",
  "subscription",
  "moderation",
  "reviews",
  "shortlist",
  "profile",
  "discover",
  "jobs",
  "support",
  "chats",
  "interviews",
  "calls",
  "tasks",
  "hires",
  "pay",
  "agreement",
  "calendar",
  "offers",
  "dayLog",
  "guide",
  "references",
  "safety",
  "notifications",
  "common",
];
const TEST_FILES = ["**/__tests__/**", "**/test-utils/**"];
const TEXT_PROP_PATTERN = "/^(title|subtitle|message|placeholder|hint|description|.*[lL]abel)$/";
const CACHE_WRITE_MESSAGE = "The endpoint writes and invalidates the cache, not a screen.";

const layerZones = APP_LAYERS.slice(1).flatMap((directories, index) =>
  ["App.tsx", ...APP_LAYERS.slice(0, index + 1).flat()].map((higherLayer) => ({
    target: directories,
    from: higherLayer,
    except: SHARED_TYPE_MODULES[higherLayer] ?? [],
    message: "A layer imports only from the layers after it in APP_LAYERS.",
  })),
);

const screenZones = readdirSync(`${SOURCE_DIRECTORY}/screens`).map((area) => ({
  target: `screens/${area}`,
  from: "screens",
  except: [...new Set([area, ...SCREEN_AREAS.slice(SCREEN_AREAS.indexOf(area) + 1)])],
  message: `screens/${area} imports only from the directories after it in SCREEN_AREAS. Move shared code to screens/common.`,
}));

module.exports = defineConfig([
  globalIgnores(["backend/", "build/", "**/.expo/", "**/coverage/", "mobile/src/api/schema.d.ts"]),
  expoConfig,
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.recommended.map(({ rules }) => rules)),
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
      // The type checker covers these, much faster.
      "import/namespace": "off",
      "import/no-unresolved": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["mobile/src/**"],
    ignores: TEST_FILES,
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        { basePath: SOURCE_DIRECTORY, zones: [...layerZones, ...screenZones] },
      ],
      "@typescript-eslint/no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: "(^|/)(dev|test-utils)(/|$)",
              message: "Production code must not import dev tooling.",
            },
            { regex: "adapters/native", message: "Only entry points import real adapters." },
          ],
        },
      ],
    },
  },
  {
    files: ["mobile/src/**/*.tsx"],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      "i18next/no-literal-string": ["error", { words: { exclude: [/^\P{L}+$/u] } }],
      "no-restricted-syntax": [
        "error",
        ...[
          `JSXAttribute[name.name=${TEXT_PROP_PATTERN}]`,
          `Property[key.name=${TEXT_PROP_PATTERN}]`,
        ].map((parent) => ({
          selector: `${parent} > Literal.value[value=/^[A-Z]|[a-z] [a-z]/]`,
          message: "Text that users see comes from the catalogues.",
        })),
      ],
    },
  },
  {
    files: ["mobile/src/screens/**", "mobile/src/navigation/**"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [{ regex: "/api/(client|tags)$", message: CACHE_WRITE_MESSAGE }] },
      ],
      "no-restricted-properties": [
        "error",
        ...["invalidateTags", "updateQueryData", "upsertQueryData", "upsertQueryEntries"].map(
          (property) => ({ property, message: CACHE_WRITE_MESSAGE }),
        ),
      ],
    },
  },
  // Playwright's fixtures call a function named use.
  { files: ["e2e/**"], rules: { "react-hooks/rules-of-hooks": "off" } },
]);
