import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "../../api/errors";
import { useIsOnline } from "../../hooks/device/useIsOnline";
import { Skeleton } from "../skeletons/Skeleton";
import { EmptyState } from "../ui/EmptyState";

export interface QueryFallbackProps {
  query: Pick<UseQueryResult, "error" | "refetch">;
  /** Shapes from components/skeletons. */
  skeleton: ReactNode;
  /** Replaces the general offline message. */
  offlineState?: ReactNode;
  /** Replaces the general error message. */
  errorState?: ReactNode;
}

/** What a query shows while it has no data: loading, offline, or an error with "Try again". */
export function QueryFallback({ query, skeleton, offlineState, errorState }: QueryFallbackProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!query.error) return <Skeleton>{skeleton}</Skeleton>;
  if (!isOnline && offlineState) return offlineState;
  if (errorState) return errorState;

  return (
    <EmptyState
      title={t(isOnline ? "common.loadFailed" : "common.offlineTitle")}
      message={isOnline ? getErrorMessage(query.error) : t("common.offlineMessage")}
      action={{ label: t("common.tryAgain"), onPress: query.refetch }}
    />
  );
}
