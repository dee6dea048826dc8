// expo-speech uses the browser's own voices.
export { speechAdapters } from "mobile/src/adapters/native/speech";
