import { emailFormSchema, normalizeCode } from "../account";

test.each(["၀၄၂၉၁၇", "042 917", "๐๔๒๙๑๗", "ဝ၄၂၉၁၇", "042917 is your Waijai code", "0429175"])(
  "code %s is read as 042917",
  (text) => {
    expect(normalizeCode(text)).toBe("042917");
  },
);

test("an email is trimmed and lower-cased", () => {
  expect(emailFormSchema.parse({ email: " Anna@Example.com\u200b" }).email).toBe(
    "anna@example.com",
  );
});

test.each(["", "anna", "anna@", "anna@example", "an na@example.com"])(
  "email %j is rejected",
  (email) => {
    expect(emailFormSchema.safeParse({ email }).error?.issues[0]?.message).toBe("validation.email");
  },
);
