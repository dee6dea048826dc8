/** Replaces the libraries that need a phone, and removes the `Intl` APIs that Hermes lacks. */
import { cleanupAsync, configure } from "@testing-library/react-native/pure";
import { setUpTests } from "react-native-reanimated";

for (const name of ["PluralRules", "RelativeTimeFormat", "Segmenter", "ListFormat"]) {
  Reflect.deleteProperty(Intl, name);
}

setUpTests();
configure({ asyncUtilTimeout: 10_000 });
// The library's own hook yields first, which lets timers and responses update a screen outside `act`.
afterEach(cleanupAsync);

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-crypto", () => ({
  ...jest.requireActual("expo-crypto"),
  randomUUID: () => jest.requireActual("node:crypto").randomUUID(),
}));
jest.mock("expo-font", () => ({
  ...jest.requireActual("expo-font"),
  useFonts: () => [true, null],
}));
jest.mock("expo-image", () => ({
  Image: Object.assign(
    (props: object) => jest.requireActual("react").createElement("Image", props),
    { prefetch: jest.fn(), clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
  ),
}));
jest.mock("expo-video", () => jest.requireActual("./fakes/expoVideo"));
jest.mock("@react-native-vector-icons/ionicons", () => ({ Ionicons: "Icon" }));
