import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { IconButton } from "../../components/IconButton";
import { ProgressBar } from "../../components/ProgressBar";
import { Screen, ScrollBody } from "../../components/Screen";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { contentColumn, spacing } from "../../theme/spacing";
import { ReadStepButton } from "../profile/ReadStepButton";

const SIGN_UP_STEPS = ["chatLanguage", "terms", "email", "code"] as const;

interface Props {
  title: string;
  message: string;
  /** Shows the progress through sign-up. */
  step?: (typeof SIGN_UP_STEPS)[number];
  footer: ReactNode;
  children: ReactNode;
}

/** A signed-out screen that asks one question. */
export function OnboardingStep({ title, message, step, footer, children }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stepNumber = step ? SIGN_UP_STEPS.indexOf(step) + 1 : 0;
  const stepCount = SIGN_UP_STEPS.length;
  return (
    <Screen footer={footer}>
      <Row gap="lg" style={styles.header}>
        <IconButton icon="chevron-back" label={t("common.back")} onPress={navigation.goBack} />
        <Column isFlexible>
          {step && (
            <ProgressBar
              fraction={stepNumber / stepCount}
              label={t("onboarding.progress", { number: stepNumber, total: stepCount })}
            />
          )}
        </Column>
        <ReadStepButton sentences={[title, message]} />
      </Row>
      <ScrollBody>
        <StepHeading title={title} message={message} />
        {children}
      </ScrollBody>
    </Screen>
  );
}

export function StepHeading({ title, message }: Pick<Props, "title" | "message">) {
  return (
    <Column gap="sm" style={styles.heading}>
      <Text role="heading" variant="h1" maxFontSizeMultiplier={1.5}>
        {title}
      </Text>
      <Text color="textMuted">{message}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { ...contentColumn, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  heading: { marginVertical: spacing.sm },
});
