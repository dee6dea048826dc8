import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { toApiError } from "../../adapters/apiErrors";
import { accountToolsApi } from "../../api/accountTools";
import { Notice } from "../../components/Notice";
import { Text } from "../../components/Text";
import { emailFormSchema, getEmailErrorKey } from "../../domain/account";
import { EmailField } from "../common/EmailField";
import { FormSheet } from "../common/FormSheet";

interface Props {
  userId: string;
  name: string;
  onClose: () => void;
}

export function RecoverySheet({ userId, name, onClose }: Props) {
  const { t } = useTranslation();
  const [startRecovery, { error }] = accountToolsApi.useStartRecoveryMutation();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: "" },
  });

  const submitForm = handleSubmit(async ({ email }) => {
    const result = await startRecovery({ userId, email });
    if (!result.error) return onClose();
    const errorKey = getEmailErrorKey(toApiError(result.error));
    if (errorKey) setError("email", { message: errorKey });
  });

  return (
    <FormSheet
      title={t("recovery.title")}
      submitLabel={t("recovery.start")}
      hasChanges={formState.isDirty}
      error={getEmailErrorKey(toApiError(error)) ? undefined : error}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <EmailField
        control={control}
        label={t("emailChange.newEmail")}
        isOwnAddress={false}
        onSubmit={submitForm}
      />
      <Notice message={t("recovery.warning", { name })} />
      <Text variant="caption" color="textMuted">
        {t("recovery.effects")}
      </Text>
    </FormSheet>
  );
}
