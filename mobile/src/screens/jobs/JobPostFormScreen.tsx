import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect } from "react";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useListJobPostsInfiniteQuery, useSaveJobPostMutation } from "../../api/jobPosts";
import type { Schemas } from "../../api/types";
import { Button } from "../../components/Button";
import { DistrictField } from "../../components/DistrictField";
import { Header } from "../../components/Header";
import { ErrorNotice } from "../../components/Notice";
import { Screen, ScrollBody } from "../../components/Screen";
import { Column } from "../../components/Stack";
import { Text } from "../../components/Text";
import { FormTextField } from "../../components/TextField";
import { useToast } from "../../components/Toast";
import {
  buildEditedPostValues,
  buildNewPostValues,
  type FamilyNeeds,
  jobPostSchema,
  ROLE_TASKS,
} from "../../domain/jobPosts";
import type { ScreenProps } from "../../navigation/types";
import { feedSettingsChanged } from "../../store/feedSlice";
import { useAppDispatch, useAppSelector, useMe } from "../../store/hooks";
import { DiscardGuard } from "../common/DiscardGuard";
import { useCreateRecord } from "../common/useCreateRecord";
import { FreeTierNotice } from "./FreeTierNotice";
import { TasksField } from "./JobFields";
import { NeedsFields } from "./NeedsFields";
import { useSalaryHint } from "./useSalaryHint";
import { SalaryRangeFields } from "./SalaryRangeFields";
import { WorkingTimeFields } from "./WorkingTimeFields";

/** Creates a post, or edits the one of the loaded list that `jobPostId` names. */
export function JobPostFormScreen({ navigation, route }: ScreenProps<"JobPostForm">) {
  const { t } = useTranslation();
  const salaryHint = useSalaryHint();
  const showToast = useToast();
  const { family } = useMe();
  const dispatch = useAppDispatch();
  const postDraft = useAppSelector((state) => state.feed.settings.postDraft);
  const editedId = route.params?.jobPostId;
  const isNew = editedId === undefined;
  const { data } = useListJobPostsInfiniteQuery(undefined, { skip: isNew });
  const post = data?.pages.flatMap((page) => page.items).find((item) => item.id === editedId);
  const [saveJobPost, { isSuccess }] = useSaveJobPostMutation();
  const { control, handleSubmit, setFocus, getValues, setValue, formState } = useForm({
    resolver: zodResolver(jobPostSchema),
    defaultValues: post
      ? buildEditedPostValues(post)
      : buildNewPostValues(family?.district, postDraft ?? undefined),
  });

  // The screen navigates in an effect, after the render that disables `DiscardGuard`.
  useEffect(() => {
    if (isSuccess) navigation.goBack();
  }, [isSuccess, navigation]);

  const { submitValues, error, isCorrecting } = useCreateRecord({
    createRecord: (values: Schemas["JobPostInput"], id) =>
      saveJobPost({ ...values, id: editedId ?? id, isNew }).unwrap(),
    correctRecord: (values, id) => saveJobPost({ ...values, id, isNew: false }).unwrap(),
    onSaved() {
      if (isNew) dispatch(feedSettingsChanged({ postDraft: null }));
      showToast(t("jobs.saved"));
    },
  });
  const saveLabelKey = isNew ? "jobs.publish" : "common.save";
  const submitForm = handleSubmit(
    submitValues,
    // Chips take no focus, so the field below them brings their error into view.
    (errors) => (errors.tasks ?? errors.weekdays ?? errors.endTime) && setFocus("salaryMin"),
  );

  function changeNeeds(needs: FamilyNeeds) {
    // The tasks follow the role until the family chooses its own.
    const hasDefaultTasks =
      getValues("tasks").join() === ROLE_TASKS[getValues("needs.roleType")].join();
    if (hasDefaultTasks) setValue("tasks", ROLE_TASKS[needs.roleType]);
    setValue("needs", needs, { shouldDirty: true });
  }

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
        <Controller
          control={control}
          name="needs"
          render={({ field }) => <NeedsFields needs={field.value} onChange={changeNeeds} />}
        />
        <Controller
          control={control}
          name="tasks"
          render={({ field: { value, onChange }, fieldState }) => (
            <TasksField value={value} onChange={onChange} error={fieldState.error?.message} />
          )}
        />
        <WorkingTimeFields control={control} />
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
        <FormTextField
          control={control}
          name="description"
          multiline
          label={t("jobs.description")}
          placeholder={t("jobs.descriptionExample")}
          hint={t("jobs.descriptionHint")}
        />
      </ScrollBody>
      <DiscardGuard hasChanges={formState.isDirty && !isSuccess} />
    </Screen>
  );
}
