import type { Page } from "../api/types";

interface CursorPaging {
  initialPageParam: string | undefined;
  getNextPageParam: (lastPage: Page<unknown>) => string | null;
}

/** The useInfiniteQuery options of a list that returns `{ items, nextCursor }`. */
export const CURSOR_PAGING: CursorPaging = {
  initialPageParam: undefined,
  getNextPageParam: (lastPage) => lastPage.nextCursor,
};
