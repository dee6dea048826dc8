import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useGetHiresQuery } from "../../api/hires";
import { Avatar } from "../../components/Avatar";
import { Header } from "../../components/Header";
import { IconButton } from "../../components/IconButton";
import { ListGroup, ListRow } from "../../components/List";
import { Screen, ScrollBody } from "../../components/Screen";
import { Skeleton, SkeletonBlock } from "../../components/Skeleton";
import { StateView } from "../../components/StateView";
import type { Hire } from "../../domain/hires";
import { getUserName } from "../../i18n/labels";
import type { ScreenProps } from "../../navigation/types";
import { radii } from "../../theme/spacing";
import { AgreementCard } from "../agreement/AgreementCard";
import { formatHirePeriod } from "../common/hireLabels";
import { OfflineNotice } from "../common/OfflineNotice";
import { QueryView } from "../common/QueryView";
import { useOpenTasks } from "../common/useOpenTasks";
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
  const hires = query.currentData?.items ?? [];
  const hire = hires.find(({ id }) => id === hireId);
  useReadScreenNotifications("Hire", hireId);
  const skeleton = (
    <Skeleton>
      <SkeletonBlock height={72} radius={radii.lg} />
      <SkeletonBlock height={320} radius={radii.lg} />
    </Skeleton>
  );

  function renderHire() {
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
        <NoticeBanner hire={hire} />
        <ResumeListingNotice hire={hire} />
        <HireReferences hire={hire} />
        <HireTerms hire={hire} />
        <AgreementCard hire={hire} />
        <NegotiationTimeline hire={hire} />
        <LabourRights />
        {pastHires.length > 0 && <PastHires hires={pastHires} />}
        {hire.status === "active" && <EndingActions hire={hire} />}
      </ScrollBody>
    );
  }

  return (
    <Screen>
      {hire ? (
        <HireTitle hire={hire} onBack={navigation.goBack} />
      ) : (
        <Header title={t("hires.title")} onBack={navigation.goBack} />
      )}
      <OfflineNotice />
      <QueryView query={query} skeleton={skeleton}>
        {renderHire}
      </QueryView>
    </Screen>
  );
}

function HireTitle({ hire, onBack }: { hire: Hire; onBack: () => void }) {
  const { t } = useTranslation();
  const openTasks = useOpenTasks();
  const openChat = useOpenHireChat(hire);
  return (
    <Header
      title={getUserName(t, hire.otherUser)}
      subtitle={hire.status === "active" ? t("hires.status.active") : formatHirePeriod(t, hire)}
      onBack={onBack}
    >
      <IconButton
        icon="checkmark-circle-outline"
        label={t("tabs.Tasks")}
        onPress={() => openTasks(hire.id)}
      />
      {openChat && (
        <IconButton icon="chatbubble-outline" label={t("common.message")} onPress={openChat} />
      )}
    </Header>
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
