import AsyncStorage from "@react-native-async-storage/async-storage";
import { experimental_createQueryPersister } from "@tanstack/query-persist-client-core";
import { QueryClient } from "@tanstack/react-query";
import { screen } from "@testing-library/react-native";
import { renderScreen } from "../../test/renderScreen";
import { holdResponses, signInAs } from "../../test/testEnvironment";
import { AlarmScreen } from "../screens/Alarm";
import { restorePersistedStores } from "./createPersistedStore";
import { setGuardianContacts } from "./guardianContacts";
import { migrateGuardianContacts } from "./migrateGuardianContacts";
import { expireSession } from "./session";

/** Stores a profile with the persister options of cache format 1. */
async function storeEarlierProfile(userId) {
  const persisterOptions = { storage: AsyncStorage, prefix: "query", buster: "1" };
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const queryKey = ["account", userId, "profile"];
  client.setQueryData(queryKey, {
    id: userId,
    guardians: [
      { id: "1", displayName: "Mom", phone: "01012345678" },
      { id: "2", displayName: "Dad", phone: null },
    ],
  });
  await experimental_createQueryPersister(persisterOptions).persistQueryByKey(queryKey, client);
}

/** Restores the stored state as a launch does, and opens the alarm while no response arrives. */
async function launchAlarm() {
  await restorePersistedStores();
  await migrateGuardianContacts();
  holdResponses();
  await renderScreen(AlarmScreen);
}

const queryCallButton = () => screen.queryByRole("button", { name: "Call Mom" });

describe("a profile in cache format 1", () => {
  beforeEach(() => storeEarlierProfile(signInAs("student").userId));

  it("supplies the alarm's call button at the first launch", async () => {
    await launchAlarm();

    expect(queryCallButton()).toBeOnTheScreen();
  });

  it("supplies the alarm's call button at the second launch", async () => {
    await migrateGuardianContacts();

    await launchAlarm();

    expect(queryCallButton()).toBeOnTheScreen();
  });

  it("does not restore a guardian who was removed after the migration", async () => {
    await migrateGuardianContacts();
    setGuardianContacts([]);

    await launchAlarm();

    expect(queryCallButton()).toBeNull();
  });

  it("is ignored after the session has expired", async () => {
    expireSession();

    await launchAlarm();

    expect(queryCallButton()).toBeNull();
  });
});

it("ignores the profile of another account", async () => {
  signInAs("student");
  await storeEarlierProfile("otherUser");

  await launchAlarm();

  expect(queryCallButton()).toBeNull();
});
