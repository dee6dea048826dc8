import { useTranslation } from "react-i18next";

import { Notice } from "../../components/Notice";
import type { ScreenProps } from "../../navigation/types";
import { EmailStep } from "../onboarding/EmailStep";

export function ChangeEmailScreen({ navigation }: ScreenProps<"ChangeEmail">) {
  const { t } = useTranslation();
  return (
    <EmailStep
      purpose="emailChange"
      title={t("emailChange.title")}
      message={t("emailChange.message")}
      fieldLabel={t("emailChange.newEmail")}
      onCodeSent={(sentCode) => navigation.navigate("ChangeEmailCode", { sentCode })}
    >
      <Notice tone="neutral" icon="information-circle-outline" message={t("emailChange.effects")} />
    </EmailStep>
  );
}
