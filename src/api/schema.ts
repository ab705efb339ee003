// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export interface paths {
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Report that the process is running */
        get: operations["getHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/ready": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Report whether the process can reach PostgreSQL */
        get: operations["getReadiness"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        ErrorResponse: {
            code: components["schemas"]["ErrorCode"];
            /** @description Technical English, for developers. */
            detail: string;
            /** @description For the user, in the language of Accept-Language. */
            message: string;
            fields?: {
                [key: string]: string;
            };
        };
        /** @enum {string} */
        ErrorCode: "bodyTooLarge" | "forbidden" | "internalError" | "invalidInput" | "malformedRequest" | "notFound" | "rateLimited" | "serviceUnavailable" | "unauthenticated";
        /** @enum {string} */
        AcademyType: "academy" | "tutoring" | "studyRoom";
        /** @enum {string} */
        ChildGrade: "preschool" | "elementary1" | "elementary2" | "elementary3" | "elementary4" | "elementary5" | "elementary6" | "middle1" | "middle2" | "middle3" | "high1" | "high2" | "high3" | "adult";
        /** @enum {string} */
        GradeBand: "preschool" | "elementary" | "middle" | "high" | "adult";
        /** @enum {string} */
        Language: "ko" | "en";
        /** @enum {string} */
        Role: "parent" | "student" | "director";
        /** @enum {string} */
        Subject: "korean" | "english" | "math" | "science" | "socialStudies" | "coding" | "music" | "art" | "sports" | "foreignLanguage" | "other";
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    getHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @constant */
                        status: "ok";
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getReadiness: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @constant */
                        status: "ok";
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
}
