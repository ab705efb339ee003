import { create } from "zustand";

/** `isRequired` holds from the server's refusal of this app version until the app restarts. */
export const useAppUpdateStore = create(() => ({ isRequired: false }));
