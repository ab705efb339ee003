export const API_PORT = Number(process.env.E2E_PORT ?? 4710);
export const PREVIEW_PORT = API_PORT + 1;
