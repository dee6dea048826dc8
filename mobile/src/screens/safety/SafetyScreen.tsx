import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useLabourLaw } from "../../api/labourLaw";
import type { Schemas } from "../../api/types";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Header } from "../../components/Header";
import { Icon, type IconName } from "../../components/Icon";
import { IconTile } from "../../components/IconTile";
import { ListGroup, ListRow } from "../../components/List";
import { Notice } from "../../components/Notice";
import { Screen, ScrollBody } from "../../components/Screen";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { formatBaht } from "../../domain/numbers";
import type { ScreenProps } from "../../navigation/types";
import { spacing } from "../../theme/spacing";
import { useTheme } from "../../theme/useTheme";
import { SupportLink } from "../common/SupportLink";
import { HOTLINES, POLICE_NUMBER } from "./hotlines";
import { REASON_ICONS } from "./reasonIcons";
import { useDialNumber } from "./useDialNumber";

/** A warning shows the first rule with its `reason`. */
const RULES = [
  { name: "respect", reason: "harassment" },
  { name: "noHarm", reason: "unsafe_behaviour" },
  { name: "noCheating", reason: "fraud" },
  { name: "honesty", reason: "fake_profile" },
  { name: "fullPay", reason: "unpaid_wages" },
  { name: "noFee", reason: "fraud" },
  { name: "ownDocuments", reason: "withheld_documents" },
] as const;

const MEETING_TIPS = [
  { name: "callFirst", icon: "videocam-outline" },
  { name: "publicPlace", icon: "sunny-outline" },
  { name: "tellFriend", icon: "people-outline" },
  { name: "noMoney", icon: "cash-outline" },
  { name: "leave", icon: "walk-outline" },
] as const;

function listRights(t: TFunction, law: Schemas["LabourLaw"]): { icon: IconName; label: string }[] {
  return [
    {
      icon: "cash-outline",
      label: t("safety.rights.wage", { amount: formatBaht(law.minimumDailyWageThb) }),
    },
    {
      icon: "time-outline",
      label: t("safety.rights.hours", {
        dayHours: law.maxHoursPerDay,
        weekHours: law.maxHoursPerWeek,
      }),
    },
    { icon: "cafe-outline", label: t("safety.rights.rest", { hours: law.breakHours }) },
    { icon: "calendar-outline", label: t("offers.law.publicHolidays", law) },
    { icon: "home-outline", label: t("offers.law.annualLeave", law) },
    { icon: "bandage-outline", label: t("offers.law.sickLeave", law) },
  ];
}

/** Makes no request, so that it works offline. */
export function SafetyScreen({ navigation, route }: ScreenProps<"Safety">) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dialNumber = useDialNumber();
  const law = useLabourLaw();
  const warningReason = route.params?.warningReason;

  return (
    <Screen>
      <Header title={t("more.Safety")} onBack={navigation.goBack} />
      <ScrollBody>
        {warningReason !== undefined && <WarningNotice reason={warningReason} />}
        <Card style={{ backgroundColor: colors.dangerMuted, borderColor: colors.dangerMuted }}>
          <Column gap="xs">
            <Text role="heading" variant="h3" color="danger">
              {t("safety.inDanger")}
            </Text>
            <Text>{t("safety.dangerMessage")}</Text>
          </Column>
          <Button
            variant="danger"
            size="large"
            icon="call"
            label={t("safety.callPolice", { number: POLICE_NUMBER })}
            onPress={() => dialNumber(POLICE_NUMBER)}
          />
        </Card>

        <SupportLink />

        <ListGroup title={t("safety.hotlinesTitle")}>
          {HOTLINES.map((hotline) => (
            <HotlineRow key={hotline.name} {...hotline} />
          ))}
        </ListGroup>

        <ListGroup title={t("safety.rulesTitle")}>
          {RULES.map((rule) => (
            <RuleRow key={rule.name} {...rule} />
          ))}
        </ListGroup>

        {law && (
          <Column gap="sm">
            <ListGroup title={t("safety.rightsTitle")}>
              {listRights(t, law).map((right) => (
                <ListRow key={right.icon} {...right} />
              ))}
            </ListGroup>
            <Text variant="footnote" color="textMuted">
              {t("safety.rightsSource")}
            </Text>
          </Column>
        )}

        <ListGroup title={t("safety.meetingTitle")}>
          {MEETING_TIPS.map(({ name, icon }) => (
            <ListRow key={name} icon={icon} label={t(`safety.meeting.${name}`)} />
          ))}
        </ListGroup>
      </ScrollBody>
    </Screen>
  );
}

/** An admin's warning, with the rule that it is about. The reason "other" has no rule. */
function WarningNotice({ reason }: { reason: string }) {
  const { t } = useTranslation();
  const rule = RULES.find((candidate) => candidate.reason === reason);
  const warning = t("notifications.bodies.warning", {
    reason: t(`safety.reasons.${reason}`, { defaultValue: reason }),
  });
  return (
    <Column testID="warning" gap="sm">
      <Notice icon="warning" message={warning} />
      {rule && (
        <ListGroup>
          <RuleRow {...rule} />
        </ListGroup>
      )}
    </Column>
  );
}

function RuleRow({ name, reason }: (typeof RULES)[number]) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<IconTile icon={REASON_ICONS[reason]} />}
      label={t(`safety.rules.${name}.title`)}
      description={t(`safety.rules.${name}.message`)}
    />
  );
}

/** The number is below the name, which then has the row's width at any text size. */
function HotlineRow({ name, number, icon, tone }: (typeof HOTLINES)[number]) {
  const { t } = useTranslation();
  const dialNumber = useDialNumber();
  return (
    <Touchable onPress={() => dialNumber(number)}>
      <Row gap="md" style={styles.hotline}>
        <IconTile icon={icon} tone={tone} />
        <Column isFlexible>
          <Text>{t(`safety.hotlines.${name}`)}</Text>
          <Text variant="h3" color="primary">
            {number}
          </Text>
        </Column>
        <Icon name="call-outline" color="primary" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ hotline: { paddingVertical: spacing.sm } });
