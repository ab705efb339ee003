// Both are in sessionStorage, so that two browser tabs can act as two phones.
export const SESSION_STORAGE_KEY = "preview.session";
export const SIMULATION_STORAGE_KEY = "preview.simulation";
