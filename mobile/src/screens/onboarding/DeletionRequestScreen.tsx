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
      onCodeSent={(sentCode) => navigation.navigate("DeletionCode", { sentCode })}
    >
      <DeletionEffects hasSubscriptionWarning />
    </EmailStep>
  );
}
