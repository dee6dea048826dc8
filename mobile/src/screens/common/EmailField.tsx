import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormTextField } from "../../components/TextField";

interface Props {
  control: Control<{ email: string }>;
  label?: string;
  /** `isOwnAddress` lets the phone fill in its owner's address. */
  isOwnAddress?: boolean;
  onSubmit: () => unknown;
}

export function EmailField({ control, label, isOwnAddress = true, onSubmit }: Props) {
  const { t } = useTranslation();
  return (
    <FormTextField
      control={control}
      name="email"
      label={label ?? t("signIn.email")}
      icon="mail-outline"
      inputMode="email"
      autoComplete={isOwnAddress ? "email" : "off"}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="send"
      onSubmitEditing={onSubmit}
    />
  );
}
