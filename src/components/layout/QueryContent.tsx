import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { getUsableData } from "../../cache/getUsableData";
import { QueryFallback, type QueryFallbackProps } from "./QueryFallback";
import { StaleDataBanner } from "./StaleDataBanner";

interface QueryContentProps<Data> extends QueryFallbackProps {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders a screen's main query in each state: loading, failed, offline, stale and loaded. */
export function QueryContent<Data>({ children, ...props }: QueryContentProps<Data>) {
  const data = getUsableData(props.query);
  if (data === undefined) return <QueryFallback {...props} />;
  return (
    <>
      <StaleDataBanner query={props.query} />
      {children(data)}
    </>
  );
}
