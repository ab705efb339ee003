import { FixedBusinessRegistry } from "./standIns/FixedBusinessRegistry.ts";
import { MemoryMailer } from "./standIns/MemoryMailer.ts";
import { MemoryPushSender } from "./standIns/MemoryPushSender.ts";

/** The replacements for outside services that the dev entry, tests and benchmarks pass in. */
export function createStandIns() {
  return {
    mailer: new MemoryMailer(),
    pushSender: new MemoryPushSender(),
    businessRegistry: new FixedBusinessRegistry(),
  };
}

export type StandIns = ReturnType<typeof createStandIns>;
