// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export interface paths {
    "/academies": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Search the open academies */
        get: operations["searchAcademies"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read an open or closed academy, priced for a subject and grade band */
        get: operations["getAcademy"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Change fields of the academy's profile */
        patch: operations["updateAcademy"];
        trace?: never;
    };
    "/academies/{academyId}/absence-reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the guardians' reports for recent and coming class sessions */
        get: operations["listAbsenceReports"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/archived-inquiries": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the academy's archived inquiries, most recently updated first */
        get: operations["listArchivedInquiries"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/assessments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the academy's assessments with their grades, newest first */
        get: operations["listAssessments"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/assessments/{assessmentId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Create or replace an assessment and all of its grades */
        put: operations["saveAssessment"];
        post?: never;
        /** Delete an assessment and its grades */
        delete: operations["deleteAssessment"];
        options?: never;
        head?: never;
        /** Change fields of an assessment and of its grades */
        patch: operations["updateAssessment"];
        trace?: never;
    };
    "/academies/{academyId}/attendance-events/{eventId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Change an event's kind or time and notify the guardians */
        put: operations["correctAttendanceEvent"];
        post?: never;
        /** Delete an event and notify the guardians */
        delete: operations["deleteAttendanceEvent"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/attendance-overview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read today's class sessions, and the earlier ones that are still unrecorded */
        get: operations["getAttendanceOverview"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/attendance/{date}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read every student's classes and events on one day */
        get: operations["getAttendanceBook"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/billing": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a month's billed students, and the totals of six months */
        get: operations["getBillingMonth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/billing/settings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the bank account, the teaching period and the automatic reminder */
        get: operations["getBillingSettings"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Edit the billing settings */
        patch: operations["updateBillingSettings"];
        trace?: never;
    };
    "/academies/{academyId}/building-academies": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the other open academies at an academy's road address */
        get: operations["listBuildingAcademies"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/calendar": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read a month's holidays, closures and class sessions */
        get: operations["getAcademyCalendar"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/calendar/{date}/holiday": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Open or close a public holiday, and notify the families */
        put: operations["setHolidayOpen"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/calendar/closure": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Close a range of days or remove their closure, and notify the families */
        put: operations["setClosure"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/change-requests": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the requests for a new name or address, with their outcomes */
        get: operations["listListingChangeRequests"];
        put?: never;
        /** Ask the operator for a new name or address, replacing an earlier request for it */
        post: operations["requestListingChanges"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/change-requests/{requestId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Withdraw a pending request, or dismiss a settled one */
        delete: operations["deleteListingChangeRequest"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/changes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List who changed an academy's money, students and members, newest first */
        get: operations["listChanges"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/charges": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Add a one-time charge or opening arrears to students' invoices */
        post: operations["addCharge"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/class-changes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Add students to classes and remove them from others, from a date */
        post: operations["changeRosterClasses"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/class-sessions/{date}/{classSessionId}/absence-reports/{rosterEntryId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Decide whether a reported absence is excused, and notify the guardians */
        put: operations["decideAbsenceReport"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/class-sessions/{date}/{classSessionId}/cancellation": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Cancel a class session or hold it again, and notify its families */
        put: operations["setClassSessionCancelled"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/class-sessions/{date}/{classSessionId}/move": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Move a class session, and notify its families */
        post: operations["moveClassSession"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/class-sessions/{date}/{classSessionId}/roll-call": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read each student's status at a class session */
        get: operations["getRollCall"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Set or remove students' marks for a class session */
        patch: operations["updateRollCall"];
        trace?: never;
    };
    "/academies/{academyId}/class-sessions/{date}/{classSessionId}/visitors": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Add students to a class session as their make-up or remove them, and notify their families */
        patch: operations["changeSessionVisitors"];
        trace?: never;
    };
    "/academies/{academyId}/classes/{classId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Add or change a class and its weekly slots */
        put: operations["saveClass"];
        post?: never;
        /** Delete a class and its weekly slots */
        delete: operations["deleteClass"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/classes/{classId}/make-ups": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Add a make-up session to a class, and notify its families */
        post: operations["addMakeUpSession"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/closing": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count the people and inquiries that closing the academy account affects */
        get: operations["getClosingPreview"];
        put?: never;
        /** Close the academy account, which ends every membership */
        post: operations["closeAcademyAccount"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/courses": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Add, change and delete courses, and notify favorite holders of changed amounts */
        patch: operations["saveCourses"];
        trace?: never;
    };
    "/academies/{academyId}/entrance": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read the entrance position and the signature of its QR code */
        get: operations["getEntrance"];
        /** Set the entrance position, which issues the first QR code */
        put: operations["setEntrance"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/entrance/code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Issue a new entrance QR code and invalidate the previous one */
        post: operations["reissueEntranceCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/inquiries": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List up to `limit` unarchived inquiries of each stage, newest first */
        get: operations["getInquiryBoard"];
        put?: never;
        /** Send a consultation inquiry to a verified academy */
        post: operations["sendInquiry"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/inquiries/{inquiryId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Change an inquiry's stage, private note or archive flag */
        patch: operations["updateInquiry"];
        trace?: never;
    };
    "/academies/{academyId}/instructors/{instructorId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Add or change an instructor */
        put: operations["saveInstructor"];
        post?: never;
        /** Delete an instructor */
        delete: operations["deleteInstructor"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/invoices/{invoiceId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get an invoice with its items, payments and receipts */
        get: operations["getInvoice"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/invoices/{invoiceId}/items/{itemId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Remove a charge, arrears, a waiver or a proration from an invoice */
        delete: operations["removeInvoiceItem"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/invoices/{invoiceId}/proration": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Accept an invoice's proration offer */
        post: operations["prorateInvoice"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/invoices/{invoiceId}/waivers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Waive all or part of an invoice */
        post: operations["waiveInvoice"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/kiosks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the academy's kiosks, oldest first */
        get: operations["listKiosks"];
        put?: never;
        /** Register a kiosk and return its bearer token */
        post: operations["createKiosk"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/kiosks/{kioskId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** End a kiosk's session */
        delete: operations["revokeKiosk"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/listing": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the editable parts of the owner's listing */
        get: operations["getListing"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/listing-reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the unsettled reports of the owner's listing */
        get: operations["listListingReports"];
        put?: never;
        /** Report wrong information to a listing's owner, or else to the operator */
        post: operations["reportListing"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/listing-reports/{listingReportId}/outcome": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Settle a report of the owner's listing and notify its reporter */
        put: operations["settleListingReport"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/member-invites": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Invite a manager or an instructor */
        post: operations["issueMemberInvite"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/member-invites/{inviteId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Revoke an unused member invite */
        delete: operations["revokeMemberInvite"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/member-invites/{inviteId}/code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Replace the code of an unused member invite */
        post: operations["replaceMemberInviteCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/members": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List an academy's members and unused invites */
        get: operations["listMembers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/members/{memberId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** End a manager's or an instructor's membership */
        delete: operations["removeMember"];
        options?: never;
        head?: never;
        /** Change a manager's or an instructor's name, role or classes */
        patch: operations["updateMember"];
        trace?: never;
    };
    "/academies/{academyId}/membership": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** End the caller's own membership */
        delete: operations["leaveAcademy"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/notices": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the sent notices with their read counts, newest first */
        get: operations["listNotices"];
        put?: never;
        /** Send a notice to the families of the given students */
        post: operations["sendNotice"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/notices/{noticeId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a sent notice with its recipients */
        get: operations["getNotice"];
        put?: never;
        post?: never;
        /** Delete a notice from every inbox */
        delete: operations["deleteNotice"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/outdated-report-drafts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a month's drafts whose figures no longer match the records */
        get: operations["listOutdatedReportDrafts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/ownership-transfer": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the named successor, and the members who can be named */
        get: operations["getOwnershipTransfer"];
        /** Name the member who becomes the owner when their verification succeeds */
        put: operations["nameSuccessor"];
        post?: never;
        /** Cancel the transfer, and delete the successor's verification request */
        delete: operations["cancelOwnershipTransfer"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/payment-reminders": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Remind guardians of unpaid invoices, at most once for each student and Seoul day */
        post: operations["sendPaymentReminders"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/payment-reminders/preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** List the reminders that a send would deliver, and the students that it would skip */
        post: operations["previewPaymentReminders"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/payment-reversals": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Undo payments or refunds by adding their reversals */
        post: operations["reversePayments"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/payments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Record payments or refunds, each for a different invoice */
        post: operations["recordPayments"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/phone-inquiries": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Record an inquiry that the academy received by phone */
        post: operations["addPhoneInquiry"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/phone-inquiries/{inquiryId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete an inquiry that a member recorded */
        delete: operations["deletePhoneInquiry"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/price-position": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Compare the academy's monthly tuition with its neighborhood and city */
        get: operations["getPricePosition"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/questions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List an academy's questions, newest first */
        get: operations["listQuestions"];
        put?: never;
        /** Ask a public question about an academy */
        post: operations["createQuestion"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/report-draft-counts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count the drafts that can be sent, for each month that has any, newest first */
        get: operations["countReportDrafts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a month's reports, drafts first */
        get: operations["listReports"];
        put?: never;
        /** Generate a draft for each student whose report of that month is not sent */
        post: operations["generateReports"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/reports/{reportId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a report with its text and figures */
        get: operations["getReport"];
        put?: never;
        post?: never;
        /** Delete a draft */
        delete: operations["deleteReportDraft"];
        options?: never;
        head?: never;
        /** Replace the text of a draft */
        patch: operations["updateReportDraft"];
        trace?: never;
    };
    "/academies/{academyId}/reports/{reportId}/corrections": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Replace a sent report. `figures` must be those of its current correctionDraft */
        post: operations["correctReport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/reports/send": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Send drafts to their families */
        post: operations["sendReports"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/reviews": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List an academy's reviews, newest first, with the rating summary */
        get: operations["listReviews"];
        put?: never;
        /** Write the parent's one review of an academy */
        post: operations["createReview"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/roster": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List an academy's classes and students, with their payment status */
        get: operations["getRoster"];
        put?: never;
        /** Add students to the roster */
        post: operations["addRosterEntries"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/roster-import": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Add a table's students and their missing classes */
        post: operations["importRoster"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/roster-import/preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** List the students that a table would add, and the rows that it would skip */
        post: operations["previewRosterImport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/roster-import/sheets": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Read pasted rows or a file, and propose a field for each column */
        post: operations["readRosterSheets"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/roster-invites": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the roster entries that have a valid invite code, with its latest expiry */
        get: operations["listRosterInvites"];
        put?: never;
        /** Issue an additional invite code for each of the entries that is not linked */
        post: operations["issueRosterInvites"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/roster/{rosterEntryId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a student's family link and invoices */
        get: operations["getRosterEntry"];
        put?: never;
        post?: never;
        /** Delete a student with all of their records */
        delete: operations["deleteRosterEntry"];
        options?: never;
        head?: never;
        /** Edit a student's details, status, classes and fee */
        patch: operations["updateRosterEntry"];
        trace?: never;
    };
    "/academies/{academyId}/roster/{rosterEntryId}/attendance": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read a student's attendance in a month */
        get: operations["getStudentAttendance"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/roster/{rosterEntryId}/attendance-number": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Replace a student's attendance number with another random one */
        post: operations["reissueAttendanceNumber"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/roster/{rosterEntryId}/attendance/{date}/events": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Record an arrival or a departure for a student */
        post: operations["addAttendanceEvent"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/roster/{rosterEntryId}/enrollment-date-preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the issued invoices that another enrollment date would change */
        get: operations["previewEnrollmentDate"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/roster/{rosterEntryId}/fees": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a student's current fee and its scheduled changes */
        get: operations["listStudentFees"];
        /** Replace a student's tuition, extras and discounts from a month on */
        put: operations["saveStudentFee"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/roster/{rosterEntryId}/fees/preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** List the issued invoices that a fee would change */
        post: operations["previewStudentFee"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/roster/{rosterEntryId}/grades": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a student's last 100 grades */
        get: operations["listStudentGrades"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/roster/{rosterEntryId}/invite": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Issue a code that links a roster entry to a child */
        post: operations["issueRosterInvite"];
        /** Revoke a roster entry's unused invite codes */
        delete: operations["revokeRosterInvite"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/roster/{rosterEntryId}/link": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Unlink a roster entry from its family */
        delete: operations["unlinkRosterEntry"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/roster/{rosterEntryId}/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a student's reports, newest first */
        get: operations["listStudentReports"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/roster/{rosterEntryId}/settlement": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Show the voids, the credit and the refund that a status change would cause */
        get: operations["previewSettlement"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/roster/{rosterEntryId}/status": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Pause, withdraw or resume a student from a date, replacing any later change */
        put: operations["changeRosterStatus"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/{academyId}/workbook": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create a workbook of the students, attendance, grades, invoices and income */
        post: operations["exportRecords"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/markers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the map markers of a search inside a bounding box */
        get: operations["listMarkers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/academies/suggestions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Suggest filters and academies for the text that a user is typing */
        get: operations["listSearchSuggestions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/attendance": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Record a student's scan of an entrance code and notify the guardians */
        post: operations["recordScan"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/pair": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Exchange a pairing code for a student's session */
        post: operations["signInWithPairingCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/request-code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mail a six-digit sign-in code */
        post: operations["requestSignInCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/signout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** End the session and remove its push token */
        post: operations["signOut"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Exchange a sign-in code for a session */
        post: operations["verifySignInCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/children": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Add a child, with the caller as primary guardian */
        post: operations["createChild"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/children/{childId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete a child and their records, as the primary guardian */
        delete: operations["deleteChild"];
        options?: never;
        head?: never;
        /** Change fields of a child */
        patch: operations["updateChild"];
        trace?: never;
    };
    "/children/{childId}/alarm": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read a child's latest alarm and phone number */
        get: operations["getChildAlarm"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/children/{childId}/alarms/{alarmId}/opened": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Record that a guardian has opened an alarm, which the student sees */
        put: operations["markAlarmOpened"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/children/{childId}/attendance": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read a child's attendance in a month, for each linked academy */
        get: operations["listChildAttendance"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/children/{childId}/class-sessions/{date}/{classSessionId}/absence-report": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Report a child's absence or late arrival, and notify the academy */
        put: operations["reportAbsence"];
        post?: never;
        /** Withdraw a report, and notify the academy */
        delete: operations["withdrawAbsenceReport"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/children/{childId}/consent": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Record the guardian's consent with the mailed code */
        put: operations["confirmGuardianConsent"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/children/{childId}/consent-code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mail the consent text and its code to the guardian */
        post: operations["requestConsentCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/children/{childId}/enrollments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Record an academy that a child attends, with its fees */
        post: operations["createEnrollment"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/children/{childId}/enrollments/{enrollmentId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete an enrollment and its fee history */
        delete: operations["deleteEnrollment"];
        options?: never;
        head?: never;
        /** Change an enrollment's academy, subject, months, weekly times or payment day */
        patch: operations["updateEnrollment"];
        trace?: never;
    };
    "/children/{childId}/enrollments/{enrollmentId}/fee-changes/{month}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Set an enrollment's fees from a month until its next change */
        put: operations["saveFeeChange"];
        post?: never;
        /** Remove a fee change, so that the earlier fees continue */
        delete: operations["deleteFeeChange"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/children/{childId}/enrollments/{enrollmentId}/one-time-costs": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Add a cost of one month, or replace the one with the same id */
        post: operations["saveOneTimeCost"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/children/{childId}/enrollments/{enrollmentId}/one-time-costs/{costId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete a one-time cost */
        delete: operations["deleteOneTimeCost"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/children/{childId}/enrollments/{enrollmentId}/paid-months/{month}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Mark an enrollment's fees of one month as paid */
        put: operations["markMonthPaid"];
        post?: never;
        /** Mark an enrollment's fees of one month as due again */
        delete: operations["unmarkMonthPaid"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/children/{childId}/guardian-invite": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Issue a code that adds a guardian, as the primary guardian */
        post: operations["issueGuardianInvite"];
        /** Revoke the caller's unused guardian invite */
        delete: operations["revokeGuardianInvite"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/children/{childId}/guardians/{guardianId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Remove a guardian with the codes and sessions that they issued */
        delete: operations["removeGuardian"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/children/{childId}/invoices": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a child's invoices from linked academies, newest first */
        get: operations["listFamilyInvoices"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/children/{childId}/invoices/{invoiceId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a child's invoice with its items, payments and receipts */
        get: operations["getFamilyInvoice"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/children/{childId}/links": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a child's guardians and paired phone */
        get: operations["getChildLinks"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/children/{childId}/location": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read a child's shared position, which records a view that the student sees */
        get: operations["getChildLocation"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/children/{childId}/location-requests": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Ask a child to share their location */
        post: operations["requestLocationShare"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/children/{childId}/pairing-code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Issue a pairing code, as a guardian who has confirmed consent */
        post: operations["issuePairingCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/children/{childId}/recent-scores": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a child's last 6 scores for each academy and subject */
        get: operations["listRecentScores"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/children/{childId}/roster-links": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Link a child to the roster entry of an invite code */
        post: operations["acceptRosterInvite"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/children/{childId}/roster-links/{rosterEntryId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Unlink a child from an academy's roster entry */
        delete: operations["deleteRosterLink"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/children/{childId}/student": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Withdraw consent and unpair the child's student */
        delete: operations["unpairStudent"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/children/{childId}/student/sessions/{sessionId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Sign the child's phone out */
        delete: operations["revokeStudentSession"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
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
    "/kiosk/check-in-preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Read the given name of the active student who has an attendance number */
        post: operations["previewKioskCheckIn"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/kiosk/check-ins": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Record the arrival or departure of the student who has an attendance number */
        post: operations["recordKioskCheckIn"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/kiosk/session": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read the name of the calling kiosk's academy */
        get: operations["getKioskSession"];
        put?: never;
        post?: never;
        /** End the calling kiosk's session */
        delete: operations["endKioskSession"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read the user's profile with their children or guardians */
        get: operations["getProfile"];
        put?: never;
        post?: never;
        /** Delete the account and its personal data */
        delete: operations["deleteAccount"];
        options?: never;
        head?: never;
        /** Change fields of the user's profile */
        patch: operations["updateProfile"];
        trace?: never;
    };
    "/me/academy-notes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the user's private notes on academies, last edited first */
        get: operations["listAcademyNotes"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/academy-notes/{academyId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Save or delete the user's private note on an academy */
        put: operations["saveAcademyNote"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/alarm-alerts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Alert the guardians, and start a share if the student has consented */
        post: operations["sendAlarmAlert"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/alarm-alerts/{alarmId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read whether the student's alarm was pushed to a guardian and opened */
        get: operations["getAlarmReceipt"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/alarm-alerts/{alarmId}/stop": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Tell the guardians that the alarm has stopped, or that the student is safe */
        put: operations["stopAlarm"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/attendance": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read today's classes and events of a student, or of a guardian's children */
        get: operations["getTodayAttendance"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/attendance/{eventId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Change the kind of the student's recent scan */
        patch: operations["correctOwnScan"];
        trace?: never;
    };
    "/me/blocks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the users whom the user blocked, newest first */
        get: operations["listBlocks"];
        put?: never;
        /** Block the author of a post */
        post: operations["blockAuthor"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/blocks/{blockId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Unblock a user */
        delete: operations["deleteBlock"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/child-safety-statuses": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List each child's sharing status and recent alarm, without positions */
        get: operations["listChildSafetyStatuses"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/class-sessions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the next 30 days' class sessions of a guardian's children */
        get: operations["listUpcomingClassSessions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/comparison": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read the user's saved comparison */
        get: operations["getComparison"];
        /** Replace the user's saved comparison */
        put: operations["saveComparison"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/device-name": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Name the phone of the current session */
        put: operations["setDeviceName"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/email": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Change the user's mail address with the codes of both addresses */
        put: operations["changeEmail"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/email/codes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mail one code to the user's current address and one to the new address */
        post: operations["requestEmailChangeCodes"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/favorites": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the user's favorite academies, newest first */
        get: operations["listFavorites"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/favorites/{academyId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Add an academy to the user's favorites, priced for a subject and grade band */
        put: operations["addFavorite"];
        post?: never;
        /** Remove an academy from the user's favorites */
        delete: operations["removeFavorite"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/guardianships": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Become a guardian with an invite code */
        post: operations["acceptGuardianInvite"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/household": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the family dashboard: children, enrollments, fee history and averages */
        get: operations["getHousehold"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/inbox/items": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the notices, grades and reports addressed to the user's family, newest first */
        get: operations["listInboxItems"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/inbox/items/{itemId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get one inbox item */
        get: operations["getInboxItem"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/inbox/read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark the inbox items that match the filter as read by the user */
        post: operations["markInboxItemsRead"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/inbox/unread-counts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count the user's unread inbox items for each child that has any */
        get: operations["countUnreadInboxItems"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/inquiries": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the parent's inquiries, newest first */
        get: operations["listSentInquiries"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/location-consent": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Record the student's own consent to location sharing */
        put: operations["giveLocationConsent"];
        post?: never;
        /** Withdraw the consent, and erase the position and the audit records */
        delete: operations["withdrawLocationConsent"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/location-shares": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the student's shares and their viewers, newest first */
        get: operations["listLocationShares"];
        put?: never;
        /** Share this phone's location with the guardians for two hours */
        post: operations["startLocationShare"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/location-shares/{shareId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** End a share and erase its position */
        delete: operations["endLocationShare"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/location-shares/{shareId}/pause": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Report that this phone has lost its location access, until its next position */
        put: operations["pauseLocationShare"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/location-shares/{shareId}/position": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Replace the position of an active share */
        put: operations["updateSharedPosition"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/location-sharing": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read the student's location consent and active share */
        get: operations["getLocationSharingStatus"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/member-invite-preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Read the academy and role of a member invite code, without using it */
        post: operations["previewMemberInvite"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/memberships": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the user's academies, and the state of their verification */
        get: operations["listMemberships"];
        put?: never;
        /** Join the academy of a member invite code */
        post: operations["acceptMemberInvite"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/notification-settings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the push switches of the user's role */
        get: operations["listNotificationSettings"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/notification-settings/{topic}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Turn the pushes of a topic on or off */
        put: operations["updateNotificationSetting"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/notifications": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the user's notifications, newest first */
        get: operations["listNotifications"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/notifications/read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark a notification as read, and optionally all earlier ones */
        post: operations["markNotificationsRead"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/notifications/unread-count": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count the user's unread notifications, up to 100 */
        get: operations["countUnreadNotifications"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/ownership-offers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the academies whose owner named the user as successor */
        get: operations["listOwnershipOffers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/ownership-offers/{academyId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Decline to become an academy's owner */
        delete: operations["declineOwnershipOffer"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/pairing": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Pair a student who signed in by mail */
        post: operations["pairStudent"];
        /** End the student's own pairing */
        delete: operations["endOwnPairing"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/push-token": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Set the push token of the current session */
        put: operations["registerPushToken"];
        post?: never;
        /** Remove the push token of a session whose phone does not show notifications */
        delete: operations["unregisterPushToken"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/refund-estimates": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the refund estimates of each enrollment's current and next teaching periods */
        get: operations["listRefundEstimates"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/reviews/{academyId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Edit the parent's review of an academy */
        put: operations["updateReview"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/roster-invite-preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Read the academy and student of an invite code, without using it */
        post: operations["previewRosterInvite"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/roster-links": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the academies that the caller's children are linked to, with what is due */
        get: operations["listRosterLinks"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/schedule": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read the class times of a student, or of a guardian's children, for two weeks */
        get: operations["getFamilySchedule"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/sessions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the user's signed-in phones */
        get: operations["listSessions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/sessions/{sessionId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Sign one of the user's phones out */
        delete: operations["revokeSession"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/terms-acceptance": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Accept the current terms and privacy policy */
        put: operations["acceptTerms"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/tuition": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read the linked academies' invoices and the months that they have not billed */
        get: operations["getFamilyTuition"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/verification": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Request verification for an existing or a new listing, replacing an earlier request */
        put: operations["submitVerification"];
        post?: never;
        /** Delete a pending or rejected verification */
        delete: operations["withdrawVerification"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/posts/{postId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read a review or a question with its replies, oldest first */
        get: operations["getThread"];
        put?: never;
        post?: never;
        /** Delete the user's own post with its replies */
        delete: operations["deletePost"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/posts/{postId}/replies": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Reply to a question, or as the academy's owner to a review */
        post: operations["createReply"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/posts/{postId}/report": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Report a post to the operator */
        put: operations["reportPost"];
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
    "/regions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the provinces, districts or neighborhoods that have an open academy */
        get: operations["listRegions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/regions/enclosing": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the smallest district or province that holds the academies inside a bounding box */
        get: operations["getEnclosingRegion"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/store-links": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read the addresses of the app's store listings */
        get: operations["getStoreLinks"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/support-contact": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read the operator's address for questions and privacy requests */
        get: operations["getSupportContact"];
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
        /** @enum {string} */
        AcademySort: "relevance" | "name" | "tuition" | "rating" | "distance";
        Phone: string;
        /** @enum {string} */
        AttendanceKind: "in" | "out";
        BankAccount: {
            bankName: string;
            accountNumber: components["schemas"]["BankAccountNumber"];
            holderName: string;
        };
        BankAccountNumber: string;
        /** @enum {string} */
        ChangeCategory: "money" | "students" | "members" | "academy";
        /** @enum {string} */
        MarkStatus: "present" | "late" | "absent" | "excused";
        CourseEdit: {
            /** Format: uuid */
            id: string;
            name: string;
            subjects: components["schemas"]["Subject"][];
            gradeBands: components["schemas"]["GradeBand"][];
            monthlyFeeKRW: components["schemas"]["Fee"];
            monthlyMinutes: number | null;
            extras: {
                label: string;
                amountKRW: number;
            }[];
            /** @description Only a regular course can set the price of the academy. */
            isRegular: boolean;
        };
        Fee: number;
        /** @enum {string} */
        InquiryStage: "new" | "contacted" | "enrolled";
        /** @enum {string} */
        ListingReportTopic: "closed" | "stillOpen" | "moved" | "phone" | "fee" | "subject" | "other";
        /** @enum {string} */
        ListingReportOutcome: "corrected" | "dismissed";
        /** @enum {string} */
        StaffRole: "manager" | "instructor";
        NewPayment: {
            /** Format: uuid */
            invoiceId: string;
            /** @description The balanceKRW that the member saw. The request is refused when it has changed. */
            expectedBalanceKRW: number | null;
            kind: components["schemas"]["PaymentKind"];
            /** @description Null settles an unknown tuition. */
            amountKRW: number | null;
            /**
             * Format: date
             * @description The default is today.
             */
            paidOn?: string;
            method: components["schemas"]["PaymentMethod"] | null;
        };
        /** @enum {string} */
        PaymentKind: "payment" | "refund";
        /** @enum {string} */
        PaymentMethod: "card" | "transfer" | "cash" | "other";
        ReportFigures: {
            attendance: {
                /** @description The sessions that count: attended or absent. */
                scheduledCount: number;
                /** @description With late arrivals. */
                attendedCount: number;
                lateCount?: number;
                absentCount: number;
                excusedCount?: number;
                unrecordedCount?: number;
                /** @description Days with a visit and no attended session. */
                extraVisitCount: number;
                /** @description Null when scheduledCount is 0. */
                ratePercent: number | null;
            };
            subjects: {
                subject: components["schemas"]["Subject"];
                scoreCount: number;
                /** @description Scaled to a maximum of 100, with one decimal. */
                average: number;
                /** @description From the previous month's average, if it has one. */
                change: number | null;
            }[];
        };
        RosterContact: {
            relation: components["schemas"]["ContactRelation"];
            phone: components["schemas"]["Phone"];
        };
        /** @enum {string} */
        ContactRelation: "mother" | "father" | "guardian" | "student";
        /** @enum {string} */
        RosterStatus: "active" | "paused" | "withdrawn";
        RosterImportTable: {
            columns: {
                heading: string;
                field: components["schemas"]["RosterImportField"];
            }[];
            rows: {
                rowNumber: number;
                cells: string[];
            }[];
        };
        /** @enum {string} */
        RosterImportField: "name" | "school" | "grade" | "classes" | "motherPhone" | "fatherPhone" | "guardianPhone" | "studentPhone" | "amountKRW" | "paymentDay" | "birthDate" | "enrolledOn" | "status" | "note" | "ignored";
        StudentFeeItem: {
            /** @enum {string} */
            kind: "extra" | "discount";
            label: string;
            amountKRW: number;
        } | {
            /** @constant */
            kind: "percentDiscount";
            label: string;
            percent: number;
        };
        StudentFee: {
            tuitionKRW: (0 | components["schemas"]["Fee"]) | null;
            items: components["schemas"]["StudentFeeItem"][];
            fromMonth: string;
        };
        RosterStatusChange: {
            status: components["schemas"]["RosterStatus"];
            /** Format: date */
            fromDate: string;
        };
        NewProfile: {
            role: components["schemas"]["Role"];
            displayName: string;
            /** @constant */
            hasAcceptedTerms: true;
            /**
             * Format: date
             * @description Of the texts that the app showed. Without it, the user is asked again.
             */
            termsVersion?: string;
        };
        /** @enum {string} */
        AbsenceKind: "absent" | "late";
        /** @enum {string} */
        AbsenceReason: "sick" | "school" | "family" | "other";
        EnrollmentSchedule: {
            /** Format: date */
            fromDate: string;
            slots: components["schemas"]["EnrollmentSlot"][];
        };
        EnrollmentSlot: {
            /** @description 0 is Sunday. */
            weekday: number;
            start: string;
            end: string;
        };
        FeeItem: {
            label: string;
            amountKRW: number;
            isDiscount: boolean;
        };
        OneTimeCost: {
            /** Format: uuid */
            id: string;
            month: string;
            label: string;
            amountKRW: number;
            isDiscount: boolean;
        };
        /** @enum {string} */
        InboxKind: "notice" | "grade" | "report";
        /** @enum {string} */
        NotificationTopic: "attendance" | "notArrived" | "scheduleChange" | "absenceReport" | "alarm" | "locationSharing" | "notice" | "grade" | "report" | "paymentReminder" | "tuitionChange" | "inquiry" | "question" | "review" | "reply" | "verificationResult" | "linkChange";
        /** @enum {string} */
        PostReportReason: "abuse" | "falseClaim" | "advertising" | "personalData" | "other";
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
        AcademySearchResult: {
            items: components["schemas"]["AcademyCard"][];
            nextCursor: string | null;
            totalCount: number;
            /** @description Academies that match only with includeUnknown. One academy can have several unknown values. */
            unknownCounts: {
                total: number;
                subject: number;
                grade: number;
                tuition: number;
                capacity: number;
            };
            /** @description searchText names a sport whose schools are not in the education offices' data. */
            isSportsSchoolSearch: boolean;
        };
        AcademyCard: {
            /** Format: uuid */
            id: string;
            name: string;
            type: components["schemas"]["AcademyType"];
            /** @enum {string} */
            status: "open" | "closed";
            sido: string;
            sigungu: string;
            dong: string | null;
            /** @description The road and building number, which tell branches apart. */
            road: string | null;
            openedOn: string | null;
            category: ("studyHall" | "adultVocational") | null;
            subjects: components["schemas"]["Subject"][];
            grades: components["schemas"]["GradeBand"][];
            capacity: number | null;
            isVerified: boolean;
            /** @description The mean rating, to one decimal place. */
            rating: number | null;
            reviewCount: number;
            price: components["schemas"]["AcademyPrice"] | null;
            /** @description Only when price is null. */
            usualRange: components["schemas"]["UsualRange"] | null;
            /** @description Null without lat and lng, or without a position. */
            distanceM: number | null;
            /** @description True when distanceM is to the dong's point. */
            isDistanceApproximate: boolean;
        };
        /** @description The representative course, and the average for the same subject and grade band. */
        AcademyPrice: {
            /** @description The selected subject that the course prices, else the course's only subject. */
            subject: components["schemas"]["Subject"] | null;
            /** @description Null when no band is selected or the course names none. */
            gradeBand: components["schemas"]["GradeBand"] | null;
            course: components["schemas"]["Course"];
            /** @description Of monthly totals. */
            average: components["schemas"]["AreaAverage"] | null;
            comparison: components["schemas"]["PriceComparison"] | null;
        };
        Course: {
            /** Format: uuid */
            id: string;
            name: string;
            subjects: components["schemas"]["Subject"][];
            gradeBands: components["schemas"]["GradeBand"][];
            monthlyFeeKRW: number;
            monthlyMinutes: number | null;
            areMinutesEstimated: boolean;
            extras: components["schemas"]["CourseExtra"][];
            /** @description The monthly fee plus the extras. */
            monthlyTotalKRW: number;
            isRegular: boolean;
        };
        CourseExtra: {
            label: string;
            amountKRW: number;
        };
        AreaAverage: {
            /**
             * @description sigungu when the dong has fewer than 3 priced academies.
             * @enum {string}
             */
            level: "dong" | "sigungu";
            areaName: string;
            averageKRW: number;
            sampleSize: number;
        };
        PriceComparison: {
            /**
             * @description The unit of amountKRW and of every amount in area.
             * @enum {string}
             */
            basis: "hourly" | "monthly";
            /** @description The course's hourly rate or monthly total. */
            amountKRW: number;
            /** @description Negative below the average. Null when the parent should check the hours instead. */
            differencePercent: number | null;
            area: components["schemas"]["AreaStatistics"];
        };
        AreaStatistics: {
            /**
             * @description sigungu when the dong has fewer than 3 priced academies.
             * @enum {string}
             */
            level: "dong" | "sigungu";
            areaName: string;
            averageKRW: number;
            sampleSize: number;
            /** @description The 25th percentile. */
            usualLowKRW: number;
            /** @description The 75th percentile. */
            usualHighKRW: number;
            /** @description The 5th percentile. */
            lowKRW: number;
            /** @description The 95th percentile. */
            highKRW: number;
        };
        /** @description The middle half of the neighborhood's monthly totals. */
        UsualRange: {
            /**
             * @description sigungu when the dong has fewer than 3 priced academies.
             * @enum {string}
             */
            level: "dong" | "sigungu";
            areaName: string;
            sampleSize: number;
            /** @description The 25th percentile. */
            usualLowKRW: number;
            /** @description The 75th percentile. */
            usualHighKRW: number;
            subject: components["schemas"]["Subject"] | null;
            /** @description The type of the academies that the prices come from. */
            academyType: components["schemas"]["AcademyType"];
        };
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
        ErrorCode: "abusiveText" | "accountDeleted" | "alreadyGuardian" | "alreadyMember" | "alreadyVerified" | "amountExceedsInvoice" | "appUpdateRequired" | "attendanceInFuture" | "billingDateInFuture" | "bodyTooLarge" | "chargeExists" | "childAlreadyOnRoster" | "childAlreadyPaired" | "childPhoneNotPaired" | "classSessionEnded" | "classSessionExists" | "classSessionNotHeld" | "closureTooLong" | "discountExceedsFees" | "duplicateClassName" | "emailInUse" | "endMonthBeforeStart" | "entranceFarFromBuilding" | "entranceFarFromDong" | "entranceOutsideKorea" | "entranceOutsideProvince" | "expiredConsentCode" | "expiredSignInCode" | "familyRecordExists" | "feeChangedMeanwhile" | "forbidden" | "guardianConsentRequired" | "idempotencyKeyReused" | "inquiriesUnavailable" | "internalError" | "invalidBusinessNumber" | "invalidConsentCode" | "invalidEntranceCode" | "invalidGuardianInviteCode" | "invalidInput" | "invalidMemberInviteCode" | "invalidPairingCode" | "invalidRoadAddress" | "invalidRosterInviteCode" | "invalidSignInCode" | "invoiceChanged" | "listingLimitReached" | "listingNotVerifiable" | "locationConsentRequired" | "locationShareEnded" | "mailNotSent" | "mailboxReviewExists" | "malformedRequest" | "memberInviteNotFound" | "monthOutsideEnrollment" | "notFound" | "notOnRoster" | "ownAcademyReview" | "ownerMembershipFixed" | "paymentRefunded" | "postingClosed" | "preschoolScoreNotAllowed" | "primaryGuardianNotRemovable" | "primaryGuardianRequired" | "profileRequired" | "rateLimited" | "recipientNotOnRoster" | "reportAlreadySent" | "reportChanged" | "reportNotCorrectable" | "reviewExists" | "reviewHidden" | "roleInUse" | "rosterEntryAlreadyLinked" | "rosterEntryExists" | "rosterEntryHasPayments" | "rosterFull" | "scanAccuracyPoor" | "scanNotCorrectable" | "scanPositionMocked" | "scanTooFar" | "scoreAboveMax" | "serviceUnavailable" | "sharedWithOtherClasses" | "sheetEmpty" | "sheetTooLarge" | "sheetUnreadable" | "startMonthAfterFeeChange" | "studentAlreadyPaired" | "studentFeeChanged" | "studentNotInClass" | "tooManyChildren" | "tooManyEnrollments" | "tooManyFavorites" | "tooManyImportedClasses" | "tooManyInquiries" | "tooManyInquiriesToAcademy" | "tooManyKiosks" | "tooManyListingReports" | "tooManyNotes" | "tooManyNoticeRecipients" | "tooManyNotices" | "tooManyOneTimeCosts" | "tooManyPosts" | "tooManyRefusedScans" | "unauthenticated" | "unknownAttendanceNumber" | "unknownNeighborhood" | "userSuspended";
        Academy: {
            /** Format: uuid */
            id: string;
            name: string;
            type: components["schemas"]["AcademyType"];
            /** @enum {string} */
            status: "open" | "closed";
            sido: string;
            sigungu: string;
            dong: string | null;
            /** @description The road and building number, which tell branches apart. */
            road: string | null;
            openedOn: string | null;
            category: ("studyHall" | "adultVocational") | null;
            subjects: components["schemas"]["Subject"][];
            grades: components["schemas"]["GradeBand"][];
            capacity: number | null;
            isVerified: boolean;
            /** @description The mean rating, to one decimal place. */
            rating: number | null;
            reviewCount: number;
            price: components["schemas"]["AcademyPrice"] | null;
            /** @description Only when price is null. */
            usualRange: components["schemas"]["UsualRange"] | null;
            /** @description Null for a listing that a director added. */
            sourceId: string | null;
            sourceDate: string | null;
            registrationNumber: string | null;
            address: string;
            buildingName: string | null;
            /** @description Negative below ground. */
            floor: number | null;
            /** @description As registered with the education office. */
            instructorCount: number | null;
            phone: string | null;
            introduction: string | null;
            lat: number | null;
            lng: number | null;
            positionPrecision: ("entrance" | "building" | "dong") | null;
            /** @description Of the representative course, rounded for display. */
            hourlyRateKRW: number | null;
            monthlyHours: number | null;
            extras: components["schemas"]["CourseExtra"][];
            courses: components["schemas"]["Course"][];
            courseSource: ("owner" | "operator" | "office" | "neis") | null;
            courseSourceDate: string | null;
            instructors: components["schemas"]["Instructor"][];
            timetable: components["schemas"]["TimetableSlot"][];
            verifiedOwnerId: string | null;
            /** Format: date-time */
            updatedAt: string;
        };
        Instructor: {
            /** Format: uuid */
            id: string;
            name: string;
            subject: string;
        };
        TimetableSlot: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            classId: string;
            className: string;
            /** @description 0 is Sunday. */
            weekday: number;
            /** @description HH:mm */
            start: string;
            /** @description HH:mm */
            end: string;
        };
        ReportedAbsence: {
            /** Format: uuid */
            rosterEntryId: string;
            studentName: string;
            classSession: components["schemas"]["ClassSession"];
            report: components["schemas"]["AbsenceReport"];
        };
        ClassSession: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            classId: string;
            className: string;
            /** Format: date */
            date: string;
            start: string;
            end: string;
            /** @description True for history that recorded neither class nor times. */
            isAllDay: boolean;
            /** @enum {string} */
            kind: "regular" | "moved" | "makeUp";
            /**
             * @description A session is closed by a closure or a public holiday.
             * @enum {string}
             */
            state: "scheduled" | "cancelled" | "closed";
            /** @description The timetable's date of a moved session. */
            originalDate: string | null;
            note: string;
        };
        AbsenceReport: {
            kind: components["schemas"]["AbsenceKind"];
            reason: components["schemas"]["AbsenceReason"];
            note: string;
            /** @enum {string} */
            decision: "pending" | "excused" | "unexcused";
            /** Format: date-time */
            reportedAt: string;
        };
        Inquiry: {
            /** Format: uuid */
            id: string;
            /** @description Null after the sender's account is deleted. */
            name: string | null;
            /** @description Null after the sender's account is deleted. */
            phone: string | null;
            childGrade: components["schemas"]["ChildGrade"] | null;
            /** @enum {string} */
            source: "app" | "phone";
            /**
             * Format: uuid
             * @description Add the student to the roster with this id, so that an inquiry is enrolled once.
             */
            reservedEntryId: string;
            /** @description Null after the sender's account is deleted. */
            message: string | null;
            stage: components["schemas"]["InquiryStage"];
            note: string;
            isArchived: boolean;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
        };
        Assessment: {
            title: string;
            subject: components["schemas"]["Subject"];
            /** Format: date */
            date: string;
            max: number;
            grades: {
                /** Format: uuid */
                rosterEntryId: string;
                score: number | null;
                comment: string;
            }[];
            /** Format: uuid */
            id: string;
            /** @description It also covers students outside an instructor's classes. */
            isShared: boolean;
        };
        AttendanceOverview: {
            /** Format: date */
            date: string;
            isClosed: boolean;
            holidayName: string | null;
            /** @description Null when the academy set no closure. */
            closureNote: string | null;
            classSessions: components["schemas"]["ClassSessionSummary"][];
            /** @description Of the last week, newest first. */
            unrecordedSessions: components["schemas"]["ClassSessionSummary"][];
            pendingReportCount: number;
            hasEntranceCode: boolean;
        };
        ClassSessionSummary: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            classId: string;
            className: string;
            /** Format: date */
            date: string;
            start: string;
            end: string;
            /** @description True for history that recorded neither class nor times. */
            isAllDay: boolean;
            /** @enum {string} */
            kind: "regular" | "moved" | "makeUp";
            /**
             * @description A session is closed by a closure or a public holiday.
             * @enum {string}
             */
            state: "scheduled" | "cancelled" | "closed";
            /** @description The timetable's date of a moved session. */
            originalDate: string | null;
            note: string;
            studentCount: number;
            attendedCount: number;
            /** @description With excused absences. */
            absentCount: number;
        };
        AttendanceBook: {
            /** Format: date */
            date: string;
            isClosed: boolean;
            holidayName: string | null;
            /** @description Null when the academy set no closure. */
            closureNote: string | null;
            classSessions: components["schemas"]["ClassSessionSummary"][];
            entries: components["schemas"]["AttendanceBookEntry"][];
        };
        AttendanceBookEntry: {
            /** Format: uuid */
            id: string;
            name: string;
            /** @description By start time. */
            classSessions: components["schemas"]["StudentSession"][];
            /** @description Accepted events, oldest first. */
            events: components["schemas"]["AttendanceEvent"][];
        };
        StudentSession: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            classId: string;
            className: string;
            /** Format: date */
            date: string;
            start: string;
            end: string;
            /** @description True for history that recorded neither class nor times. */
            isAllDay: boolean;
            /** @enum {string} */
            kind: "regular" | "moved" | "makeUp";
            /**
             * @description A session is closed by a closure or a public holiday.
             * @enum {string}
             */
            state: "scheduled" | "cancelled" | "closed";
            /** @description The timetable's date of a moved session. */
            originalDate: string | null;
            note: string;
            status: components["schemas"]["AttendanceStatus"];
            report: components["schemas"]["AbsenceReport"] | null;
        };
        /**
         * @description notArrived is a running session that lacks a student who normally checks in.
         * @enum {string}
         */
        AttendanceStatus: "present" | "late" | "absent" | "excused" | "unrecorded" | "upcoming" | "notArrived" | "cancelled" | "closed";
        AttendanceEvent: {
            /** Format: uuid */
            id: string;
            kind: components["schemas"]["AttendanceKind"];
            /** Format: date-time */
            at: string;
            /** @enum {string} */
            source: "scan" | "kiosk" | "member" | "rollCall";
            /** @description Null unless source is scan. */
            distanceM: number | null;
            isCorrected: boolean;
        };
        BillingMonth: {
            /** @description By invoice month: the month and the five before it. */
            totals: components["schemas"]["BillingTotals"][];
            students: components["schemas"]["BilledStudent"][];
        };
        BillingTotals: {
            month: string;
            billedKRW: number;
            receivedKRW: number;
            refundedKRW: number;
            overdueKRW: number;
            upcomingKRW: number;
            refundDueKRW: number;
            /** @description The invoices with an unknown tuition, which no sum includes. */
            unknownCount: number;
        };
        BilledStudent: {
            /** Format: uuid */
            id: string;
            name: string;
            lastReminderAt: string | null;
            /** @description The month's, and earlier open ones, oldest first. */
            invoices: components["schemas"]["Invoice"][];
        };
        Invoice: {
            /** Format: uuid */
            id: string;
            month: string;
            /** Format: date */
            dueOn: string;
            /** @description The sum of the items. Null when the tuition is unknown. */
            amountKRW: number | null;
            receivedKRW: number;
            refundedKRW: number;
            /** @description Negative when a refund is due. Null while an unknown amount is owed. */
            balanceKRW: number | null;
            status: components["schemas"]["InvoiceStatus"];
        };
        /** @enum {string} */
        InvoiceStatus: "unpaid" | "paid" | "waived" | "void" | "refundDue";
        BillingSettings: {
            /**
             * @description Applies to later invoices, and in the account's first month to the issued ones too.
             * @enum {string}
             */
            periodKind: "calendarMonth" | "paymentDay";
            bankAccount: components["schemas"]["BankAccountOutput"] | null;
            isAutoReminderEnabled: boolean;
        };
        BuildingAcademy: {
            /** Format: uuid */
            id: string;
            name: string;
            subjects: components["schemas"]["Subject"][];
            /** @description Negative below ground. */
            floor: number | null;
            /** @description Of the representative course. */
            monthlyTotalKRW: number | null;
        };
        AcademyCalendar: {
            /** @description False when the year's public holidays are unknown. */
            hasHolidayData: boolean;
            days: components["schemas"]["AcademyCalendarDay"][];
            classSessions: components["schemas"]["ClassSession"][];
        };
        AcademyCalendarDay: {
            /** Format: date */
            date: string;
            isClosed: boolean;
            holidayName: string | null;
            /** @description Null when the academy set no closure. */
            closureNote: string | null;
        };
        ListingChangeRequest: {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            field: "name" | "address";
            value: string;
            /** @enum {string} */
            status: "pending" | "approved" | "rejected";
            operatorNote: string | null;
            /** Format: date-time */
            createdAt: string;
        };
        Change: {
            id: string;
            category: components["schemas"]["ChangeCategory"];
            /** @description What happened, in the language of Accept-Language. */
            title: string;
            /** @description Amounts, months or roles, one change on each line. */
            detail: string | null;
            /** @description Null for the operator. */
            actorName: string | null;
            /** Format: date-time */
            createdAt: string;
        };
        RollCall: {
            classSession: components["schemas"]["ClassSession"];
            instructorNames: string[];
            students: components["schemas"]["RollCallStudent"][];
        };
        RollCallStudent: {
            /** Format: uuid */
            id: string;
            name: string;
            status: components["schemas"]["AttendanceStatus"];
            /** @description The status once the mark is removed. */
            unmarkedStatus: components["schemas"]["AttendanceStatus"];
            isMarked: boolean;
            markedByName: string | null;
            /** @description True for a student who attends as their make-up. */
            isVisitor: boolean;
            arrival: components["schemas"]["AttendanceEvent"] | null;
            report: components["schemas"]["AbsenceReport"] | null;
        };
        ClosingPreview: {
            /** @description Roster entries, including withdrawn ones. */
            studentCount: number;
            /** @description Roster entries that are linked to a child. */
            familyCount: number;
            /** @description Members other than the owner. */
            staffCount: number;
            /** @description Inquiries that nobody has answered. */
            inquiryCount: number;
        };
        Entrance: {
            /** @description Null until the owner sets the entrance position. */
            code: {
                signature: string;
                /** Format: date-time */
                issuedAt: string;
            } | null;
            /** @description The entrance, or else the building. */
            position: {
                lat: number;
                lng: number;
            } | null;
            dongPosition: {
                lat: number;
                lng: number;
            } | null;
        };
        InquiryBoardPage: {
            items: components["schemas"]["Inquiry"][];
            nextCursor: string | null;
            /** @description The number of inquiries of each stage on later pages. */
            remainingCounts: {
                new: number;
                contacted: number;
                enrolled: number;
            };
        };
        MemberInvoice: {
            /** Format: uuid */
            id: string;
            month: string;
            /** Format: date */
            dueOn: string;
            /** @description The sum of the items. Null when the tuition is unknown. */
            amountKRW: number | null;
            receivedKRW: number;
            refundedKRW: number;
            /** @description Negative when a refund is due. Null while an unknown amount is owed. */
            balanceKRW: number | null;
            status: components["schemas"]["InvoiceStatus"];
            /** Format: uuid */
            rosterEntryId: string;
            studentName: string;
            academyName: string;
            /** @description No later payment is recorded in a closed account. */
            isAccountClosed: boolean;
            /** Format: date */
            startDate: string;
            /** Format: date */
            endDate: string;
            /** @description The deadline of a statutory refund. */
            refundDueOn: string | null;
            items: {
                kind: components["schemas"]["InvoiceItemKind"];
                label: string | null;
                /** @description Negative for a reduction. Null when unknown. */
                amountKRW: number | null;
                /** Format: uuid */
                id: string;
            }[];
            /** @description Oldest first. A family gets no reversed ones. */
            payments: components["schemas"]["Payment"][];
            bankAccount: components["schemas"]["BankAccountOutput"] | null;
            prorationOffer: components["schemas"]["Proration"] | null;
            removableItemIds: string[];
        };
        /** @enum {string} */
        InvoiceItemKind: "tuition" | "extra" | "discount" | "charge" | "arrears" | "proration" | "waiver" | "credit" | "void";
        Payment: {
            /** Format: uuid */
            id: string;
            kind: components["schemas"]["PaymentKind"];
            amountKRW: number | null;
            /** Format: date */
            paidOn: string;
            method: components["schemas"]["PaymentMethod"] | null;
            /** @description Always null for a family. */
            recorderName: string | null;
            isReversed: boolean;
            receipt: components["schemas"]["Receipt"] | null;
        };
        /** @description The values at the time of the payment. */
        Receipt: {
            number: number;
            academyName: string;
            registrationNumber: string | null;
            subjects: components["schemas"]["Subject"][];
            issuerName: string | null;
            studentName: string;
            birthDate: string | null;
            items: components["schemas"]["InvoiceLine"][];
        };
        InvoiceLine: {
            kind: components["schemas"]["InvoiceItemKind"];
            label: string | null;
            /** @description Negative for a reduction. Null when unknown. */
            amountKRW: number | null;
        };
        Proration: {
            basis: components["schemas"]["RefundBasis"];
            /** Format: date */
            firstDate: string;
            /** @description The sessions or calendar days from firstDate on. */
            billedCount: number;
            totalCount: number;
            reductionKRW: number;
        };
        /** @enum {string} */
        RefundBasis: "sessions" | "calendarDays";
        Kiosk: {
            /** Format: uuid */
            id: string;
            name: string;
            /** Format: date-time */
            createdAt: string;
            /** @description The time of the latest check-in. */
            lastUsedAt: string | null;
        };
        Listing: {
            name: string;
            address: string;
            introduction: string | null;
            phone: string | null;
            subjects: components["schemas"]["Subject"][];
            grades: components["schemas"]["GradeBand"][];
            capacity: number | null;
            courses: components["schemas"]["Course"][];
            courseSource: ("owner" | "operator" | "office" | "neis") | null;
            instructors: components["schemas"]["Instructor"][];
            classes: components["schemas"]["TimetableClass"][];
            /** @description The number of users whom a tuition change notifies. */
            favoriteCount: number;
        };
        TimetableClass: {
            name: string;
            slots: {
                /** @description 0 is Sunday. */
                weekday: number;
                start: string;
                end: string;
            }[];
            /** @description The first day of the slots. Without it, or if it is past, they apply from now. */
            fromDate?: string | null;
            /** Format: uuid */
            id: string;
        };
        /** @description The owner never learns who reported. */
        ListingReport: {
            /** Format: uuid */
            id: string;
            topic: components["schemas"]["ListingReportTopic"];
            details: string;
            /** Format: date-time */
            createdAt: string;
        };
        IssuedCode: {
            code: string;
            /** Format: date-time */
            expiresAt: string;
        };
        MemberList: {
            members: components["schemas"]["Member"][];
            /** @description Unused ones. Empty without manageMembers. */
            invites: components["schemas"]["MemberInvite"][];
            /** @description The classes that an instructor can be given. */
            classes: {
                /** Format: uuid */
                id: string;
                name: string;
            }[];
        };
        Member: {
            /** Format: uuid */
            id: string;
            /** @description What the academy calls the member. */
            name: string;
            /** @description The name that the user chose. */
            displayName: string;
            role: components["schemas"]["AcademyRole"];
            classes: {
                /** Format: uuid */
                id: string;
                name: string;
            }[];
            isCurrentUser: boolean;
        };
        /** @enum {string} */
        AcademyRole: "owner" | "manager" | "instructor";
        MemberInvite: {
            /** Format: uuid */
            id: string;
            name: string;
            role: components["schemas"]["StaffRole"];
            classes: {
                /** Format: uuid */
                id: string;
                name: string;
            }[];
            /** Format: date-time */
            expiresAt: string;
        };
        NoticeSummary: {
            /** Format: uuid */
            id: string;
            title: string;
            body: string;
            /** Format: date-time */
            sentAt: string;
            recipientCount: number;
            /** @description The recipients for whom a guardian or the student opened it. */
            readCount: number;
        };
        Notice: {
            /** Format: uuid */
            id: string;
            title: string;
            body: string;
            /** Format: date-time */
            sentAt: string;
            /** @description Unread first, then by name. */
            recipients: components["schemas"]["NoticeRecipient"][];
            /** @description It also covers students outside an instructor's classes. */
            isShared: boolean;
        };
        NoticeRecipient: {
            /** Format: uuid */
            rosterEntryId: string;
            name: string;
            isLinked: boolean;
            isRead: boolean;
        };
        OwnershipTransfer: {
            /** @description The member whom the owner named. */
            successor: components["schemas"]["Successor"] | null;
            /** @description Every member but the owner. */
            candidates: components["schemas"]["TransferCandidate"][];
        };
        Successor: {
            displayName: string;
            /** Format: date-time */
            namedAt: string;
            isVerificationPending: boolean;
        };
        TransferCandidate: {
            /** Format: uuid */
            memberId: string;
            displayName: string;
            role: components["schemas"]["AcademyRole"];
            /** Format: date-time */
            joinedAt: string;
        };
        ReminderResult: {
            sentCount: number;
            skipped: components["schemas"]["SkippedReminder"][];
        };
        SkippedReminder: {
            /** Format: uuid */
            rosterEntryId: string;
            /** @enum {string} */
            reason: "nothingDue" | "notActive" | "notLinked" | "dueBeforeLink" | "remindedToday";
        };
        ReminderPreview: {
            reminders: {
                /** Format: uuid */
                rosterEntryId: string;
                balanceKRW: number | null;
                title: string;
                body: string;
            }[];
            skipped: components["schemas"]["SkippedReminder"][];
        };
        PricePositionReport: {
            /** @description Each selection for which the academy has a price. */
            groups: components["schemas"]["PriceGroup"][];
            /** @description Null without a regular course. */
            position: components["schemas"]["PricePosition"] | null;
            favoriteCount: number;
        };
        PriceGroup: {
            /** @description Null for all subjects. */
            subject: components["schemas"]["Subject"] | null;
            /** @description Null for all grade bands. */
            gradeBand: components["schemas"]["GradeBand"] | null;
        };
        /** @description A sample includes the academy itself. An area with fewer than 3 prices is null. */
        PricePosition: {
            /** @description Null for all subjects. */
            subject: components["schemas"]["Subject"] | null;
            /** @description Null for all grade bands. */
            gradeBand: components["schemas"]["GradeBand"] | null;
            /** @description The representative course. */
            courseName: string;
            monthlyTotalKRW: number;
            neighborhood: components["schemas"]["NeighborhoodPrices"] | null;
            city: {
                /** @description A metropolitan city, or the 시 or 군 inside a province. */
                areaName: string;
                averageKRW: number;
                sampleSize: number;
            } | null;
        };
        NeighborhoodPrices: {
            /**
             * @description sigungu when the dong has fewer than 3 priced academies.
             * @enum {string}
             */
            level: "dong" | "sigungu";
            areaName: string;
            averageKRW: number;
            sampleSize: number;
            /** @description The share of the sample that is priced lower, with ties counted half. */
            percentile: number;
            lowerCount: number;
            higherCount: number;
            histogram: components["schemas"]["PriceHistogram"];
        };
        PriceHistogram: {
            startKRW: number;
            binWidthKRW: number;
            /** @description The first and last bins also count the prices beyond them. */
            counts: number[];
            ownBinIndex: number;
        };
        QuestionPage: {
            items: components["schemas"]["ThreadPreview"][];
            nextCursor: string | null;
            /** @description Excludes questions by blocked authors. */
            questionCount: number;
        };
        ThreadPreview: {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            kind: "review" | "question" | "reply";
            /** @description Null after the author deleted their account. */
            authorName: string | null;
            isOwn: boolean;
            /** @description A reply by the academy's verified owner. */
            isByOwner: boolean;
            /** @description Always false for a question or a reply. */
            hasChildOnRoster: boolean;
            rating: number | null;
            text: string;
            /** Format: date-time */
            createdAt: string;
            isEdited: boolean;
            /** @description For a guest: whether a parent could. */
            canReply: boolean;
            replyCount: number;
            /** @description The owner's first reply, or else the first reply. */
            topReply: components["schemas"]["Post"] | null;
        };
        Post: {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            kind: "review" | "question" | "reply";
            /** @description Null after the author deleted their account. */
            authorName: string | null;
            isOwn: boolean;
            /** @description A reply by the academy's verified owner. */
            isByOwner: boolean;
            /** @description Always false for a question or a reply. */
            hasChildOnRoster: boolean;
            rating: number | null;
            text: string;
            /** Format: date-time */
            createdAt: string;
            isEdited: boolean;
        };
        ReportSummary: {
            period: string;
            /** @description Whether a language model wrote the draft. */
            isAiDraft: boolean;
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            rosterEntryId: string;
            studentName: string;
            /** @enum {string} */
            status: "draft" | "sent";
            revision: number;
            isEdited: boolean;
            /** @description Whether a language model may still replace the body. */
            isModelPending: boolean;
            isLinked: boolean;
            isRead: boolean;
        };
        Report: {
            period: string;
            /** @description Whether a language model wrote the draft. */
            isAiDraft: boolean;
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            rosterEntryId: string;
            studentName: string;
            /** @enum {string} */
            status: "draft" | "sent";
            revision: number;
            isEdited: boolean;
            /** @description Whether a language model may still replace the body. */
            isModelPending: boolean;
            isLinked: boolean;
            isRead: boolean;
            body: string;
            figures: components["schemas"]["ReportFiguresOutput"];
            language: components["schemas"]["Language"];
            correctedAt: string | null;
            /** @description True when the records no longer give these figures. Such a draft is not sent. */
            isOutdated?: boolean;
            /** @description The starting point of a correction, for a sent report that a linked family reads. */
            correctionDraft?: {
                body: string;
                figures: components["schemas"]["ReportFiguresOutput"];
            };
            /** @description True for a draft from before the student was linked to a different family. It must be regenerated before it is sent. */
            hasFamilyChanged?: boolean;
        };
        ReviewPage: {
            items: components["schemas"]["ThreadPreview"][];
            nextCursor: string | null;
            summary: components["schemas"]["RatingSummary"];
            ownReview: {
                rating: number;
                text: string;
                isHidden: boolean;
            } | null;
        };
        RatingSummary: {
            rating: number | null;
            reviewCount: number;
            /** @description From 5 down to 1. */
            distribution: {
                rating: number;
                reviewCount: number;
            }[];
            /** @description Reviews by blocked authors, which the other fields exclude. */
            blockedCount: number;
        };
        Roster: {
            classes: components["schemas"]["RosterClass"][];
            entries: components["schemas"]["RosterEntry"][];
        };
        RosterClass: {
            /** Format: uuid */
            id: string;
            name: string;
        };
        /** @description grade, status and classIds are today's. Without manageRoster, note is null. Without manageBilling, paymentDay, amountKRW and lastReminderAt are null and invoices is empty. */
        RosterEntry: {
            name: string;
            school: string | null;
            grade: components["schemas"]["ChildGrade"] | null;
            birthDate: string | null;
            /** @description The first is the primary contact. */
            contacts: components["schemas"]["RosterContactOutput"][];
            note: string | null;
            status: components["schemas"]["RosterStatus"];
            /** Format: date */
            enrolledOn: string;
            paymentDay: number | null;
            /** @description The tuition, from the next invoice on. */
            amountKRW: (0 | components["schemas"]["Fee"]) | null;
            /** @description An id that the academy does not have is ignored. */
            classIds: string[];
            /** Format: uuid */
            id: string;
            /** @description True from 1 March for a preschool child or a graduate, until grade is saved. */
            needsGradeConfirmation: boolean;
            /** @description Past and future, oldest first. */
            statusChanges: components["schemas"]["RosterStatusChangeOutput"][];
            upcomingClassChanges: components["schemas"]["UpcomingClassChange"][];
            isLinked: boolean;
            lastReminderAt: string | null;
            /** @description Those with a balance and this month's, oldest first. */
            invoices: components["schemas"]["Invoice"][];
        };
        UpcomingClassChange: {
            /** Format: uuid */
            classId: string;
            /** Format: date */
            fromDate: string;
            /** @enum {string} */
            kind: "added" | "removed";
        };
        RosterImportPreview: {
            students: components["schemas"]["ImportedStudent"][];
            skippedRows: {
                rowNumber: number;
                text: string;
                /** @enum {string} */
                reason: "alreadyOnRoster" | "titleRow" | "missingName" | "nameTooLong";
            }[];
        };
        ImportedStudent: {
            name: string;
            school: string | null;
            grade: components["schemas"]["ChildGrade"] | null;
            birthDate: string | null;
            /** @description The first is the primary contact. */
            contacts: components["schemas"]["RosterContactOutput"][];
            note: string | null;
            status: components["schemas"]["RosterStatus"];
            rowNumber: number;
            enrolledOn: string | null;
            paymentDay: number | null;
            amountKRW: number | null;
            classNames: string[];
            /** @description Each is appended to the note. For the field `note`, the text that did not fit. */
            unreadCells: {
                field: components["schemas"]["RosterImportField"];
                text: string;
            }[];
        };
        RosterSheets: {
            sheets: {
                /** @description Empty outside a workbook. */
                name: string;
                /** @description The rows above the header, which the table omits. */
                titleRowCount: number;
                table: components["schemas"]["RosterImportTableOutput"];
            }[];
            oversizedSheetNames: string[];
        };
        IssuedRosterInvite: {
            code: string;
            /** Format: date-time */
            expiresAt: string;
            /** Format: uuid */
            rosterEntryId: string;
            /** @description The student types it on a kiosk. It is unique in the academy. */
            attendanceNumber: number;
        };
        RosterEntryDetail: {
            family: {
                childName: string;
                guardianName: string;
            } | null;
            /** @description The student types it on a kiosk. It is unique in the academy. */
            attendanceNumber: number;
            inviteExpiresAt: string | null;
            /** @description Every invoice, oldest first. */
            invoices: components["schemas"]["Invoice"][];
            /** @description Such an entry can be withdrawn but not deleted. */
            hasPayments: boolean;
        };
        AttendanceMonth: {
            /** Format: uuid */
            rosterEntryId: string;
            studentName: string;
            /** Format: uuid */
            academyId: string;
            academyName: string;
            summary: {
                /** @description The sessions that count: attended or absent. */
                scheduledCount: number;
                /** @description With late arrivals. */
                attendedCount: number;
                lateCount: number;
                absentCount: number;
                excusedCount: number;
                unrecordedCount: number;
                /** @description Days with a visit and no attended session. */
                extraVisitCount: number;
                /** @description Null when scheduledCount is 0. */
                ratePercent: number | null;
            };
            /** @description Only the days with a session or a visit. */
            days: components["schemas"]["AttendanceCalendarDay"][];
        };
        AttendanceCalendarDay: {
            /** Format: date */
            date: string;
            /** @description The student came, and attended no session. */
            isExtraVisit: boolean;
            /** @description By start time. */
            classSessions: components["schemas"]["StudentSession"][];
            /** @description Accepted events, oldest first. */
            events: components["schemas"]["AttendanceEvent"][];
        };
        StudentFeePreview: {
            changedInvoices: {
                month: string;
                previousKRW: number | null;
                amountKRW: number | null;
            }[];
            /** @description Adjusted invoices, which a fee change leaves alone. */
            keptMonths: string[];
        };
        Grade: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            academyId: string;
            academyName: string;
            title: string;
            subject: components["schemas"]["Subject"];
            /** Format: date */
            date: string;
            /** @description Null when the grade is only a comment. */
            score: number | null;
            max: number;
            comment: string;
        };
        Settlement: {
            /** @description Those that the change affects. */
            invoices: components["schemas"]["SettledInvoice"][];
            /** @description Over all of the student's invoices, as is owedKRW. */
            refundKRW: number;
            owedKRW: number;
            hasUnknownAmount: boolean;
            /** Format: date */
            refundDueOn: string;
        };
        SettledInvoice: {
            month: string;
            /** @enum {string} */
            action: "void" | "credit" | "bill";
            working: components["schemas"]["CreditWorking"] | null;
            previousKRW: number | null;
            amountKRW: number | null;
            /** @description Received less refunded. */
            paidKRW: number;
        };
        CreditWorking: {
            /**
             * Format: date
             * @description The student's last active day.
             */
            lastDate: string;
            basis: components["schemas"]["RefundBasis"];
            elapsedCount: number;
            totalCount: number;
            share: components["schemas"]["RefundShare"];
            /** @description The running month's fee, without one-time charges and arrears. */
            feeKRW: number;
            /** @description The fee for the rest of a period of over a month, credited in full. */
            laterKRW: number;
            /** @description The fee for the rest of the period after a pause ends. */
            resumedKRW: number;
            creditKRW: number;
        };
        /** @enum {string} */
        RefundShare: "all" | "twoThirds" | "half" | "none";
        Marker: components["schemas"]["ClusterMarker"] | components["schemas"]["AcademyMarker"] | components["schemas"]["BuildingMarker"] | components["schemas"]["DongMarker"];
        /** @description Fit the map to its bounds to expand it. */
        ClusterMarker: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            kind: "cluster";
            lat: number;
            lng: number;
            academyCount: number;
            /** @description The regions that it counts, largest first. Empty for a cluster of buildings. */
            areaNames: string[];
            bounds: components["schemas"]["Bounds"];
        };
        Bounds: {
            south: number;
            west: number;
            north: number;
            east: number;
        };
        AcademyMarker: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            kind: "academy";
            lat: number;
            lng: number;
            academyCount: number;
            /** Format: uuid */
            academyId: string;
            name: string;
            monthlyTotalKRW: number | null;
        };
        /** @description Academies at one position. List them with buildingLat and buildingLng. */
        BuildingMarker: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            kind: "building";
            lat: number;
            lng: number;
            academyCount: number;
            lowestMonthlyTotalKRW: number | null;
        };
        /** @description Academies located only by their dong. List them with precision=dong. */
        DongMarker: {
            /**
             * @description discriminator enum property added by openapi-typescript
             * @enum {string}
             */
            kind: "dong";
            lat: number;
            lng: number;
            academyCount: number;
            sido: string;
            sigungu: string;
            dong: string;
        };
        SearchSuggestions: {
            filters: components["schemas"]["FilterSuggestion"][];
            /** @description The best matches in the request's region, or in the country when it has none. */
            academies: components["schemas"]["AcademyCard"][];
            /** @description searchText names a sport whose schools are not in the education offices' data. */
            isSportsSchoolSearch: boolean;
        };
        /** @description The typed words, read as filters. */
        FilterSuggestion: {
            /** @description Null when no word names a region; the request's region then applies. */
            region: {
                sido: string;
                sigungu?: string;
                dong?: string;
            } | null;
            subjects: components["schemas"]["Subject"][];
            grade: components["schemas"]["GradeBand"] | null;
            /** @description The words that name no filter. */
            searchText: string;
            /** @description The totalCount of that search. */
            academyCount: number;
        };
        ScanResult: {
            event: components["schemas"]["AttendanceEvent"];
            academyName: string;
            /** @description The scan was ignored, and event is the earlier one. */
            isDuplicate: boolean;
            isCorrectable: boolean;
        };
        IssuedSession: {
            token: string;
            /** Format: uuid */
            userId: string;
            role: components["schemas"]["Role"];
        };
        SignInResult: {
            token: string;
            /** Format: uuid */
            userId: string;
            role: components["schemas"]["Role"];
            memberships: components["schemas"]["Membership"][];
        };
        Membership: {
            academy: {
                /** Format: uuid */
                id: string;
                name: string;
            };
            role: components["schemas"]["AcademyRole"];
            permissions: components["schemas"]["AcademyPermission"][];
            /** @description The classes that limit an instructor's permissions. */
            classes: {
                /** Format: uuid */
                id: string;
                name: string;
            }[];
        };
        /** @enum {string} */
        AcademyPermission: "editListing" | "answerPosts" | "manageMembers" | "manageKiosks" | "sendReports" | "exportRecords" | "manageAccount" | "manageInquiries" | "manageRoster" | "manageCalendar" | "manageBilling" | "readRoster" | "manageAttendance" | "manageNotices" | "manageGrades" | "draftReports";
        ChildAlarm: {
            childName: string;
            childPhone: components["schemas"]["Phone"] | null;
            alarm: components["schemas"]["Alarm"] | null;
        };
        Alarm: {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            startedAt: string;
            ageSeconds: number;
            stoppedAt: string | null;
            isSafe: boolean;
        };
        InvoiceDetail: {
            /** Format: uuid */
            id: string;
            month: string;
            /** Format: date */
            dueOn: string;
            /** @description The sum of the items. Null when the tuition is unknown. */
            amountKRW: number | null;
            receivedKRW: number;
            refundedKRW: number;
            /** @description Negative when a refund is due. Null while an unknown amount is owed. */
            balanceKRW: number | null;
            status: components["schemas"]["InvoiceStatus"];
            /** Format: uuid */
            rosterEntryId: string;
            studentName: string;
            academyName: string;
            /** @description No later payment is recorded in a closed account. */
            isAccountClosed: boolean;
            /** Format: date */
            startDate: string;
            /** Format: date */
            endDate: string;
            /** @description The deadline of a statutory refund. */
            refundDueOn: string | null;
            items: {
                kind: components["schemas"]["InvoiceItemKind"];
                label: string | null;
                /** @description Negative for a reduction. Null when unknown. */
                amountKRW: number | null;
                /** Format: uuid */
                id: string;
            }[];
            /** @description Oldest first. A family gets no reversed ones. */
            payments: components["schemas"]["Payment"][];
            bankAccount: components["schemas"]["BankAccountOutput"] | null;
        };
        ChildLinks: {
            guardians: {
                /** Format: uuid */
                id: string;
                displayName: string;
                isPrimary: boolean;
            }[];
            student: {
                displayName: string;
                hasEmail: boolean;
                /** @description Null while the student is signed out. */
                session: {
                    /** Format: uuid */
                    id: string;
                    /** @description Null until the phone has reported it. */
                    deviceName: string | null;
                    /** Format: date-time */
                    createdAt: string;
                } | null;
            } | null;
            /** @description The caller's own, which a pairing code requires. */
            hasConfirmedConsent: boolean;
            /** @description Of the caller's unused guardian invite. */
            inviteExpiresAt: string | null;
        };
        ChildLocation: {
            childName: string;
            /** @description Whether the child is signed in on a phone. */
            isPaired: boolean;
            /** @description The start of the child's latest alarm, if it is recent and has not stopped. */
            alarmAt: string | null;
            remainingSeconds: number | null;
            /** @description Whether the sharing phone has lost location access. */
            isPaused: boolean;
            /** @description The end of the last share, if it is recent. */
            endedAt: string | null;
            position: {
                lat: number;
                lng: number;
                accuracyM: number | null;
                /** Format: date-time */
                at: string;
                ageSeconds: number;
            } | null;
        };
        KioskCheckIn: {
            kind: components["schemas"]["AttendanceKind"];
            /** Format: date-time */
            at: string;
            /** @description True when an earlier check-in is returned. */
            isDuplicate: boolean;
        };
        Profile: {
            /** Format: uuid */
            id: string;
            role: components["schemas"]["Role"];
            displayName: string;
            /** @description Null for a student who signed in with a pairing code. */
            email: string | null;
            phone: string | null;
            /** @description The language of pushes. */
            language: components["schemas"]["Language"];
            neighborhood: {
                sido: string;
                /** @description Empty for 세종특별자치시. */
                sigungu: string;
                dong: string;
            } | null;
            /** @description The version of the terms that the user has yet to accept. */
            pendingTermsVersion: string | null;
            children: {
                /** Format: uuid */
                id: string;
                name: string;
                grade: components["schemas"]["ChildGrade"];
                /** @description The child is paired, and no guardian has confirmed consent by mail. */
                needsConsent: boolean;
            }[];
            /** @description The guardians of a paired student. */
            guardians: {
                /** Format: uuid */
                id: string;
                displayName: string;
                phone: string | null;
            }[];
        };
        AcademyNote: {
            /** Format: uuid */
            academyId: string;
            academyName: string;
            text: string;
        };
        ActiveLocationShare: {
            /** Format: uuid */
            id: string;
            /** @description A duration, since a phone's clock can be wrong. */
            remainingSeconds: number;
        };
        AlarmReceipt: {
            /** @description Whether a push to a guardian's phone was accepted. */
            isPushAccepted: boolean;
            /** @description The first guardian who opened the alarm. */
            openerName: string | null;
        };
        TodayAttendance: {
            /**
             * Format: date
             * @description The attendance day, which changes at 04:00.
             */
            date: string;
            /** @description One for each child and linked academy. */
            items: components["schemas"]["ChildAttendanceDay"][];
        };
        ChildAttendanceDay: {
            /** Format: uuid */
            childId: string;
            childName: string;
            /** Format: uuid */
            academyId: string;
            academyName: string;
            subject: components["schemas"]["Subject"];
            /** @description By start time. */
            classSessions: components["schemas"]["StudentSession"][];
            /** @description Accepted events, oldest first. */
            events: components["schemas"]["AttendanceEvent"][];
        };
        Block: {
            /** Format: uuid */
            id: string;
            displayName: string;
            /** Format: date-time */
            createdAt: string;
        };
        ChildSafetyStatus: {
            /** Format: uuid */
            childId: string;
            childName: string;
            isPaired: boolean;
            share: components["schemas"]["LocationShareSummary"] | null;
            /** @description The start of the child's latest alarm, if it is recent and has not stopped. */
            alarmAt: string | null;
        };
        LocationShareSummary: {
            /** @description A duration, since a phone's clock can be wrong. */
            remainingSeconds: number;
            /** @description Whether the sharing phone has lost location access. */
            isPaused: boolean;
            /** @description Null before the first position. */
            positionAgeSeconds: number | null;
        };
        ChildSession: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            classId: string;
            className: string;
            /** Format: date */
            date: string;
            start: string;
            end: string;
            /** @description True for history that recorded neither class nor times. */
            isAllDay: boolean;
            /** @enum {string} */
            kind: "regular" | "moved" | "makeUp";
            /**
             * @description A session is closed by a closure or a public holiday.
             * @enum {string}
             */
            state: "scheduled" | "cancelled" | "closed";
            /** @description The timetable's date of a moved session. */
            originalDate: string | null;
            note: string;
            status: components["schemas"]["AttendanceStatus"];
            report: components["schemas"]["AbsenceReport"] | null;
            /** Format: uuid */
            childId: string;
            childName: string;
            academyName: string;
        };
        FavoriteCard: {
            /** Format: uuid */
            id: string;
            name: string;
            type: components["schemas"]["AcademyType"];
            /** @enum {string} */
            status: "open" | "closed";
            sido: string;
            sigungu: string;
            dong: string | null;
            /** @description The road and building number, which tell branches apart. */
            road: string | null;
            openedOn: string | null;
            category: ("studyHall" | "adultVocational") | null;
            subjects: components["schemas"]["Subject"][];
            grades: components["schemas"]["GradeBand"][];
            capacity: number | null;
            isVerified: boolean;
            /** @description The mean rating, to one decimal place. */
            rating: number | null;
            reviewCount: number;
            price: components["schemas"]["AcademyPrice"] | null;
            /** @description Only when price is null. */
            usualRange: components["schemas"]["UsualRange"] | null;
            /** @description Null without lat and lng, or without a position. */
            distanceM: number | null;
            /** @description True when distanceM is to the dong's point. */
            isDistanceApproximate: boolean;
            /** @description The selection that the favorite was saved under, which chooses its price. */
            priceSelection: {
                subject?: components["schemas"]["Subject"][];
                grade?: components["schemas"]["GradeBand"];
                min?: number;
                max?: number;
            };
        };
        Household: {
            displayName: string;
            hasNeighborhood: boolean;
            children: components["schemas"]["HouseholdChild"][];
        };
        HouseholdChild: {
            name: string;
            grade: components["schemas"]["ChildGrade"];
            phone?: components["schemas"]["Phone"] | null;
            /** Format: uuid */
            id: string;
            /** @description True until a guardian saves the grade again. */
            needsGradeConfirmation: boolean;
            isPrimaryGuardian: boolean;
            enrollments: components["schemas"]["Enrollment"][];
        };
        Enrollment: {
            academyId: string | null;
            label: string;
            subject: components["schemas"]["Subject"];
            startMonth: string;
            endMonth: string | null;
            courseId: string | null;
            courseName: string | null;
            /** @description Who takes the child. */
            escortNote: string | null;
            paymentDay: number | null;
            /** @description The server marks each month as paid on its paymentDay. */
            isAutoPaid: boolean;
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            childId: string;
            /** @description Charged every month. */
            items: components["schemas"]["FeeItem"][];
            /** @description In month order, each after startMonth. */
            feeChanges: components["schemas"]["FeeChange"][];
            oneTimeCosts: components["schemas"]["OneTimeCost"][];
            /** @description In date order. The first also covers earlier days. */
            schedules: components["schemas"]["EnrollmentScheduleOutput"][];
            paidMonths: components["schemas"]["PaidMonth"][];
            /** @description The directory's fee for the course. */
            listedFee: components["schemas"]["ListedFee"] | null;
            /** @description The years whose fees may earn a tax credit. */
            taxCertificateYears: number[];
            /** @description For the subject and the child's grade band, around the academy or else the home. */
            average: components["schemas"]["AreaAverage"] | null;
        };
        FeeChange: {
            month: string;
            /** @description Charged every month. */
            items: components["schemas"]["FeeItem"][];
        };
        PaidMonth: {
            month: string;
            /** Format: date */
            paidOn: string;
            /** @description Set when another guardian marked the month. */
            payerName: string | null;
            /** @description The total of the one-time costs that the mark covers. */
            oneTimeKRW: number;
        };
        ListedFee: {
            /** Format: uuid */
            courseId: string;
            monthlyFeeKRW: number;
            /** @description The monthly fee plus the extras. */
            monthlyTotalKRW: number;
            /**
             * @description An owner's fee is not a registration.
             * @enum {string}
             */
            source: "owner" | "office" | "neis";
            sourceDate: string | null;
        };
        InboxItem: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            childId: string;
            childName: string;
            academyName: string;
            /** Format: date-time */
            createdAt: string;
            /** @description A correction also makes the item unread. */
            correctedAt: string | null;
            /** @description Whether this user has opened the item or marked all as read. */
            isRead: boolean;
            /** @description Whether this user has opened the item. */
            isOpened: boolean;
            /** @constant */
            kind: "notice";
            content: {
                title: string;
                body: string;
            };
        } | {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            childId: string;
            childName: string;
            academyName: string;
            /** Format: date-time */
            createdAt: string;
            /** @description A correction also makes the item unread. */
            correctedAt: string | null;
            /** @description Whether this user has opened the item or marked all as read. */
            isRead: boolean;
            /** @description Whether this user has opened the item. */
            isOpened: boolean;
            /** @constant */
            kind: "grade";
            content: components["schemas"]["Grade"];
        } | {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            childId: string;
            childName: string;
            academyName: string;
            /** Format: date-time */
            createdAt: string;
            /** @description A correction also makes the item unread. */
            correctedAt: string | null;
            /** @description Whether this user has opened the item or marked all as read. */
            isRead: boolean;
            /** @description Whether this user has opened the item. */
            isOpened: boolean;
            /** @constant */
            kind: "report";
            content: {
                period: string;
                body: string;
                figures: components["schemas"]["ReportFiguresOutput"];
                /** @description Whether a language model wrote the draft. */
                isAiDraft: boolean;
            };
        };
        SentInquiry: {
            /** Format: uuid */
            id: string;
            stage: components["schemas"]["InquiryStage"];
            /** Format: date-time */
            createdAt: string;
            /** Format: uuid */
            academyId: string;
            academyName: string;
            childGrade: components["schemas"]["ChildGrade"];
            phone: string;
            message: string;
            /** @description Nobody at the academy can read the inquiry any more. */
            isAccountClosed: boolean;
        };
        LocationShareRecord: {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            startedAt: string;
            endedAt: string | null;
            viewers: {
                /** @description Null for deleted accounts. */
                displayName: string | null;
                /** Format: date-time */
                firstViewedAt: string;
                /** Format: date-time */
                lastViewedAt: string;
                positionCount: number;
            }[];
        };
        LocationSharingStatus: {
            consentedAt: string | null;
            activeShare: components["schemas"]["ActiveLocationShare"] | null;
        };
        MemberInvitePreview: {
            academyName: string;
            academyAddress: string;
            /** @description What the academy will call the member. */
            name: string;
            role: components["schemas"]["StaffRole"];
            classes: {
                /** Format: uuid */
                id: string;
                name: string;
            }[];
        };
        MembershipList: {
            /** @description Oldest first. */
            memberships: components["schemas"]["Membership"][];
            /** @description The user's pending or rejected request. */
            verification: components["schemas"]["Verification"] | null;
        };
        Verification: {
            academyId: string | null;
            academyName: string;
            newListing: {
                sido: string;
                sigungu: string;
                dong: string;
                /** @description For a study room, only the road name and building number are kept. */
                roadAddress: string;
                type: components["schemas"]["AcademyType"];
                name: string;
                /** @description Issued by the education office. */
                registrationNumber: string;
            } | null;
            businessNo: string;
            representativeName: string;
            /** Format: date */
            openingDate: string;
            /** @enum {string} */
            status: "pending" | "verified" | "rejected";
            reason: components["schemas"]["VerificationReason"] | null;
            operatorNote: string | null;
            checkedAt: string | null;
            /** Format: date-time */
            createdAt: string;
        };
        /**
         * @description Why a verification is pending or rejected.
         * @enum {string}
         */
        VerificationReason: "registryCheck" | "operatorReview" | "closed" | "suspended" | "unregistered" | "mismatch" | "declined" | "revoked";
        NotificationSetting: {
            topic: components["schemas"]["NotificationTopic"];
            isEnabled: boolean;
            isEditable: boolean;
        };
        Notification: {
            id: string;
            kind: components["schemas"]["NotificationKind"];
            title: string;
            body: string;
            childId: string | null;
            academyId: string | null;
            recordId: string | null;
            isRead: boolean;
            /** Format: date-time */
            createdAt: string;
        };
        /** @enum {string} */
        NotificationKind: "attendance" | "attendanceCorrection" | "notArrived" | "absenceReport" | "absenceDecision" | "scheduleChange" | "alarm" | "alarmStopped" | "locationSharingStarted" | "locationSharingEnded" | "locationSharingRequested" | "tuitionChange" | "tuitionDue" | "inquiry" | "verificationResult" | "notice" | "grade" | "report" | "paymentReminder" | "familyLinkChange" | "rosterLinkChange" | "ownLinkChange" | "membershipChange" | "staffChange" | "question" | "reply" | "review" | "listingReport" | "listingReportResult" | "moderation";
        OwnershipOffer: {
            academy: {
                /** Format: uuid */
                id: string;
                name: string;
            };
            ownerName: string;
        };
        RefundEstimateList: {
            items: components["schemas"]["RefundEstimate"][];
        };
        RefundEstimate: {
            /** Format: uuid */
            enrollmentId: string;
            /** @description An invoice's estimate replaces the others on its dates. */
            invoiceId: string | null;
            month: string;
            /** @enum {string} */
            periodKind: "calendarMonth" | "paymentDay";
            /** Format: date */
            startDate: string;
            /** Format: date */
            endDate: string;
            amountKRW: number;
            /** @description The fee for the rest of a period of over a month, which each step includes. */
            laterKRW: number;
            /** @description The unpaid part of the invoice, which each step deducts. */
            balanceKRW: number;
            /** @description Empty when the estimate counts calendar days. */
            sessionDates: string[];
            /** @description The refund for each range of notice dates, in date order. Empty once settled. */
            steps: {
                /** Format: date */
                firstDate: string;
                /** Format: date */
                lastDate: string;
                share: components["schemas"]["RefundShare"];
                /** @description Negative when the family would still owe. */
                refundKRW: number;
            }[];
        };
        RosterInvite: {
            /** Format: uuid */
            academyId: string;
            academyName: string;
            subjects: components["schemas"]["Subject"][];
            studentName: string;
            grade: components["schemas"]["ChildGrade"] | null;
            amountKRW: number | null;
        };
        RosterLink: {
            /** Format: uuid */
            rosterEntryId: string;
            /** Format: uuid */
            childId: string;
            childName: string;
            /** Format: uuid */
            academyId: string;
            academyName: string;
            status: components["schemas"]["RosterStatus"];
            /** @description The student types it on a kiosk. It is unique in the academy. */
            attendanceNumber: number;
            /** @description The family keeps what it received, and gets nothing new. */
            isAccountClosed: boolean;
            paymentDay: number;
            /** @description Those with a balance and this month's, oldest first. */
            invoices: components["schemas"]["Invoice"][];
        };
        FamilySchedule: {
            /**
             * Format: date
             * @description The last day that linkedSchedules cover: next week's Sunday.
             */
            endDate: string;
            enrollments: components["schemas"]["ScheduledEnrollment"][];
            /** @description Each replaces the weekly times of the child's enrollments at its academy. */
            linkedSchedules: components["schemas"]["LinkedSchedule"][];
        };
        ScheduledEnrollment: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            childId: string;
            academyId: string | null;
            label: string;
            subject: components["schemas"]["Subject"];
            startMonth: string;
            endMonth: string | null;
            /** @description Who takes the child. */
            escortNote: string | null;
            /** @description In date order. The first also covers earlier days. */
            schedules: components["schemas"]["EnrollmentScheduleOutput"][];
        };
        LinkedSchedule: {
            /** Format: uuid */
            childId: string;
            /** Format: uuid */
            academyId: string;
            academyName: string;
            subject: components["schemas"]["Subject"];
            /** @description A moved one has its new date and times. */
            classSessions: components["schemas"]["LinkedClassSession"][];
        };
        LinkedClassSession: {
            /** Format: date */
            date: string;
            start: string;
            end: string;
            /** @description True for a past session whose times are unknown. */
            isAllDay: boolean;
            /** @enum {string} */
            status: "scheduled" | "cancelled" | "moved" | "makeUp";
        };
        SignedInDevice: {
            /** Format: uuid */
            id: string;
            /** @description Null until the phone has reported it. */
            deviceName: string | null;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            lastUsedAt: string;
            isCurrent: boolean;
        };
        FamilyTuition: {
            /** @description Unpaid, or from last month on. Each replaces its enrollments' due amount. */
            invoices: components["schemas"]["LinkedInvoice"][];
            /** @description From last month to the next. */
            uninvoicedMonths: components["schemas"]["UninvoicedMonth"][];
        };
        LinkedInvoice: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            childId: string;
            /** Format: uuid */
            academyId: string;
            academyName: string;
            month: string;
            /** Format: date */
            dueOn: string;
            /** @description Null when the academy has entered no amount. */
            amountKRW: number | null;
            /** @description 0 once settled. Null while an unknown amount is owed. */
            balanceKRW: number | null;
            /** @description Such as a textbook, a waiver or a proration. */
            hasOneTimeItems: boolean;
        };
        UninvoicedMonth: {
            /** Format: uuid */
            childId: string;
            /** Format: uuid */
            academyId: string;
            month: string;
            /** @description Of the coming invoice. Null when a paused or withdrawn student gets none. */
            dueOn: string | null;
        };
        ThreadPage: {
            items: components["schemas"]["Post"][];
            nextCursor: string | null;
            post: components["schemas"]["Post"];
            academy: {
                /** Format: uuid */
                id: string;
                name: string;
            };
            /** @description For a guest: whether a parent could. */
            canReply: boolean;
        };
        Region: {
            /** @enum {string} */
            level: "sido" | "sigungu" | "dong";
            name: string;
            sido: string;
            /** @description Null for a province; empty in 세종특별자치시. */
            sigungu: string | null;
            dong: string | null;
            academyCount: number;
            center: {
                lat: number;
                lng: number;
            } | null;
            bounds: components["schemas"]["Bounds"] | null;
        };
        BankAccountOutput: {
            bankName: string;
            accountNumber: components["schemas"]["BankAccountNumber"];
            holderName: string;
        };
        ReportFiguresOutput: {
            attendance: {
                /** @description The sessions that count: attended or absent. */
                scheduledCount: number;
                /** @description With late arrivals. */
                attendedCount: number;
                lateCount?: number;
                absentCount: number;
                excusedCount?: number;
                unrecordedCount?: number;
                /** @description Days with a visit and no attended session. */
                extraVisitCount: number;
                /** @description Null when scheduledCount is 0. */
                ratePercent: number | null;
            };
            subjects: {
                subject: components["schemas"]["Subject"];
                scoreCount: number;
                /** @description Scaled to a maximum of 100, with one decimal. */
                average: number;
                /** @description From the previous month's average, if it has one. */
                change: number | null;
            }[];
        };
        RosterContactOutput: {
            relation: components["schemas"]["ContactRelation"];
            phone: components["schemas"]["Phone"];
        };
        RosterStatusChangeOutput: {
            status: components["schemas"]["RosterStatus"];
            /** Format: date */
            fromDate: string;
        };
        RosterImportTableOutput: {
            columns: {
                heading: string;
                field: components["schemas"]["RosterImportField"];
            }[];
            rows: {
                rowNumber: number;
                cells: string[];
            }[];
        };
        StudentFeeOutput: {
            tuitionKRW: (0 | components["schemas"]["Fee"]) | null;
            items: components["schemas"]["StudentFeeItemOutput"][];
            fromMonth: string;
        };
        StudentFeeItemOutput: {
            /** @enum {string} */
            kind: "extra" | "discount";
            label: string;
            amountKRW: number;
        } | {
            /** @constant */
            kind: "percentDiscount";
            label: string;
            percent: number;
        };
        EnrollmentScheduleOutput: {
            /** Format: date */
            fromDate: string;
            slots: components["schemas"]["EnrollmentSlotOutput"][];
        };
        EnrollmentSlotOutput: {
            /** @description 0 is Sunday. */
            weekday: number;
            start: string;
            end: string;
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    searchAcademies: {
        parameters: {
            query?: {
                sido?: string;
                /** @description Needs sido. Empty or absent for 세종특별자치시. */
                sigungu?: string;
                /** @description Needs sido and sigungu. */
                dong?: string;
                /** @description May repeat; any of the subjects matches. */
                subject?: components["schemas"]["Subject"][];
                grade?: components["schemas"]["GradeBand"];
                /** @description Lowest monthly total in KRW. */
                min?: number;
                /** @description Highest monthly total in KRW. */
                max?: number;
                /** @description Lowest capacity. */
                cap?: number;
                searchText?: string;
                /** @description Also match academies whose filtered subject, grade, tuition or capacity is unknown. */
                includeUnknown?: boolean;
                /** @description The nextCursor of the previous page. */
                cursor?: string;
                limit?: number;
                /** @description relevance is the best text match, then the nearest with lat and lng, else the most informative listing. */
                sort?: components["schemas"]["AcademySort"];
                /** @description Origin of distanceM. */
                lat?: number;
                lng?: number;
                /** @description Lists the academies this near to lat and lng, in any district. */
                radiusM?: number;
                /** @description With buildingLng, lists the academies of a building marker. */
                buildingLat?: number;
                buildingLng?: number;
                /** @description With the other three bounds, lists the academies of a cluster of buildings. */
                clusterSouth?: number;
                clusterWest?: number;
                clusterNorth?: number;
                clusterEast?: number;
                /** @description With sido, sigungu and dong, lists the academies of a dong marker. */
                precision?: "dong";
            };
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
                    "application/json": components["schemas"]["AcademySearchResult"];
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
    getAcademy: {
        parameters: {
            query?: {
                /** @description May repeat; any of the subjects matches. */
                subject?: components["schemas"]["Subject"][];
                grade?: components["schemas"]["GradeBand"];
                /** @description Lowest monthly total in KRW. */
                min?: number;
                /** @description Highest monthly total in KRW. */
                max?: number;
            };
            header?: never;
            path: {
                academyId: string;
            };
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
                    "application/json": components["schemas"]["Academy"];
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
    updateAcademy: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @description A new name becomes a request to the operator. */
                    name?: string;
                    introduction?: string | null;
                    phone?: components["schemas"]["Phone"] | null;
                    subjects?: components["schemas"]["Subject"][];
                    grades?: components["schemas"]["GradeBand"][];
                    capacity?: number | null;
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    listAbsenceReports: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                academyId: string;
            };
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
                        items: components["schemas"]["ReportedAbsence"][];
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
    listArchivedInquiries: {
        parameters: {
            query?: {
                /** @description The nextCursor of the previous page. */
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                academyId: string;
            };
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
                        items: components["schemas"]["Inquiry"][];
                        nextCursor: string | null;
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
    listAssessments: {
        parameters: {
            query?: {
                /** @description The nextCursor of the previous page. */
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                academyId: string;
            };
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
                        items: components["schemas"]["Assessment"][];
                        nextCursor: string | null;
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
    saveAssessment: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
                assessmentId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    title: string;
                    subject: components["schemas"]["Subject"];
                    /** Format: date */
                    date: string;
                    max: number;
                    grades: {
                        /** Format: uuid */
                        rosterEntryId: string;
                        score: number | null;
                        comment: string;
                    }[];
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    deleteAssessment: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
                assessmentId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    updateAssessment: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
                assessmentId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    title?: string;
                    subject?: components["schemas"]["Subject"];
                    /** Format: date */
                    date?: string;
                    max?: number;
                    /** @description The changed grades. One that is left with no score and no comment is deleted. */
                    grades?: {
                        /** Format: uuid */
                        rosterEntryId: string;
                        score?: number | null;
                        comment?: string;
                    }[];
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    correctAttendanceEvent: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
                eventId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    kind: components["schemas"]["AttendanceKind"];
                    time: string;
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    deleteAttendanceEvent: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
                eventId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    getAttendanceOverview: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                academyId: string;
            };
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
                    "application/json": components["schemas"]["AttendanceOverview"];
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
    getAttendanceBook: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                academyId: string;
                date: string;
            };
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
                    "application/json": components["schemas"]["AttendanceBook"];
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
    getBillingMonth: {
        parameters: {
            query: {
                month: string;
            };
            header?: never;
            path: {
                academyId: string;
            };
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
                    "application/json": components["schemas"]["BillingMonth"];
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
    getBillingSettings: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                academyId: string;
            };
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
                    "application/json": components["schemas"]["BillingSettings"];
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
    updateBillingSettings: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /**
                     * @description Applies to later invoices, and in the account's first month to the issued ones too.
                     * @enum {string}
                     */
                    periodKind?: "calendarMonth" | "paymentDay";
                    bankAccount?: components["schemas"]["BankAccount"] | null;
                    isAutoReminderEnabled?: boolean;
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    listBuildingAcademies: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                academyId: string;
            };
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
                        items: components["schemas"]["BuildingAcademy"][];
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
    getAcademyCalendar: {
        parameters: {
            query: {
                month: string;
            };
            header?: never;
            path: {
                academyId: string;
            };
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
                    "application/json": components["schemas"]["AcademyCalendar"];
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
    setHolidayOpen: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
                date: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    isOpen: boolean;
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    setClosure: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: date */
                    startDate: string;
                    /** Format: date */
                    endDate: string;
                    isClosed: boolean;
                    /** @description The reason, which families read. */
                    note: string;
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    listListingChangeRequests: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                academyId: string;
            };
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
                        /** @description The latest request for each field. */
                        items: components["schemas"]["ListingChangeRequest"][];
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
    requestListingChanges: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    name?: string;
                    address?: {
                        sido: string;
                        sigungu: string;
                        dong: string;
                        /** @description For a study room, only the road name and building number are kept. */
                        roadAddress: string;
                    };
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    deleteListingChangeRequest: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
                requestId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    listChanges: {
        parameters: {
            query?: {
                /** @description The nextCursor of the previous page. */
                cursor?: string;
                limit?: number;
                category?: components["schemas"]["ChangeCategory"];
            };
            header?: never;
            path: {
                academyId: string;
            };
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
                        items: components["schemas"]["Change"][];
                        nextCursor: string | null;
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
    addCharge: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    rosterEntryIds: string[];
                    /** @enum {string} */
                    kind: "charge" | "arrears";
                    /** @description The current month or an earlier one. */
                    month: string;
                    label: string;
                    amountKRW: number;
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    changeRosterClasses: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    rosterEntryIds: string[];
                    /** Format: date */
                    fromDate: string;
                    /** @description An id that the academy does not have is ignored. */
                    addedClassIds: string[];
                    removedClassIds: string[];
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    decideAbsenceReport: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
                date: string;
                classSessionId: string;
                rosterEntryId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @enum {string} */
                    decision: "excused" | "unexcused";
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    setClassSessionCancelled: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
                date: string;
                classSessionId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    isCancelled: boolean;
                    /** @description The reason, which families read. */
                    note: string;
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    moveClassSession: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
                date: string;
                classSessionId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: date */
                    date: string;
                    start: string;
                    end: string;
                    /** @description The reason, which families read. */
                    note: string;
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    getRollCall: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                academyId: string;
                date: string;
                classSessionId: string;
            };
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
                    "application/json": components["schemas"]["RollCall"];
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
    updateRollCall: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
                date: string;
                classSessionId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    marks: {
                        /** Format: uuid */
                        rosterEntryId: string;
                        /** @description Null removes the mark. */
                        status: components["schemas"]["MarkStatus"] | null;
                    }[];
                    /** @description Skips a student who has a mark, an arrival or a report, or has left the session, by the time the edit is applied. */
                    keepsRecords?: boolean;
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    changeSessionVisitors: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
                date: string;
                classSessionId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    rosterEntryIds: string[];
                    /** @description False removes the students from the session's visitors. */
                    isVisiting: boolean;
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    saveClass: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
                classId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    name: string;
                    slots: {
                        /** @description 0 is Sunday. */
                        weekday: number;
                        start: string;
                        end: string;
                    }[];
                    /** @description The first day of the slots. Without it, or if it is past, they apply from now. */
                    fromDate?: string | null;
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    deleteClass: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
                classId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    addMakeUpSession: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
                classId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: date */
                    date: string;
                    start: string;
                    end: string;
                    /** @description The reason, which families read. */
                    note: string;
                    /** @description Some of the class's students, or null for all. */
                    rosterEntryIds: string[] | null;
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    getClosingPreview: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                academyId: string;
            };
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
                    "application/json": components["schemas"]["ClosingPreview"];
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
    closeAcademyAccount: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    saveCourses: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @description Added or changed courses. */
                    courses: components["schemas"]["CourseEdit"][];
                    deletedCourseIds: string[];
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    getEntrance: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                academyId: string;
            };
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
                    "application/json": components["schemas"]["Entrance"];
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
    setEntrance: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    lat: number;
                    lng: number;
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    reissueEntranceCode: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    getInquiryBoard: {
        parameters: {
            query?: {
                /** @description The nextCursor of the previous page. */
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                academyId: string;
            };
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
                    "application/json": components["schemas"]["InquiryBoardPage"];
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
    sendInquiry: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    name: string;
                    phone: components["schemas"]["Phone"];
                    childGrade: components["schemas"]["ChildGrade"];
                    message: string;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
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
    updateInquiry: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
                inquiryId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    stage?: components["schemas"]["InquiryStage"];
                    note?: string;
                    isArchived?: boolean;
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    saveInstructor: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
                instructorId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    name: string;
                    subject: string;
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    deleteInstructor: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
                instructorId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    getInvoice: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                academyId: string;
                invoiceId: string;
            };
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
                    "application/json": components["schemas"]["MemberInvoice"];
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
    removeInvoiceItem: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
                invoiceId: string;
                itemId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    prorateInvoice: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
                invoiceId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @description The amount of the offer that the member saw. */
                    reductionKRW: number;
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    waiveInvoice: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
                invoiceId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @description The balanceKRW that the member saw. The request is refused when it has changed. */
                    expectedBalanceKRW: number | null;
                    label: string | null;
                    /** @description Null waives an unknown tuition. */
                    amountKRW: number | null;
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    listKiosks: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                academyId: string;
            };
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
                        items: components["schemas"]["Kiosk"][];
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
    createKiosk: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                academyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /**
                     * Format: uuid
                     * @description A repeated id replaces that kiosk's token.
                     */
                    id?: string;
                    name: string;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        token: string;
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
    revokeKiosk: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
                kioskId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    getListing: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                academyId: string;
            };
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
                    "application/json": components["schemas"]["Listing"];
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
    listListingReports: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                academyId: string;
            };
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
                        /** @description The 20 oldest. */
                        items: components["schemas"]["ListingReport"][];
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
    reportListing: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    topic: components["schemas"]["ListingReportTopic"];
                    details: string;
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    settleListingReport: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
                listingReportId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    outcome: components["schemas"]["ListingReportOutcome"];
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    issueMemberInvite: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                academyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    name: string;
                    role: components["schemas"]["StaffRole"];
                    /** @description Ignored unless the role is instructor. */
                    classIds: string[];
                    /**
                     * Format: uuid
                     * @description A retry repeats it.
                     */
                    id: string;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["IssuedCode"];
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
    revokeMemberInvite: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
                inviteId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    replaceMemberInviteCode: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                academyId: string;
                inviteId: string;
            };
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
                    "application/json": components["schemas"]["IssuedCode"];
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
    listMembers: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                academyId: string;
            };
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
                    "application/json": components["schemas"]["MemberList"];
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
    removeMember: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
                memberId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    updateMember: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
                memberId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    name?: string;
                    role?: components["schemas"]["StaffRole"];
                    /** @description Ignored unless the role is instructor. */
                    classIds?: string[];
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    leaveAcademy: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    listNotices: {
        parameters: {
            query?: {
                /** @description The nextCursor of the previous page. */
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                academyId: string;
            };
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
                        items: components["schemas"]["NoticeSummary"][];
                        nextCursor: string | null;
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
    sendNotice: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    title: string;
                    body: string;
                    rosterEntryIds: string[];
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        /** @description The recipients that have a linked family. */
                        deliveredCount: number;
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
    getNotice: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                academyId: string;
                noticeId: string;
            };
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
                    "application/json": components["schemas"]["Notice"];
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
    deleteNotice: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
                noticeId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    listOutdatedReportDrafts: {
        parameters: {
            query: {
                period: string;
            };
            header?: never;
            path: {
                academyId: string;
            };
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
                        reportIds: string[];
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
    getOwnershipTransfer: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                academyId: string;
            };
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
                    "application/json": components["schemas"]["OwnershipTransfer"];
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
    nameSuccessor: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: uuid */
                    memberId: string;
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    cancelOwnershipTransfer: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    sendPaymentReminders: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    rosterEntryIds: string[];
                    /** @description Unless true, paused and withdrawn students are skipped. */
                    isChosenByName?: boolean;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReminderResult"];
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
    previewPaymentReminders: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                academyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    rosterEntryIds: string[];
                    /** @description Unless true, paused and withdrawn students are skipped. */
                    isChosenByName?: boolean;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReminderPreview"];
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
    reversePayments: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    paymentIds: string[];
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    recordPayments: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    payments: components["schemas"]["NewPayment"][];
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        paymentIds: string[];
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
    addPhoneInquiry: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    name: string;
                    phone: components["schemas"]["Phone"];
                    childGrade: components["schemas"]["ChildGrade"] | null;
                    message: string;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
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
    deletePhoneInquiry: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
                inquiryId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    getPricePosition: {
        parameters: {
            query?: {
                /** @description When absent or not priced, the academy's first priced subject is used. */
                subject?: components["schemas"]["Subject"];
                /** @description When absent or not priced, all grade bands are used. */
                grade?: components["schemas"]["GradeBand"];
            };
            header?: never;
            path: {
                academyId: string;
            };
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
                    "application/json": components["schemas"]["PricePositionReport"];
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
    listQuestions: {
        parameters: {
            query?: {
                /** @description The nextCursor of the previous page. */
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                academyId: string;
            };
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
                    "application/json": components["schemas"]["QuestionPage"];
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
    createQuestion: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    text: string;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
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
    countReportDrafts: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                academyId: string;
            };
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
                        items: {
                            period: string;
                            draftCount: number;
                        }[];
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
    listReports: {
        parameters: {
            query: {
                period: string;
            };
            header?: never;
            path: {
                academyId: string;
            };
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
                        items: components["schemas"]["ReportSummary"][];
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
    generateReports: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    period: string;
                    language: components["schemas"]["Language"];
                    rosterEntryIds: string[];
                    overwritesEdits?: boolean;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @description The generated drafts. */
                        reportIds: string[];
                        /** @description The students whose edited draft was kept. */
                        editedRosterEntryIds: string[];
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
    getReport: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                academyId: string;
                reportId: string;
            };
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
                    "application/json": components["schemas"]["Report"];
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
    deleteReportDraft: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
                reportId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    updateReportDraft: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
                reportId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    body: string;
                    /** @description The isAiDraft of the text that the director started from. */
                    isAiDraft: boolean;
                    /** @description Also applies the current records to the figures, and to an unedited summary in body. */
                    refreshesFigures?: boolean;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        revision: number;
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
    correctReport: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
                reportId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    revision: number;
                    body: string;
                    figures: components["schemas"]["ReportFigures"];
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    sendReports: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    reports: {
                        /** Format: uuid */
                        id: string;
                        revision: number;
                    }[];
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        sentCount: number;
                        /** @description The drafts that were skipped because isOutdated is true. */
                        outdatedReportIds: string[];
                        /** @description The drafts that were skipped because hasFamilyChanged is true. */
                        familyChangedReportIds: string[];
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
    listReviews: {
        parameters: {
            query?: {
                /** @description The nextCursor of the previous page. */
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                academyId: string;
            };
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
                    "application/json": components["schemas"]["ReviewPage"];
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
    createReview: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    text: string;
                    rating: number;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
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
    getRoster: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                academyId: string;
            };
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
                    "application/json": components["schemas"]["Roster"];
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
    addRosterEntries: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    entries: {
                        name: string;
                        school?: string | null;
                        grade: components["schemas"]["ChildGrade"] | null;
                        birthDate?: string | null;
                        /** @description The first is the primary contact. */
                        contacts?: components["schemas"]["RosterContact"][];
                        note?: string | null;
                        status: components["schemas"]["RosterStatus"];
                        /** Format: date */
                        enrolledOn: string;
                        /** @description A shorter month uses its last day. */
                        paymentDay: number;
                        /** @description The tuition, from the next invoice on. */
                        amountKRW: (0 | components["schemas"]["Fee"]) | null;
                        /** @description An id that the academy does not have is ignored. */
                        classIds: string[];
                        /** Format: uuid */
                        id: string;
                        /** @description A month that is already paid. Ignored when the entry gets no invoice for it. */
                        paidMonth?: string;
                    }[];
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    importRoster: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    table: components["schemas"]["RosterImportTable"];
                    /** @description The previewed students to add. */
                    rowNumbers: number[];
                    defaultPaymentDay: number;
                    /** Format: date */
                    defaultEnrolledOn: string;
                    /** @description Those who have paid this month. */
                    paidRowNumbers: number[];
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        addedCount: number;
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
    previewRosterImport: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                academyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RosterImportTable"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RosterImportPreview"];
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
    readRosterSheets: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                academyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @description Pasted rows. */
                    text: string;
                } | {
                    /** @description An .xlsx or .csv file. */
                    fileBase64: string;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RosterSheets"];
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
    listRosterInvites: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                academyId: string;
            };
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
                        items: {
                            /** Format: uuid */
                            rosterEntryId: string;
                            /** Format: date-time */
                            expiresAt: string;
                        }[];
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
    issueRosterInvites: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                academyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    rosterEntryIds: string[];
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["IssuedRosterInvite"][];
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
    getRosterEntry: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                academyId: string;
                rosterEntryId: string;
            };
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
                    "application/json": components["schemas"]["RosterEntryDetail"];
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
    deleteRosterEntry: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
                rosterEntryId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    updateRosterEntry: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
                rosterEntryId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    name?: string;
                    school?: string | null;
                    grade?: components["schemas"]["ChildGrade"] | null;
                    birthDate?: string | null;
                    /** @description The first is the primary contact. */
                    contacts?: components["schemas"]["RosterContact"][];
                    note?: string | null;
                    status?: components["schemas"]["RosterStatus"];
                    /** Format: date */
                    enrolledOn?: string;
                    /** @description A shorter month uses its last day. */
                    paymentDay?: number;
                    /** @description The tuition, from the next invoice on. */
                    amountKRW?: (0 | components["schemas"]["Fee"]) | null;
                    /** @description An id that the academy does not have is ignored. */
                    classIds?: string[];
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    getStudentAttendance: {
        parameters: {
            query: {
                month: string;
            };
            header?: never;
            path: {
                academyId: string;
                rosterEntryId: string;
            };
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
                    "application/json": components["schemas"]["AttendanceMonth"];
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
    reissueAttendanceNumber: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
                rosterEntryId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    addAttendanceEvent: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
                date: string;
                rosterEntryId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    kind: components["schemas"]["AttendanceKind"];
                    time: string;
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    previewEnrollmentDate: {
        parameters: {
            query: {
                enrolledOn: string;
            };
            header?: never;
            path: {
                academyId: string;
                rosterEntryId: string;
            };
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
                    "application/json": components["schemas"]["StudentFeePreview"];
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
    listStudentFees: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                academyId: string;
                rosterEntryId: string;
            };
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
                        /** @description The current month's fee, then each later change. */
                        fees: components["schemas"]["StudentFeeOutput"][];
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
    saveStudentFee: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
                rosterEntryId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    tuitionKRW: (0 | components["schemas"]["Fee"]) | null;
                    items: components["schemas"]["StudentFeeItem"][];
                    fromMonth: string;
                    /** @description The result of listStudentFees that the edit started from. */
                    expectedFees?: components["schemas"]["StudentFee"][];
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    previewStudentFee: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                academyId: string;
                rosterEntryId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["StudentFee"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StudentFeePreview"];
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
    listStudentGrades: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                academyId: string;
                rosterEntryId: string;
            };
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
                        /** @description Newest first. */
                        items: components["schemas"]["Grade"][];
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
    issueRosterInvite: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                academyId: string;
                rosterEntryId: string;
            };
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
                    "application/json": components["schemas"]["IssuedCode"];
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
    revokeRosterInvite: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
                rosterEntryId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    unlinkRosterEntry: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
                rosterEntryId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    listStudentReports: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                academyId: string;
                rosterEntryId: string;
            };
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
                        items: components["schemas"]["ReportSummary"][];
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
    previewSettlement: {
        parameters: {
            query: {
                status: components["schemas"]["RosterStatus"];
                fromDate: string;
            };
            header?: never;
            path: {
                academyId: string;
                rosterEntryId: string;
            };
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
                    "application/json": components["schemas"]["Settlement"];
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
    changeRosterStatus: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
                rosterEntryId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RosterStatusChange"];
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    exportRecords: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                academyId: string;
            };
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
                        /** @description An .xlsx file. */
                        base64: string;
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
    listMarkers: {
        parameters: {
            query: {
                sido?: string;
                /** @description Needs sido. Empty or absent for 세종특별자치시. */
                sigungu?: string;
                /** @description Needs sido and sigungu. */
                dong?: string;
                /** @description May repeat; any of the subjects matches. */
                subject?: components["schemas"]["Subject"][];
                grade?: components["schemas"]["GradeBand"];
                /** @description Lowest monthly total in KRW. */
                min?: number;
                /** @description Highest monthly total in KRW. */
                max?: number;
                /** @description Lowest capacity. */
                cap?: number;
                searchText?: string;
                /** @description Also match academies whose filtered subject, grade, tuition or capacity is unknown. */
                includeUnknown?: boolean;
                south: number;
                west: number;
                north: number;
                east: number;
            };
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
                        items: components["schemas"]["Marker"][];
                        /** @description The number of academies that the markers count. */
                        totalCount: number;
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
    listSearchSuggestions: {
        parameters: {
            query: {
                /** @description Words in any order; the first six count. Each matches the name, its initial consonants, a region, subject, grade band, course or building. */
                searchText: string;
                sido?: string;
                /** @description Needs sido. Empty or absent for 세종특별자치시. */
                sigungu?: string;
                /** @description Needs sido and sigungu. */
                dong?: string;
            };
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
                    "application/json": components["schemas"]["SearchSuggestions"];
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
    recordScan: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    lat: number;
                    lng: number;
                    /** Format: uuid */
                    academyId: string;
                    signature: string;
                    accuracyM?: number | null;
                    isMocked?: boolean;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ScanResult"];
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
    signInWithPairingCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @description Case, spaces and hyphens are ignored. */
                    code: string;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["IssuedSession"];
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
    requestSignInCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: email */
                    email: string;
                    /**
                     * Format: uuid
                     * @description A secret that the app keeps. A code works only with the value that requested it.
                     */
                    installationId?: string;
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    signOut: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    verifySignInCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: email */
                    email: string;
                    /**
                     * Format: uuid
                     * @description A secret that the app keeps. A code works only with the value that requested it.
                     */
                    installationId?: string;
                    code: string;
                    /** @description Send the same code again with this field after a profileRequired error. */
                    profile?: components["schemas"]["NewProfile"];
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignInResult"];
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
    createChild: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    name: string;
                    grade: components["schemas"]["ChildGrade"];
                    phone?: components["schemas"]["Phone"] | null;
                    /** Format: uuid */
                    id: string;
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    deleteChild: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                childId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    updateChild: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                childId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    name?: string;
                    grade?: components["schemas"]["ChildGrade"];
                    phone?: components["schemas"]["Phone"] | null;
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    getChildAlarm: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                childId: string;
            };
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
                    "application/json": components["schemas"]["ChildAlarm"];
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
    markAlarmOpened: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                childId: string;
                alarmId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    listChildAttendance: {
        parameters: {
            query: {
                month: string;
            };
            header?: never;
            path: {
                childId: string;
            };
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
                        items: components["schemas"]["AttendanceMonth"][];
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
    reportAbsence: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                childId: string;
                date: string;
                classSessionId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    kind: components["schemas"]["AbsenceKind"];
                    reason: components["schemas"]["AbsenceReason"];
                    note: string;
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    withdrawAbsenceReport: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                childId: string;
                date: string;
                classSessionId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    confirmGuardianConsent: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                childId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    code: string;
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    requestConsentCode: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                childId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    createEnrollment: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                childId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    academyId: string | null;
                    label: string;
                    subject: components["schemas"]["Subject"];
                    startMonth: string;
                    endMonth: string | null;
                    courseId?: string | null;
                    courseName?: string | null;
                    /** @description Who takes the child. */
                    escortNote?: string | null;
                    paymentDay?: number | null;
                    /** @description The server marks each month as paid on its paymentDay. */
                    isAutoPaid?: boolean;
                    /** @description Replaces the weekly times from its fromDate on. */
                    schedule?: components["schemas"]["EnrollmentSchedule"];
                    /** Format: uuid */
                    id: string;
                    /** @description Charged every month. */
                    items: components["schemas"]["FeeItem"][];
                    oneTimeCosts?: components["schemas"]["OneTimeCost"][];
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    deleteEnrollment: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                childId: string;
                enrollmentId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    updateEnrollment: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                childId: string;
                enrollmentId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    academyId?: string | null;
                    label?: string;
                    subject?: components["schemas"]["Subject"];
                    startMonth?: string;
                    endMonth?: string | null;
                    courseId?: string | null;
                    courseName?: string | null;
                    /** @description Who takes the child. */
                    escortNote?: string | null;
                    paymentDay?: number | null;
                    /** @description The server marks each month as paid on its paymentDay. */
                    isAutoPaid?: boolean;
                    /** @description Replaces the weekly times from its fromDate on. */
                    schedule?: components["schemas"]["EnrollmentSchedule"];
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    saveFeeChange: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                childId: string;
                enrollmentId: string;
                month: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @description Charged every month. */
                    items: components["schemas"]["FeeItem"][];
                    /** @description The month of the change that this one replaces. */
                    previousMonth?: string;
                    /** @description The monthly fee that the user was editing. Rejected when the stored fee differs. */
                    expectedFeeKRW?: number;
                    /** @description Replaces the month's one-time costs. */
                    oneTimeCosts?: components["schemas"]["OneTimeCost"][];
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    deleteFeeChange: {
        parameters: {
            query?: {
                /** @description Those of the same month. Kept by default. */
                oneTimeCosts?: "keep" | "delete";
            };
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                childId: string;
                enrollmentId: string;
                month: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    saveOneTimeCost: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                childId: string;
                enrollmentId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["OneTimeCost"];
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    deleteOneTimeCost: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                childId: string;
                enrollmentId: string;
                costId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    markMonthPaid: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                childId: string;
                enrollmentId: string;
                month: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: date */
                    paidOn: string;
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    unmarkMonthPaid: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                childId: string;
                enrollmentId: string;
                month: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    issueGuardianInvite: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                childId: string;
            };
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
                    "application/json": components["schemas"]["IssuedCode"];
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
    revokeGuardianInvite: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                childId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    removeGuardian: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                childId: string;
                guardianId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    listFamilyInvoices: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                childId: string;
            };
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
                        items: {
                            /** Format: uuid */
                            id: string;
                            month: string;
                            /** Format: date */
                            dueOn: string;
                            /** @description The sum of the items. Null when the tuition is unknown. */
                            amountKRW: number | null;
                            receivedKRW: number;
                            refundedKRW: number;
                            /** @description Negative when a refund is due. Null while an unknown amount is owed. */
                            balanceKRW: number | null;
                            status: components["schemas"]["InvoiceStatus"];
                            academyName: string;
                            /** @description No later payment is recorded in a closed account. */
                            isAccountClosed: boolean;
                        }[];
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
    getFamilyInvoice: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                childId: string;
                invoiceId: string;
            };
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
                    "application/json": components["schemas"]["InvoiceDetail"];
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
    getChildLinks: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                childId: string;
            };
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
                    "application/json": components["schemas"]["ChildLinks"];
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
    getChildLocation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                childId: string;
            };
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
                    "application/json": components["schemas"]["ChildLocation"];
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
    requestLocationShare: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                childId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    issuePairingCode: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                childId: string;
            };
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
                    "application/json": components["schemas"]["IssuedCode"];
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
    listRecentScores: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                childId: string;
            };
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
                        /** @description Newest first. */
                        items: components["schemas"]["Grade"][];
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
    acceptRosterInvite: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                childId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @description Case, spaces and hyphens are ignored. */
                    code: string;
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    deleteRosterLink: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                childId: string;
                rosterEntryId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    unpairStudent: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                childId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    revokeStudentSession: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                childId: string;
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    previewKioskCheckIn: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @description Any four digits. */
                    attendanceNumber: number;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        givenName: string;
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
    recordKioskCheckIn: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @description Any four digits. */
                    attendanceNumber: number;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["KioskCheckIn"];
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
    getKioskSession: {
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
                        academyName: string;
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
    endKioskSession: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    getProfile: {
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
                    "application/json": components["schemas"]["Profile"];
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
    deleteAccount: {
        parameters: {
            query?: {
                posts?: "anonymize" | "delete";
            };
            header?: {
                "idempotency-key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    updateProfile: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    role?: components["schemas"]["Role"];
                    displayName?: string;
                    phone?: components["schemas"]["Phone"] | null;
                    language?: components["schemas"]["Language"];
                    neighborhood?: {
                        sido: string;
                        /** @description Empty for 세종특별자치시. */
                        sigungu: string;
                        dong: string;
                    };
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    listAcademyNotes: {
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
                        items: components["schemas"]["AcademyNote"][];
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
    saveAcademyNote: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @description Empty text deletes the note. */
                    text: string;
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    sendAlarmAlert: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /**
                     * Format: uuid
                     * @description Generated by the app, which stops the alarm with it.
                     */
                    id?: string;
                    /** @description The time since the event. A duration, since a phone's clock can be wrong. */
                    elapsedSeconds?: number;
                    hasLocationAccess: boolean;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        share: components["schemas"]["ActiveLocationShare"] | null;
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
    getAlarmReceipt: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                alarmId: string;
            };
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
                    "application/json": components["schemas"]["AlarmReceipt"];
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
    stopAlarm: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                alarmId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @description The time since the event. A duration, since a phone's clock can be wrong. */
                    elapsedSeconds?: number;
                    /** @description Whether the student has said that they are safe. */
                    isSafe: boolean;
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    getTodayAttendance: {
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
                    "application/json": components["schemas"]["TodayAttendance"];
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
    correctOwnScan: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                eventId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    kind: components["schemas"]["AttendanceKind"];
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    listBlocks: {
        parameters: {
            query?: {
                /** @description The nextCursor of the previous page. */
                cursor?: string;
                limit?: number;
            };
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
                        items: components["schemas"]["Block"][];
                        nextCursor: string | null;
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
    blockAuthor: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: uuid */
                    postId: string;
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    deleteBlock: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                blockId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    listChildSafetyStatuses: {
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
                        items: components["schemas"]["ChildSafetyStatus"][];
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
    listUpcomingClassSessions: {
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
                        items: components["schemas"]["ChildSession"][];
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
    getComparison: {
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
                        entries: {
                            /** Format: uuid */
                            academyId: string;
                            /** @description Null selects the representative course. */
                            courseId: string | null;
                            /** @description The assumed hours a month. */
                            hours: number | null;
                            /** @description The hours that a quoted fee, or a listed fee without hours, covers. */
                            coveredHours: number | null;
                            /**
                             * @description The monthly fee that the academy quoted to the user. It replaces the listed fee.
                             * @default null
                             */
                            quotedFeeKRW: number | null;
                            addedExtras: {
                                label: string;
                                amountKRW: number;
                            }[];
                        }[];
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
    saveComparison: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    entries: {
                        /** Format: uuid */
                        academyId: string;
                        /** @description Null selects the representative course. */
                        courseId: string | null;
                        /** @description The assumed hours a month. */
                        hours: number | null;
                        /** @description The hours that a quoted fee, or a listed fee without hours, covers. */
                        coveredHours: number | null;
                        /**
                         * @description The monthly fee that the academy quoted to the user. It replaces the listed fee.
                         * @default null
                         */
                        quotedFeeKRW?: number | null;
                        addedExtras: {
                            label: string;
                            amountKRW: number;
                        }[];
                    }[];
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    setDeviceName: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    deviceName: string;
                    /**
                     * Format: uuid
                     * @description The value that the app sends with a sign-in.
                     */
                    installationId?: string;
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    changeEmail: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: email */
                    newEmail: string;
                    currentEmailCode: string;
                    newEmailCode: string;
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    requestEmailChangeCodes: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: email */
                    newEmail: string;
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    listFavorites: {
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
                        items: components["schemas"]["FavoriteCard"][];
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
    addFavorite: {
        parameters: {
            query?: {
                /** @description May repeat; any of the subjects matches. */
                subject?: components["schemas"]["Subject"][];
                grade?: components["schemas"]["GradeBand"];
                /** @description Lowest monthly total in KRW. */
                min?: number;
                /** @description Highest monthly total in KRW. */
                max?: number;
            };
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    removeFavorite: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    acceptGuardianInvite: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @description Case, spaces and hyphens are ignored. */
                    code: string;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        childId: string;
                        childName: string;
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
    getHousehold: {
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
                    "application/json": components["schemas"]["Household"];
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
    listInboxItems: {
        parameters: {
            query?: {
                /** @description The nextCursor of the previous page. */
                cursor?: string;
                limit?: number;
                childId?: string;
                kind?: components["schemas"]["InboxKind"];
            };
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
                        items: components["schemas"]["InboxItem"][];
                        nextCursor: string | null;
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
    getInboxItem: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                itemId: string;
            };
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
                    "application/json": components["schemas"]["InboxItem"];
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
    markInboxItemsRead: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: uuid */
                    childId?: string;
                    kind?: components["schemas"]["InboxKind"];
                    /** Format: uuid */
                    itemId?: string;
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    countUnreadInboxItems: {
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
                        items: {
                            /** Format: uuid */
                            childId: string;
                            unreadCount: number;
                        }[];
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
    listSentInquiries: {
        parameters: {
            query?: {
                /** @description The nextCursor of the previous page. */
                cursor?: string;
                limit?: number;
            };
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
                        items: components["schemas"]["SentInquiry"][];
                        nextCursor: string | null;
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
    giveLocationConsent: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    withdrawLocationConsent: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    listLocationShares: {
        parameters: {
            query?: {
                /** @description The nextCursor of the previous page. */
                cursor?: string;
                limit?: number;
            };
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
                        items: components["schemas"]["LocationShareRecord"][];
                        nextCursor: string | null;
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
    startLocationShare: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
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
                    "application/json": components["schemas"]["ActiveLocationShare"];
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
    endLocationShare: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                shareId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    pauseLocationShare: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                shareId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    updateSharedPosition: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                shareId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    lat: number;
                    lng: number;
                    accuracyM: number | null;
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    getLocationSharingStatus: {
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
                    "application/json": components["schemas"]["LocationSharingStatus"];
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
    previewMemberInvite: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @description Case, spaces and hyphens are ignored. */
                    code: string;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MemberInvitePreview"];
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
    listMemberships: {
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
                    "application/json": components["schemas"]["MembershipList"];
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
    acceptMemberInvite: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @description Case, spaces and hyphens are ignored. */
                    code: string;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        academyId: string;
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
    listNotificationSettings: {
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
                        items: components["schemas"]["NotificationSetting"][];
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
    updateNotificationSetting: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                topic: components["schemas"]["NotificationTopic"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    isEnabled: boolean;
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    listNotifications: {
        parameters: {
            query?: {
                /** @description The nextCursor of the previous page. */
                cursor?: string;
                limit?: number;
            };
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
                        items: components["schemas"]["Notification"][];
                        nextCursor: string | null;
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
    markNotificationsRead: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    notificationId: string;
                    includesEarlier?: boolean;
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    countUnreadNotifications: {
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
                        unreadCount: number;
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
    listOwnershipOffers: {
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
                        items: components["schemas"]["OwnershipOffer"][];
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
    declineOwnershipOffer: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    pairStudent: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @description Case, spaces and hyphens are ignored. */
                    code: string;
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    endOwnPairing: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    registerPushToken: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @constant */
                    platform: "android";
                    token: string;
                } | {
                    /** @constant */
                    platform: "ios";
                    /** Format: hex */
                    token: string;
                    /** @enum {string} */
                    apnsEnvironment: "sandbox" | "production";
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    unregisterPushToken: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    listRefundEstimates: {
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
                    "application/json": components["schemas"]["RefundEstimateList"];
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
    updateReview: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                academyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    text: string;
                    rating: number;
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    previewRosterInvite: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @description Case, spaces and hyphens are ignored. */
                    code: string;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RosterInvite"];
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
    listRosterLinks: {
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
                        items: components["schemas"]["RosterLink"][];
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
    getFamilySchedule: {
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
                    "application/json": components["schemas"]["FamilySchedule"];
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
    listSessions: {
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
                        items: components["schemas"]["SignedInDevice"][];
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
    revokeSession: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                sessionId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    acceptTerms: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** @constant */
                    termsVersion: "2027-01-09";
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    getFamilyTuition: {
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
                    "application/json": components["schemas"]["FamilyTuition"];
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
    submitVerification: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: uuid */
                    academyId?: string;
                    newListing?: {
                        sido: string;
                        sigungu: string;
                        dong: string;
                        /** @description For a study room, only the road name and building number are kept. */
                        roadAddress: string;
                        type: components["schemas"]["AcademyType"];
                        name: string;
                        /** @description Issued by the education office. */
                        registrationNumber: string;
                    };
                    businessNo: string;
                    representativeName: string;
                    /** Format: date */
                    openingDate: string;
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    withdrawVerification: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    getThread: {
        parameters: {
            query?: {
                /** @description The nextCursor of the previous page. */
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                postId: string;
            };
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
                    "application/json": components["schemas"]["ThreadPage"];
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
    deletePost: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                postId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    createReply: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                postId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    text: string;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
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
    reportPost: {
        parameters: {
            query?: never;
            header?: {
                "idempotency-key"?: string;
            };
            path: {
                postId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    reason: components["schemas"]["PostReportReason"];
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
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
    listRegions: {
        parameters: {
            query?: {
                sido?: string;
                /** @description Needs sido. Empty or absent for 세종특별자치시. */
                sigungu?: string;
            };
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
                        items: components["schemas"]["Region"][];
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
    getEnclosingRegion: {
        parameters: {
            query: {
                south: number;
                west: number;
                north: number;
                east: number;
            };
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
                        /** @description Null when the view spans several provinces. */
                        sido: string | null;
                        /** @description Null when the view spans several districts. */
                        sigungu: string | null;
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
    getStoreLinks: {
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
                        appStoreUrl: string | null;
                        playStoreUrl: string | null;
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
    getSupportContact: {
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
                        email: string;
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
