import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { SignUp } from "../../api/auth";
import { Button } from "../../components/Button";
import type { SignedOutScreenProps } from "../../navigation/signedOutTypes";
import { OnboardingStep } from "./OnboardingStep";
import { RoleChoice } from "./RoleChoice";

/** Continues as a sign-up, without a second code, when a sign-in finds no account. */
export function NoAccountScreen({ navigation, route }: SignedOutScreenProps<"NoAccount">) {
  const { t } = useTranslation();
  const [role, setRole] = useState<SignUp["role"]>("family");
  const footer = (
    <>
      <Button
        size="large"
        label={t("noAccount.create")}
        onPress={() => navigation.navigate("ChatLanguage", { ...route.params, role })}
      />
      <Button
        variant="ghost"
        label={t("noAccount.changeEmail")}
        onPress={() => navigation.popTo("Email", {})}
      />
    </>
  );
  return (
    <OnboardingStep title={t("noAccount.title")} message={t("noAccount.message")} footer={footer}>
      <RoleChoice value={role} onChange={setRole} />
    </OnboardingStep>
  );
}
