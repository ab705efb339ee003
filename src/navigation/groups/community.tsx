import { BlockedUsersScreen } from "../../screens/BlockedUsers";
import { QuestionFormScreen } from "../../screens/QuestionForm";
import { QuestionsScreen } from "../../screens/Questions";
import { ReviewFormScreen } from "../../screens/ReviewForm";
import { ReviewsScreen } from "../../screens/Reviews";
import { ThreadScreen } from "../../screens/Thread";
import { Stack } from "../Stack";

export const communityScreens = (
  <Stack.Group>
    <Stack.Screen name="Reviews" getComponent={() => ReviewsScreen} />
    <Stack.Screen name="ReviewForm" getComponent={() => ReviewFormScreen} />
    <Stack.Screen name="Questions" getComponent={() => QuestionsScreen} />
    <Stack.Screen name="QuestionForm" getComponent={() => QuestionFormScreen} />
    {/* Without getId, a tapped push would move an open reply draft to another thread. */}
    <Stack.Screen
      name="Thread"
      getComponent={() => ThreadScreen}
      getId={({ params }) => params.postId}
    />
    <Stack.Screen name="BlockedUsers" getComponent={() => BlockedUsersScreen} />
  </Stack.Group>
);
