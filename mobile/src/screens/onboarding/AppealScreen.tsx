import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/Button";
import { TextField } from "../../components/TextField";
import { MAX_MESSAGE_LENGTH, messageField } from "../../domain/messageHistory";
import { formatInteger } from "../../domain/numbers";
import { trimText } from "../../domain/scripts";
import type { SignedOutScreenProps } from "../../navigation/signedOutTypes";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { signInChanged } from "../../store/signInSlice";
import { OnboardingStep } from "./OnboardingStep";

/** The text is in the store, so that going back does not lose it. */
export function AppealScreen({ navigation }: SignedOutScreenProps<"Appeal">) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const text = useAppSelector((state) => state.signIn.appealText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isValid = messageField.safeParse(text).success;
  const error =
    trimText(text) === ""
      ? t("appeal.required")
      : t("chat.tooLong", { limit: formatInteger(MAX_MESSAGE_LENGTH) });

  return (
    <OnboardingStep
      title={t("appeal.title")}
      message={t("appeal.message")}
      footer={
        <Button
          size="large"
          label={t("common.continue")}
          onPress={() => (isValid ? navigation.navigate("AppealRequest") : setIsSubmitted(true))}
        />
      }
    >
      <TextField
        multiline
        label={t("appeal.label")}
        value={text}
        error={isSubmitted && !isValid ? error : undefined}
        onChangeText={(appealText) => dispatch(signInChanged({ appealText }))}
      />
    </OnboardingStep>
  );
}
