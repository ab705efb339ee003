import type { PriceSelection } from "../../api/academies";
import { AcademyDetailScreen } from "../../screens/AcademyDetail";
import { Stack } from "../Stack";

export type DirectoryParamList = {
  /** Opens on `courseId`, or else on the representative course for `priceSelection`. */
  AcademyDetail: { academyId: string; priceSelection?: PriceSelection; courseId?: string | null };
};

export const directoryScreens = (
  <Stack.Group>
    <Stack.Screen
      name="AcademyDetail"
      component={AcademyDetailScreen}
      getId={({ params }) => params.academyId}
    />
  </Stack.Group>
);
