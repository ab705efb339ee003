import type { IconTileProps } from "../../../types/icons";

/** A row of the task list on My Academy. */
export interface DirectorTask extends Pick<IconTileProps, "icon" | "tone"> {
  title: string;
  caption: string;
  onPress: () => void;
}
