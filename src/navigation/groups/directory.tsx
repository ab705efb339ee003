import { AcademyDetailScreen } from "../../screens/AcademyDetail";
import { AcademyMapScreen } from "../../screens/AcademyMap";
import { Stack } from "../Stack";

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
