import { BlockedUsersScreen } from "../../screens/BlockedUsers";
import { QuestionFormScreen } from "../../screens/QuestionForm";
import { QuestionsScreen } from "../../screens/Questions";
import { ReviewFormScreen } from "../../screens/ReviewForm";
import { ReviewsScreen } from "../../screens/Reviews";
import { ThreadScreen } from "../../screens/Thread";
import { Stack } from "../Stack";

export const communityScreens = (
  <Stack.Group>
    <Stack.Screen name="Reviews" component={ReviewsScreen} />
    <Stack.Screen name="ReviewForm" component={ReviewFormScreen} />
    <Stack.Screen name="Questions" component={QuestionsScreen} />
    <Stack.Screen name="QuestionForm" component={QuestionFormScreen} />
    {/* Without getId, a tapped push would move an open reply draft to another thread. */}
    <Stack.Screen name="Thread" component={ThreadScreen} getId={({ params }) => params.postId} />
    <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
  </Stack.Group>
);
