import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useHeaderStyle } from "../../components/Header";
import { IconButton } from "../../components/IconButton";
import { ProgressBar } from "../../components/ProgressBar";
import { Screen, ScrollBody } from "../../components/Screen";
import { Column, Row } from "../../components/Stack";
import { StepHeading } from "../common/StepHeading";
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
  const headerStyle = useHeaderStyle();
  const stepNumber = step ? SIGN_UP_STEPS.indexOf(step) + 1 : 0;
  const stepCount = SIGN_UP_STEPS.length;
  return (
    <Screen footer={footer}>
      <Row gap="lg" style={headerStyle}>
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
