import { NavigationContext } from "@react-navigation/native";
import { type ReactNode, useContext } from "react";
import { useTranslation } from "react-i18next";

import { isRefusal, isRetryable, toApiError } from "../../adapters/apiErrors";
import { Notice } from "../../components/Notice";
import { ListSkeleton } from "../../components/Skeleton";
import { StateView } from "../../components/StateView";
import { getErrorMessage } from "../../i18n/labels";
import { PaywalledView } from "./PaywalledView";

export interface QueryResult<Data> {
  currentData?: Data;
  error?: unknown;
  refetch: () => unknown;
}

interface Props<Data> {
  query: QueryResult<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Whether the server rejected the request, so that cached data must no longer be shown. */
export function isPermanentError(error: unknown): boolean {
  return error !== undefined && !isRetryable(error);
}

/** Renders a query's data, or its loading, offline, paywalled or error state. */
export function QueryView<Data>({ query, skeleton = <ListSkeleton />, children }: Props<Data>) {
  const { currentData, error, refetch } = query;
  if (currentData !== undefined && !isPermanentError(error)) return children(currentData);
  return error ? <ErrorView error={error} onRetry={refetch} /> : skeleton;
}

/** A `QueryView` for one section of a screen, which loads and fails without hiding the rest. */
export function InlineQueryView<Data>({ query, skeleton, children }: Required<Props<Data>>) {
  const { t } = useTranslation();
  if (query.currentData !== undefined) return children(query.currentData);
  if (!query.error) return skeleton;
  const action = isRefusal(query.error)
    ? undefined
    : { label: t("common.retry"), onPress: query.refetch };
  return <Notice tone="neutral" message={getErrorMessage(t, query.error)} action={action} />;
}

export function ErrorView({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation();
  const retryAction = { label: t("common.retry"), icon: "refresh" as const, onPress: onRetry };
  const status = toApiError(error)?.status;

  if (status === 402) return <PaywalledView onSubscribed={onRetry} />;
  if (status === 0) {
    return (
      <StateView
        icon="cloud-offline-outline"
        tone="warning"
        title={t("states.offlineTitle")}
        message={t("errors.network")}
        action={retryAction}
      />
    );
  }
  if (isRefusal(error)) return <RefusalView error={error} />;
  return (
    <StateView
      icon="alert-circle-outline"
      tone="danger"
      title={t("states.errorTitle")}
      message={getErrorMessage(t, error)}
      action={retryAction}
    />
  );
}

/** Gives the server's reason and leads back, since a retry would be refused again. */
function RefusalView({ error }: { error: unknown }) {
  const { t } = useTranslation();
  const navigation = useContext(NavigationContext);
  const action = navigation?.canGoBack()
    ? { label: t("states.goBack"), icon: "arrow-back" as const, onPress: () => navigation.goBack() }
    : undefined;
  return (
    <StateView
      icon="eye-off-outline"
      tone="neutral"
      title={t("states.notFoundTitle")}
      message={getErrorMessage(t, error)}
      action={action}
    />
  );
}
