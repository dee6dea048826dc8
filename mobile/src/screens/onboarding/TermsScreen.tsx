import { useTranslation } from "react-i18next";

import { toApiError } from "../../adapters/apiErrors";
import type { SignUp } from "../../api/auth";
import { Button } from "../../components/Button";
import { Text } from "../../components/Text";
import type { SignedOutScreenProps } from "../../navigation/signedOutTypes";
import { useAppSelector } from "../../store/hooks";
import { KeyPoints } from "../common/KeyPoints";
import { LegalLinks } from "../common/LegalLinks";
import { FailureNotice } from "./FailureNotice";
import { OnboardingStep } from "./OnboardingStep";
import { useAttempt } from "./useAttempt";
import { useSignIn } from "./useAuthRequests";

const COMMON_POINTS = [
  { name: "direct", icon: "people", tone: "blue" },
  { name: "respect", icon: "heart", tone: "primary" },
] as const;

const POINTS_BY_ROLE = {
  family: [{ name: "subscription", icon: "eye", tone: "teal" }, ...COMMON_POINTS],
  helper: [
    { name: "free", icon: "wallet", tone: "teal" },
    { name: "private", icon: "lock-closed", tone: "purple" },
    ...COMMON_POINTS,
  ],
} as const;

export function TermsScreen({ navigation, route }: SignedOutScreenProps<"Terms">) {
  const { t } = useTranslation();
  const { role, chatLang, credentials } = route.params;
  const uiLang = useAppSelector((state) => state.preferences.uiLang);
  const signIn = useSignIn();
  const { runAttempt, isPending, failure } = useAttempt();

  async function acceptTerms() {
    const signUp: SignUp = { role, uiLang, chatLang, hasAcceptedTerms: true };
    if (!credentials) return navigation.navigate("Email", { signUp });
    try {
      await signIn({ ...credentials, signUp });
    } catch (error) {
      if (toApiError(error)?.status !== 401) throw error;
      // The code or token expired while the user was reading.
      navigation.navigate("Email", { signUp });
    }
  }

  const footer = (
    <>
      <FailureNotice failure={failure} />
      <Text variant="footnote" color="textMuted" align="center">
        {t("terms.declaration")}
      </Text>
      <Button
        size="large"
        label={t("terms.accept")}
        isLoading={isPending}
        onPress={() => runAttempt(acceptTerms)}
      />
    </>
  );
  return (
    <OnboardingStep
      step="terms"
      title={t("terms.title")}
      message={t("terms.message")}
      footer={footer}
    >
      <KeyPoints
        points={POINTS_BY_ROLE[role].map(({ name, ...point }) => ({
          ...point,
          title: t(`terms.${name}.title`),
          description: t(`terms.${name}.description`),
        }))}
      />
      <LegalLinks pageNames={["terms", "privacy"]} />
    </OnboardingStep>
  );
}
