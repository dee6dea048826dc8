import type { AppThunk } from "../store";
import { fetchAllPages } from "./allPages";
import { api, CURSOR_PAGINATION } from "./client";
import type { Schemas } from "./types";

type TaskPage = Schemas["TaskPage"];
type TaskResponse = Schemas["TaskResponse"];

export const tasksApi = api.injectEndpoints({
  endpoints: (build) => ({
    getTasks: build.query<TaskPage, string>({
      queryFn: (hireId, _queryApi, _options, sendRequest) =>
        fetchAllPages<TaskPage>(sendRequest, `/hires/${hireId}/tasks`),
      // On reconnect, the list races the outbox's ticks and may be the older state.
      merge: (cachedPage, page) => ({
        ...page,
        items: page.items.map((task) => pickLatestRevision(cachedPage.items, task)),
      }),
      providesTags: (_page, _error, hireId) => [{ type: "Tasks", id: hireId }, "Persisted"],
    }),
    getEarlierCompletions: build.infiniteQuery<
      Schemas["CompletedOccurrencePage"],
      { hireId: string; beforeDate: string },
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: { hireId, beforeDate }, pageParam: cursor }) => ({
        url: `/hires/${hireId}/completions`,
        params: { beforeDate, cursor },
      }),
      providesTags: (_pages, _error, { hireId }) => [{ type: "Tasks", id: hireId }],
    }),
    createTask: build.mutation<TaskResponse, { hireId: string; task: Schemas["TaskInput"] }>({
      query: ({ hireId, task }) => ({ method: "POST", url: `/hires/${hireId}/tasks`, data: task }),
    }),
    updateTask: build.mutation<TaskResponse, { taskId: string; edit: Schemas["TaskEditInput"] }>({
      query: ({ taskId, edit }) => ({ method: "PUT", url: `/tasks/${taskId}`, data: edit }),
      invalidatesTags: (_task, error) => (error?.status === 409 ? ["Tasks"] : []),
    }),
    deleteTask: build.mutation<void, { hireId: string; taskId: string }>({
      query: ({ taskId }) => ({ method: "DELETE", url: `/tasks/${taskId}` }),
      invalidatesTags: (_result, _error, { hireId }) => [{ type: "Tasks", id: hireId }],
    }),
    tickTask: build.mutation<TaskResponse, { taskId: string; tick: Schemas["TickInput"] }>({
      query: ({ taskId, tick }) => ({
        method: "POST",
        url: `/tasks/${taskId}/ticks`,
        data: tick,
        // The outbox shows the paywall itself.
        paywall: false,
      }),
    }),
  }),
});

function pickLatestRevision(cachedTasks: TaskResponse[], task: TaskResponse): TaskResponse {
  return cachedTasks.find(({ id, revision }) => id === task.id && revision > task.revision) ?? task;
}

/** The one path into the task list for responses and socket events. A null `task` deletes. */
export function storeTaskChange({ hireId, taskId, task }: Schemas["TaskUpdatedEvent"]): AppThunk {
  return (dispatch, getState) => {
    dispatch(
      tasksApi.util.updateQueryData("getTasks", hireId, (page) => {
        const otherTasks = page.items.filter(({ id }) => id !== taskId);
        page.items = task ? [...otherTasks, pickLatestRevision(page.items, task)] : otherTasks;
      }),
    );
    // A list that is being fetched may have been read before this change.
    if (tasksApi.endpoints.getTasks.select(hireId)(getState()).isLoading) {
      dispatch(api.util.invalidateTags([{ type: "Tasks", id: hireId }]));
    }
  };
}

export function storeTask(task: TaskResponse): AppThunk {
  return storeTaskChange({ hireId: task.hireId, taskId: task.id, task });
}

export const {
  useGetTasksQuery,
  useGetEarlierCompletionsInfiniteQuery,
  useCreateTaskMutation,
  useUpdateTaskMutation,
  useDeleteTaskMutation,
} = tasksApi;
