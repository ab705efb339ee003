// Every module that calls createPersistedStore. Screens load lazily, and a store that was created
// after restorePersistedStores() would overwrite its stored state with its initial state.
import "./state/alarm";
import "./state/comparison";
import "./state/comparisonSnapshots";
import "./state/fakeCall";
import "./state/guardianContacts";
import "./state/installation";
import "./state/locationShare";
import "./state/memberships";
import "./state/notificationPrompts";
import "./state/preferences";
import "./state/queuedEdits";
import "./state/recentSearches";
import "./state/search";
import "./sync/accessSync";
import "./sync/blockSync";
import "./sync/comparisonSync";
import "./sync/modeSync";
