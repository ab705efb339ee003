import type { Job } from "./defineJob.ts";

const jobsByName: Record<string, Job> = {
  // One line for each job.
};

export const jobs = Object.values(jobsByName);
