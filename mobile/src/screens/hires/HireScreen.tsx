import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useGetHiresQuery } from "../../api/hires";
import { Avatar } from "../../components/Avatar";
import { Badge } from "../../components/Badge";
import { Button, ButtonRow } from "../../components/Button";
import { Card } from "../../components/Card";
import { Header } from "../../components/Header";
import { ListGroup, ListRow } from "../../components/List";
import { Screen, ScrollBody } from "../../components/Screen";
import { Skeleton, SkeletonBlock } from "../../components/Skeleton";
import { Column, Row } from "../../components/Stack";
import { StateView } from "../../components/StateView";
import { Text } from "../../components/Text";
import type { Hire } from "../../domain/hires";
import { getUserName } from "../../i18n/labels";
import type { ScreenProps } from "../../navigation/types";
import { radii } from "../../theme/spacing";
import { AgreementCard } from "../agreement/AgreementCard";
import { formatHirePeriod } from "../common/hireLabels";
import { OfflineNotice } from "../common/OfflineNotice";
import { QueryView } from "../common/QueryView";
import { useOpenTasks } from "../common/useOpenTasks";
import { GuideLink } from "../guide/GuideLink";
import { useReadScreenNotifications } from "../notifications/useReadScreenNotifications";
import { LabourRights } from "../offers/LabourLawNotices";
import { HireReferences } from "../references/HireReferences";
import { EndingActions } from "./EndingActions";
import { HireTerms } from "./HireTerms";
import { NegotiationTimeline } from "./NegotiationTimeline";
import { NoticeBanner } from "./NoticeBanner";
import { ResumeListingNotice } from "./ResumeListingNotice";
import { useOpenHireChat } from "./useOpenHireChat";

export function HireScreen({ navigation, route }: ScreenProps<"Hire">) {
  const { t } = useTranslation();
  const query = useGetHiresQuery();
  const { hireId } = route.params;
  useReadScreenNotifications("Hire", hireId);
  const skeleton = (
    <Skeleton>
      <SkeletonBlock height={148} radius={radii.lg} />
      <SkeletonBlock height={320} radius={radii.lg} />
    </Skeleton>
  );

  function renderHire({ items: hires }: { items: Hire[] }) {
    const hire = hires.find(({ id }) => id === hireId);
    if (!hire) {
      if (query.isFetching) return skeleton;
      // The user's report hides an ended hire, but not its agreement.
      return (
        <StateView
          icon="document-text"
          title={t("errors.not_found")}
          message={t("agreement.keptForGood")}
          action={{ label: t("more.Agreements"), onPress: () => navigation.replace("Agreements") }}
        />
      );
    }
    const pastHires = hires.filter(({ id, status }) => status === "ended" && id !== hireId);
    return (
      // A new key returns to the top, which shows the notice or the end.
      <ScrollBody
        key={`${hire.id}:${hire.status}:${hire.notice?.givenAt}`}
        onRefresh={query.refetch}
      >
        <HireSummary hire={hire} />
        <NoticeBanner hire={hire} />
        <ResumeListingNotice hire={hire} />
        <GuideLink hire={hire} />
        <HireReferences hire={hire} />
        <HireTerms hire={hire} />
        <AgreementCard hire={hire} />
        <NegotiationTimeline hire={hire} />
        <Card>
          <LabourRights />
        </Card>
        {pastHires.length > 0 && <PastHires hires={pastHires} />}
        {hire.status === "active" && <EndingActions hire={hire} />}
      </ScrollBody>
    );
  }

  return (
    <Screen>
      <Header title={t("hires.title")} onBack={navigation.goBack} />
      <OfflineNotice />
      <QueryView query={query} skeleton={skeleton}>
        {renderHire}
      </QueryView>
    </Screen>
  );
}

function HireSummary({ hire }: { hire: Hire }) {
  const { t } = useTranslation();
  const openTasks = useOpenTasks();
  const openChat = useOpenHireChat(hire);
  const isActive = hire.status === "active";
  return (
    <Card>
      <Row gap="md">
        <Avatar user={hire.otherUser} size={56} />
        <Column isFlexible>
          <Row isWrapping>
            <Text variant="h3">{getUserName(t, hire.otherUser)}</Text>
            <Badge
              tone={isActive ? "success" : "neutral"}
              label={t(`hires.status.${hire.status}`)}
            />
          </Row>
          <Text variant="caption" color="textMuted">
            {formatHirePeriod(t, hire)}
          </Text>
        </Column>
      </Row>
      <ButtonRow>
        <Button
          variant="tonal"
          icon="checkmark-circle-outline"
          label={t("tabs.Tasks")}
          onPress={() => openTasks(hire.id)}
        />
        {openChat && (
          <Button
            variant="secondary"
            icon="chatbubble-outline"
            label={t("common.message")}
            onPress={openChat}
          />
        )}
      </ButtonRow>
    </Card>
  );
}

function PastHires({ hires }: { hires: Hire[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<"Hire">["navigation"]>();
  return (
    <ListGroup title={t("hires.pastHires")}>
      {hires.map((hire) => (
        <ListRow
          key={hire.id}
          leading={<Avatar user={hire.otherUser} size={40} />}
          label={getUserName(t, hire.otherUser)}
          description={formatHirePeriod(t, hire)}
          onPress={() => navigation.push("Hire", { hireId: hire.id })}
        />
      ))}
    </ListGroup>
  );
}
