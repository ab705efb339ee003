import Ionicons from "@expo/vector-icons/Ionicons";
import juaRegular from "../../assets/fonts/Jua-Regular.ttf";
import pretendardBold from "../../assets/fonts/Pretendard-Bold.otf";
import pretendardRegular from "../../assets/fonts/Pretendard-Regular.otf";
import pretendardSemiBold from "../../assets/fonts/Pretendard-SemiBold.otf";
import { FONT_FAMILY } from "./theme";

export const FONT_FILES = {
  ...Ionicons.font,
  [FONT_FAMILY.regular]: pretendardRegular,
  [FONT_FAMILY.semiBold]: pretendardSemiBold,
  [FONT_FAMILY.bold]: pretendardBold,
  [FONT_FAMILY.display]: juaRegular,
};
