import { useTranslation } from "react-i18next";

import type { SignedOutScreenProps } from "../../navigation/signedOutTypes";
import { EmailStep } from "./EmailStep";

export function AppealRequestScreen({ navigation }: SignedOutScreenProps<"AppealRequest">) {
  const { t } = useTranslation();
  return (
    <EmailStep
      purpose="appeal"
      title={t("appeal.emailTitle")}
      message={t("appeal.emailMessage")}
      onCodeSent={(sentCode) => navigation.navigate("AppealCode", { sentCode })}
    />
  );
}
