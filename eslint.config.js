const expoConfig = require("eslint-config-expo/flat");
const i18next = require("eslint-plugin-i18next");
const { defineConfig, globalIgnores } = require("eslint/config");
const typescriptEslint = require("typescript-eslint");

// A layer may import values only from the layers after it.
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
const TEST_FILES = ["**/__tests__/**", "**/test-utils/**"];
const TEXT_PROP_PATTERN = "/^(title|subtitle|message|placeholder|hint|description|.*[lL]abel)$/";
const CACHE_WRITE_MESSAGE = "The endpoint writes and invalidates the cache, not a screen.";

const layerConfigs = APP_LAYERS.map((directories, index) => {
  const higherLayers = APP_LAYERS.slice(0, index).flat();
  const patterns = [
    {
      regex: "(^|/)(dev|test-utils)(/|$)",
      message: "Production code must not import dev tooling.",
    },
    { regex: "adapters/native", message: "Only entry points import real adapters." },
    {
      regex: `^(\\.\\./)+(App|${higherLayers.join("|")})(/|$)`,
      allowTypeImports: true,
      message: "Imports run downward only.",
    },
  ];
  return {
    files: directories.map((directory) => `mobile/src/${directory}/**`),
    ignores: TEST_FILES,
    // Adapter interfaces share file names with the layers that use them.
    rules: {
      "@typescript-eslint/no-restricted-imports": [
        "error",
        { patterns: directories[0] === "adapters" ? patterns.slice(0, 2) : patterns },
      ],
    },
  };
});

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
  ...layerConfigs,
  {
    files: ["mobile/src/**"],
    ignores: TEST_FILES,
    rules: { "import/no-cycle": ["error", { ignoreExternal: true }] },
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
