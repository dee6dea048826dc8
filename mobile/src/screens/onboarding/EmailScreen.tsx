import { useTranslation } from "react-i18next";

import { useAdapters } from "../../adapters";
import type { GoogleSignIn } from "../../adapters/account";
import type { SignUp } from "../../api/auth";
import { Button } from "../../components/Button";
import { Divider } from "../../components/List";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import type { SignedOutScreenProps } from "../../navigation/signedOutTypes";
import { EmailStep } from "./EmailStep";
import { FailureNotice } from "./FailureNotice";
import { useAttempt } from "./useAttempt";
import { useSignIn } from "./useAuthRequests";

export function EmailScreen({ navigation, route }: SignedOutScreenProps<"Email">) {
  const { t } = useTranslation();
  const { googleSignIn } = useAdapters();
  const { email, signUp } = route.params;
  return (
    <EmailStep
      purpose="signIn"
      step={signUp && "email"}
      title={t(signUp ? "signIn.signUpTitle" : "signIn.title")}
      message={t("signIn.message")}
      initialEmail={email}
      onCodeSent={(sentCode) => navigation.navigate("Code", { sentCode, signUp })}
    >
      {googleSignIn && <GoogleOption googleSignIn={googleSignIn} signUp={signUp} />}
    </EmailStep>
  );
}

function GoogleOption({ googleSignIn, signUp }: { googleSignIn: GoogleSignIn; signUp?: SignUp }) {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const { runAttempt, isPending, failure } = useAttempt();

  async function signInWithGoogle() {
    const idToken = await googleSignIn.requestIdToken();
    if (idToken) await signIn({ idToken, signUp });
  }

  const divider = (
    <Column isFlexible>
      <Divider />
    </Column>
  );
  return (
    <>
      <Row gap="md">
        {divider}
        <Text variant="caption" color="textMuted">
          {t("signIn.or")}
        </Text>
        {divider}
      </Row>
      <Button
        variant="secondary"
        icon="logo-google"
        label={t("signIn.google")}
        isLoading={isPending}
        onPress={() => runAttempt(signInWithGoogle)}
      />
      <FailureNotice failure={failure} />
    </>
  );
}
