import { useTranslation } from "react-i18next";

import type { SignedOutScreenProps } from "../../navigation/signedOutTypes";
import { DeletionEffects } from "../common/DeletionEffects";
import { EmailStep } from "./EmailStep";

export function DeletionRequestScreen({ navigation }: SignedOutScreenProps<"DeletionRequest">) {
  const { t } = useTranslation();
  return (
    <EmailStep
      purpose="deletion"
      title={t("deletion.title")}
      message={t("deletion.byCode")}
      onCodeSent={(email) => navigation.navigate("DeletionCode", { email })}
    >
      <DeletionEffects hasSubscriptionWarning />
    </EmailStep>
  );
}
