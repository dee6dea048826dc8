import { useTranslation } from "react-i18next";

import { meApi } from "../../api/me";
import { useToast } from "../../components/Toast";
import type { ScreenProps } from "../../navigation/types";
import { CodeStep } from "../onboarding/CodeStep";

export function ChangeEmailCodeScreen({ navigation, route }: ScreenProps<"ChangeEmailCode">) {
  const { sentCode } = route.params;
  const { t } = useTranslation();
  const showToast = useToast();
  const [changeEmail] = meApi.useChangeEmailMutation();

  async function submitCode(code: string) {
    await changeEmail({ email: sentCode.email, code }).unwrap();
    showToast(t("emailChange.done"));
    navigation.popToTop();
  }

  return (
    <CodeStep
      purpose="emailChange"
      sentCode={sentCode}
      onResent={(newCode) => navigation.setParams({ sentCode: newCode })}
      onSubmit={submitCode}
    />
  );
}
