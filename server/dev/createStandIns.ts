import { MemoryMailer } from "./standIns/MemoryMailer.ts";

/** The replacements for outside services that the dev entry, tests and benchmarks pass in. */
export function createStandIns() {
  return {
    mailer: new MemoryMailer(),
  };
}

export type StandIns = ReturnType<typeof createStandIns>;
