import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useSession } from "../../auth/useSession";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { EmailAddress } from "../../components/EmailAddress";
import { IconTile } from "../../components/IconTile";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import type { SignedOutScreenProps } from "../../navigation/signedOutTypes";
import { FailureNotice } from "./FailureNotice";
import { OnboardingStep } from "./OnboardingStep";
import { useAttempt } from "./useAttempt";

const ROLE_ICONS = { family: "home", helper: "briefcase", admin: "shield-checkmark" } as const;

/** Explains that a sign-up's address already has an account with another role. */
export function ExistingAccountScreen({
  navigation,
  route,
}: SignedOutScreenProps<"ExistingAccount">) {
  const { t } = useTranslation();
  const { result, signUp } = route.params;
  const { role, email } = result.me;
  const { signIn, revokeToken } = useSession();
  const { runAttempt, isPending, failure } = useAttempt();

  // A sign-in replaces the whole navigator, which sends no such event.
  useEffect(
    () => navigation.addListener("beforeRemove", () => void revokeToken(result.token)),
    [navigation, revokeToken, result.token],
  );

  const footer = (
    <>
      <FailureNotice failure={failure} />
      <Button
        size="large"
        label={t("existingAccount.open")}
        isLoading={isPending}
        onPress={() => runAttempt(() => signIn(result))}
      />
      <Button
        variant="ghost"
        label={t("noAccount.changeEmail")}
        onPress={() => navigation.replace("Email", { signUp })}
      />
    </>
  );
  return (
    <OnboardingStep
      title={t("existingAccount.title")}
      message={t(`existingAccount.message.${signUp.role}`)}
      footer={footer}
    >
      <Card>
        <Row gap="md">
          <IconTile icon={ROLE_ICONS[role]} tone="primary" size={44} />
          <Column isFlexible>
            <Text variant="bodyStrong">{t(`roles.${role}`)}</Text>
            {email && <EmailAddress email={email} />}
          </Column>
        </Row>
      </Card>
    </OnboardingStep>
  );
}
