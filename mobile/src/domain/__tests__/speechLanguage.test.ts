import { chooseSpeechLanguage } from "../speechLanguage";

test.each([
  ["สวัสดี", "en", "th"],
  ["Hello", "my", "en"],
  ["15,000", "th", "th"],
  ["Bonjour", "fr", "fr"],
] as const)(
  "%s from a sender set to %s is spoken in %s",
  (text, senderLanguage, expectedLanguage) => {
    expect(chooseSpeechLanguage(text, senderLanguage)).toBe(expectedLanguage);
  },
);
