import { isRetryable } from "../adapters/apiErrors";
import {
  api,
  CURSOR_PAGINATION,
  invalidateTags,
  type PageArguments,
  storeResponse,
} from "./client";
import { fetchAllPages, sendRequest } from "./request";
import type { ApiThunk } from "./thunk";
import type { Schemas } from "./types";

type TaskPage = Schemas["TaskPage"];
type TaskResponse = Schemas["TaskResponse"];

export const tasksApi = api.injectEndpoints({
  endpoints: (build) => ({
    getTasks: build.query<TaskPage, string>({
      queryFn: (hireId, context) =>
        fetchAllPages(context, "GET /hires/{hire_id}/tasks", { path: { hire_id: hireId } }),
      // On reconnect, the list races the outbox's ticks and may be the older state.
      merge: (cachedPage, page) => ({
        ...page,
        items: page.items.map((task) => pickLatestRevision(cachedPage.items, task)),
      }),
      providesTags: (_page, _error, hireId) => [{ type: "Tasks", id: hireId }],
    }),
    getEarlierCompletions: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: (
        { queryArg, pageParam }: PageArguments<{ hireId: string; beforeDate: string }>,
        context,
      ) =>
        sendRequest(context, "GET /hires/{hire_id}/completions", {
          path: { hire_id: queryArg.hireId },
          query: { beforeDate: queryArg.beforeDate, cursor: pageParam },
        }),
      providesTags: (_pages, _error, { hireId }) => [{ type: "Tasks", id: hireId }],
    }),
    createTask: build.mutation({
      queryFn: ({ hireId, task }: { hireId: string; task: Schemas["TaskInput"] }, context) =>
        sendRequest(context, "POST /hires/{hire_id}/tasks", {
          path: { hire_id: hireId },
          body: task,
        }),
      onQueryStarted: (_input, lifecycle) => storeResponse(lifecycle, storeTask),
    }),
    updateTask: build.mutation({
      queryFn: ({ taskId, edit }: { taskId: string; edit: Schemas["TaskEditInput"] }, context) =>
        sendRequest(context, "PUT /tasks/{task_id}", { path: { task_id: taskId }, body: edit }),
      onQueryStarted: (_input, lifecycle) => storeResponse(lifecycle, storeTask),
      invalidatesTags: (_task, error) => (error?.status === 409 ? ["Tasks"] : []),
    }),
    deleteTask: build.mutation<unknown, { hireId: string; taskId: string }>({
      async queryFn({ taskId }, context) {
        const result = await sendRequest(context, "DELETE /tasks/{task_id}", {
          path: { task_id: taskId },
        });
        // After 404 the task is already deleted, by the other user or by an earlier attempt.
        return result.error?.status === 404 ? { data: null } : result;
      },
      onQueryStarted: (ids, lifecycle) =>
        storeResponse(lifecycle, () => storeTaskChange({ ...ids, task: null })),
      invalidatesTags: (_result, _error, { hireId }) => [{ type: "Tasks", id: hireId }],
    }),
    tickTask: build.mutation({
      queryFn: (
        { taskId, tick }: { hireId: string; taskId: string; tick: Schemas["TickInput"] },
        context,
      ) =>
        sendRequest(context, "POST /tasks/{task_id}/ticks", {
          path: { task_id: taskId },
          body: tick,
          // The outbox shows the paywall itself.
          paywall: false,
        }),
      onQueryStarted: (_input, lifecycle) => storeResponse(lifecycle, storeTask),
      invalidatesTags: (_task, error, { hireId }) =>
        error && !isRetryable(error) ? ["Hires", { type: "Tasks", id: hireId }] : [],
    }),
  }),
});

function pickLatestRevision(cachedTasks: TaskResponse[], task: TaskResponse): TaskResponse {
  return cachedTasks.find(({ id, revision }) => id === task.id && revision > task.revision) ?? task;
}

/** The one path into the task list for responses and socket events. A null `task` deletes. */
export function storeTaskChange({ hireId, taskId, task }: Schemas["TaskUpdatedEvent"]): ApiThunk {
  return (dispatch, getState) => {
    dispatch(
      tasksApi.util.updateQueryData("getTasks", hireId, (page) => {
        const otherTasks = page.items.filter(({ id }) => id !== taskId);
        page.items = task ? [...otherTasks, pickLatestRevision(page.items, task)] : otherTasks;
      }),
    );
    // A list that is being fetched may have been read before this change.
    if (tasksApi.endpoints.getTasks.select(hireId)(getState()).isLoading) {
      dispatch(invalidateTags([{ type: "Tasks", id: hireId }]));
    }
  };
}

function storeTask(task: TaskResponse): ApiThunk {
  return storeTaskChange({ hireId: task.hireId, taskId: task.id, task });
}

export const {
  useGetTasksQuery,
  useGetEarlierCompletionsInfiniteQuery,
  useCreateTaskMutation,
  useUpdateTaskMutation,
  useDeleteTaskMutation,
} = tasksApi;
