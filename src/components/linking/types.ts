import type { Schemas } from "../../api/types";

export interface ChildLinkProps {
  child: { id: string; name: string };
  links: Schemas["ChildLinks"];
}
