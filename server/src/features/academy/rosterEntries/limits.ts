/** Counts paused and withdrawn entries too. */
export const MAX_ROSTER_SIZE = 3000;

export const MAX_ENTRIES_PER_REQUEST = 200;
