import { useState } from "react";
import { useTranslation } from "react-i18next";

import { toApiError } from "../../adapters/apiErrors";
import { useGetJobBoardPostQuery } from "../../api/jobPosts";
import type { JobBoardPost } from "../../api/types";
import { Avatar } from "../../components/Avatar";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Chip } from "../../components/Chip";
import { Field } from "../../components/Field";
import { Header } from "../../components/Header";
import { IconButton } from "../../components/IconButton";
import { ListGroup, ListRow } from "../../components/List";
import { Notice } from "../../components/Notice";
import { Screen, ScrollBody } from "../../components/Screen";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { getDistrictName } from "../../domain/districts";
import type { UserText } from "../../domain/translations";
import { formatTimeAgo } from "../../i18n/dates";
import { formatChildAge, formatJobHeadline } from "../../i18n/jobPosts";
import type { ScreenProps } from "../../navigation/types";
import { useMe } from "../../store/hooks";
import { categoryIcons, categoryTones } from "../../theme/colors";
import { useOpenChat } from "../chats/useOpenChat";
import { AutoTranslatedText, OriginalText } from "../common/AutoTranslatedText";
import { OfflineNotice } from "../common/OfflineNotice";
import { QueryView } from "../common/QueryView";
import { useAutoTranslation } from "../common/useAutoTranslation";
import { RecentReferences } from "../references/RecentReferences";
import { ReportSheet } from "../safety/ReportSheet";
import { ApprovalNotice } from "./ApprovalNotice";
import {
  formatStartDate,
  formatWorkingTimes,
  JobPostListSkeleton,
  JobPostTile,
  SalaryRange,
} from "./JobPostSummary";

export function JobPostDetailScreen({ navigation, route }: ScreenProps<"JobPostDetail">) {
  const { t } = useTranslation();
  const { jobPostId } = route.params;
  const query = useGetJobBoardPostQuery(jobPostId);
  const openChat = useOpenChat();
  const isApproved = useMe().helper?.verifyStatus === "approved";
  const [isReportOpen, setIsReportOpen] = useState(false);
  const post = query.currentData;
  const isAvailable = post !== undefined && toApiError(query.error)?.status !== 404;

  const footer = isApproved ? (
    <Button
      size="large"
      icon="chatbubble"
      label={t("jobs.messageFamily")}
      onPress={() => openChat({ jobPostId })}
    />
  ) : (
    <ApprovalNotice />
  );
  return (
    <Screen footer={isAvailable && footer}>
      <Header title={t("jobs.detailTitle")} onBack={navigation.goBack}>
        {isAvailable && (
          <IconButton
            variant="plain"
            icon="flag-outline"
            label={t("common.report")}
            onPress={() => setIsReportOpen(true)}
          />
        )}
      </Header>
      {isAvailable && <OfflineNotice />}
      <QueryView query={query} skeleton={<JobPostListSkeleton />}>
        {(loadedPost) => (
          <ScrollBody onRefresh={query.refetch}>
            <JobDescription post={loadedPost} />
            <FamilyCard post={loadedPost} />
            <RecentReferences
              userId={loadedPost.familyId}
              role="family"
              name={loadedPost.familyName ?? undefined}
            />
            <Notice tone="neutral" icon="shield-checkmark-outline" message={t("jobs.safetyTip")} />
          </ScrollBody>
        )}
      </QueryView>
      {post && (
        <ReportSheet
          isVisible={isReportOpen}
          target={{ id: post.familyId, displayName: post.familyName }}
          jobPostId={jobPostId}
          onClose={() => setIsReportOpen(false)}
          onHidden={navigation.goBack}
        />
      )}
    </Screen>
  );
}

function JobDescription({ post }: { post: JobBoardPost }) {
  const { t, i18n } = useTranslation();
  const workingTimes = formatWorkingTimes(t, post);
  const title = useAutoTranslation({ source: "job_post_title", id: post.id, text: post.title });
  return (
    <>
      <Column gap="md">
        <Row gap="md">
          <JobPostTile post={post} />
          <Column isFlexible>
            <Text role="heading" variant="h3">
              {formatJobHeadline(t, { ...post, title: title.text })}
            </Text>
            <OriginalText translation={title} originalText={post.title} />
          </Column>
        </Row>
        <SalaryRange post={post} variant="amount" />
        <Row isWrapping>
          {post.tasks.map((task) => (
            <Chip
              key={task}
              label={t(`categories.${task}`)}
              icon={categoryIcons[task]}
              iconTone={categoryTones[task]}
            />
          ))}
        </Row>
        <PostText
          label={t("jobs.schedule")}
          source="job_post_schedule"
          id={post.id}
          text={post.schedule}
        />
        <PostText
          label={t("jobs.description")}
          source="job_post_description"
          id={post.id}
          text={post.description}
        />
      </Column>
      <ListGroup>
        {workingTimes && <ListRow icon="time-outline" label={workingTimes} />}
        <ListRow icon="location-outline" label={getDistrictName(post.district, i18n.language)} />
        <ListRow icon="home-outline" label={t(`liveIn.${post.liveIn}`)} />
        <ListRow icon="calendar-outline" label={formatStartDate(t, post)} />
        {post.childAges.length > 0 && (
          <ListRow
            icon="happy-outline"
            label={t("jobs.children")}
            description={post.childAges.map((age) => formatChildAge(t, age)).join(" · ")}
          />
        )}
        {post.pets.length > 0 && (
          <ListRow
            icon="paw-outline"
            label={post.pets.map((pet) => t(`jobs.pets.${pet}`)).join(" · ")}
          />
        )}
      </ListGroup>
    </>
  );
}

function PostText({ label, ...userText }: UserText & { label: string }) {
  if (userText.text === "") return null;
  return (
    <Field label={label}>
      <AutoTranslatedText {...userText} />
    </Field>
  );
}

function FamilyCard({ post }: { post: JobBoardPost }) {
  const { t } = useTranslation();
  const { familyId, familyName, householdNote } = post;
  return (
    <Card>
      <Row gap="md">
        <Avatar user={{ displayName: familyName }} />
        <Column isFlexible>
          <Text variant="bodyStrong">{familyName ?? t("common.unnamedUser")}</Text>
          <Text variant="caption" color="textMuted">
            {t("jobs.posted", { timeAgo: formatTimeAgo(t, post.createdAt) })}
          </Text>
        </Column>
      </Row>
      {householdNote !== "" && (
        <AutoTranslatedText source="household_note" id={familyId} text={householdNote} />
      )}
    </Card>
  );
}
