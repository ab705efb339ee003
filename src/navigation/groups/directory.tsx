import { AcademyDetailScreen } from "../../screens/AcademyDetail";
import { AcademyMapScreen } from "../../screens/AcademyMap";
import { Stack } from "../Stack";

export const directoryScreens = (
  <Stack.Group>
    <Stack.Screen
      name="AcademyDetail"
      getComponent={() => AcademyDetailScreen}
      getId={({ params }) => params.academyId}
    />
    <Stack.Screen name="AcademyMap" getComponent={() => AcademyMapScreen} />
  </Stack.Group>
);
