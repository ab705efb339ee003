/** Counts paused and withdrawn entries too, except the retained ones. */
export const MAX_ROSTER_SIZE = 3000;

/** Withdrawn entries with payments cannot be deleted, so this many do not count toward the size. */
export const MAX_RETAINED_ENTRY_COUNT = 3000;

export const MAX_ENTRIES_PER_REQUEST = 200;

export const MAX_CLASS_COUNT = 200;

export const MAX_CLASSES_PER_ENTRY = 20;

export const MAX_CONTACT_COUNT = 5;

/** Of a student, a school or a class. */
export const MAX_NAME_LENGTH = 40;

export const MAX_NOTE_LENGTH = 1000;
