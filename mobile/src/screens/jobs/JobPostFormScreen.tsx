import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect } from "react";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useListJobPostsInfiniteQuery, useSaveJobPostMutation } from "../../api/jobPosts";
import type { Schemas } from "../../api/types";
import { Button } from "../../components/Button";
import { DateTimeField } from "../../components/DateTimeField";
import { DistrictField } from "../../components/DistrictField";
import { Header } from "../../components/Header";
import { ErrorNotice } from "../../components/Notice";
import { Screen, ScrollBody } from "../../components/Screen";
import { Column } from "../../components/Stack";
import { Text } from "../../components/Text";
import { FormTextField } from "../../components/TextField";
import { useToast } from "../../components/Toast";
import { getBangkokToday } from "../../domain/dates";
import { buildEditedPostValues, buildNewPostValues, jobPostSchema } from "../../domain/jobPosts";
import type { ScreenProps } from "../../navigation/types";
import { useMe } from "../../store/hooks";
import { DiscardGuard } from "../common/DiscardGuard";
import { PhoneNumberNotice } from "../common/PhoneNumberNotice";
import { useCreateRecord } from "../common/useCreateRecord";
import { FreeTierNotice } from "./FreeTierNotice";
import { LiveInField, TasksField } from "./JobFields";
import { useSalaryHint } from "./useSalaryHint";
import { SalaryRangeFields } from "./SalaryRangeFields";

/** Creates a post, or edits the one of the loaded list that `jobPostId` names. */
export function JobPostFormScreen({ navigation, route }: ScreenProps<"JobPostForm">) {
  const { t } = useTranslation();
  const salaryHint = useSalaryHint();
  const showToast = useToast();
  const { family } = useMe();
  const editedId = route.params?.jobPostId;
  const isNew = editedId === undefined;
  const { data } = useListJobPostsInfiniteQuery(undefined, { skip: isNew });
  const post = data?.pages.flatMap((page) => page.items).find((item) => item.id === editedId);
  const [saveJobPost, { isSuccess }] = useSaveJobPostMutation();
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(jobPostSchema),
    defaultValues: post ? buildEditedPostValues(post) : buildNewPostValues(family?.district),
  });

  // The screen navigates in an effect, after the render that disables `DiscardGuard`.
  useEffect(() => {
    if (isSuccess) navigation.goBack();
  }, [isSuccess, navigation]);

  const { submitValues, error, isCorrecting } = useCreateRecord({
    createRecord: (values: Schemas["JobPostInput"], id) =>
      saveJobPost({ ...values, id: editedId ?? id, isNew }).unwrap(),
    correctRecord: (values, id) => saveJobPost({ ...values, id, isNew: false }).unwrap(),
    onSaved: () => showToast(t("jobs.saved")),
  });
  const saveLabelKey = isNew ? "jobs.publish" : "common.save";
  const submitForm = handleSubmit(
    submitValues,
    // Chips take no focus, so the field above them brings their error into view.
    (errors) => errors.tasks && setFocus("title"),
  );

  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button
        size="large"
        label={t(isCorrecting ? "common.replaceFirstTry" : saveLabelKey)}
        onPress={submitForm}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <Header title={t(isNew ? "jobs.newTitle" : "jobs.editTitle")} onBack={navigation.goBack} />
      <ScrollBody>
        {family?.entitlement !== "subscriber" && <FreeTierNotice />}
        <FormTextField
          control={control}
          name="title"
          label={t("jobs.title")}
          placeholder={t("jobs.titleExample")}
          hint={t("jobs.titleHint")}
        />
        <PhoneNumberNotice control={control} name="title" />
        <Controller
          control={control}
          name="tasks"
          render={({ field: { value, onChange }, fieldState }) => (
            <TasksField value={value} onChange={onChange} error={fieldState.error?.message} />
          )}
        />
        <FormTextField
          control={control}
          name="schedule"
          label={t("jobs.schedule")}
          placeholder={t("jobs.scheduleExample")}
        />
        <PhoneNumberNotice control={control} name="schedule" />
        <Column gap="xs">
          <SalaryRangeFields control={control} />
          <Text variant="caption" color="textMuted">
            {salaryHint}
          </Text>
        </Column>
        <Controller
          control={control}
          name="district"
          render={({ field, fieldState }) => (
            <DistrictField
              label={t("common.district")}
              values={[field.value].filter(Boolean)}
              onChange={([district]) => field.onChange(district)}
              error={fieldState.error?.message}
            />
          )}
        />
        <Controller
          control={control}
          name="liveIn"
          render={({ field }) => <LiveInField value={field.value} onChange={field.onChange} />}
        />
        <Controller
          control={control}
          name="startDate"
          render={({ field }) => (
            <DateTimeField
              mode="date"
              label={t("jobs.startDate")}
              minimumDate={getBangkokToday()}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </ScrollBody>
      <DiscardGuard hasChanges={formState.isDirty && !isSuccess} />
    </Screen>
  );
}
