import { createNotificationAction } from "./notificationRoutes";

it("routes a tuitionDue notification to the due list", () => {
  const action = createNotificationAction({ kind: "tuitionDue", childId: "child" });

  expect(action?.payload).toMatchObject({ name: "TuitionDue" });
});
