export { common } from "./common";
export { domain } from "./domain";
export { formats } from "./formats";
export { forms } from "./forms";
export { tabs } from "./tabs";
