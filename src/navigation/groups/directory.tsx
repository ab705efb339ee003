import type { PriceSelection } from "../../api/academies";
import { AcademyDetailScreen } from "../../screens/AcademyDetail";
import { AcademyMapScreen } from "../../screens/AcademyMap";
import type { AcademyLocation } from "../../utils/directory/academyLocation";
import { Stack } from "../Stack";

export type DirectoryParamList = {
  /** Opens on `courseId`, or else on the representative course for `priceSelection`. */
  AcademyDetail: { academyId: string; priceSelection?: PriceSelection; courseId?: string | null };
  AcademyMap: AcademyLocation;
};

export const directoryScreens = (
  <Stack.Group>
    <Stack.Screen
      name="AcademyDetail"
      component={AcademyDetailScreen}
      getId={({ params }) => params.academyId}
    />
    <Stack.Screen name="AcademyMap" component={AcademyMapScreen} />
  </Stack.Group>
);
