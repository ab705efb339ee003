import type { TestApi } from "./testApi.ts";

/** Runs the pending jobs, then returns every push that the user has received, oldest first. */
export async function listPushes(api: TestApi, user: { id: string }) {
  await api.runJobs();
  return api.pushSender.listPushes(user.id);
}

export async function listPushBodies(api: TestApi, user: { id: string }) {
  return (await listPushes(api, user)).map((push) => push.body);
}
