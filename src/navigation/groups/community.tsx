import type { RequestBody } from "../../api/types";
import { BlockedUsersScreen } from "../../screens/BlockedUsers";
import { QuestionFormScreen } from "../../screens/QuestionForm";
import { QuestionsScreen } from "../../screens/Questions";
import { ReviewFormScreen } from "../../screens/ReviewForm";
import { ReviewsScreen } from "../../screens/Reviews";
import { ThreadScreen } from "../../screens/Thread";
import type { AcademyIdentity, PostedAcademy } from "../../types/community";
import { Stack } from "../Stack";

export type CommunityParamList = {
  Reviews: { academy: PostedAcademy };
  /** With `review`, the form edits the user's existing review. */
  ReviewForm: { academy: AcademyIdentity; review?: RequestBody<"updateReview"> };
  Questions: { academy: PostedAcademy };
  QuestionForm: { academy: PostedAcademy };
  Thread: { postId: string };
  BlockedUsers: undefined;
};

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
