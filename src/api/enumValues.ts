// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const enumValues = {
  AcademySort: ["relevance","name","tuition","rating","distance"],
  AttendanceKind: ["in","out"],
  InquiryStage: ["new","contacted","enrolled"],
  InvoiceStatus: ["unpaid","paid","waived"],
  RosterStatus: ["active","paused","withdrawn"],
  InboxKind: ["notice","grade","report"],
  NotificationTopic: ["attendance","notArrived","alarm","locationSharing","notice","grade","report","paymentReminder","tuitionChange","inquiry","question","review","reply","verificationResult","linkChange"],
  PostReportReason: ["abuse","falseClaim","advertising","personalData","other"],
  ChildGrade: ["preschool","elementary1","elementary2","elementary3","elementary4","elementary5","elementary6","middle1","middle2","middle3","high1","high2","high3","adult"],
  GradeBand: ["preschool","elementary","middle","high","adult"],
  Language: ["ko","en"],
  Role: ["parent","student","director"],
  Subject: ["korean","english","math","science","socialStudies","coding","music","art","sports","foreignLanguage","other"],
  ErrorCode: ["abusiveText","accountDeleted","alreadyGuardian","alreadyVerified","attendanceInFuture","bodyTooLarge","childAlreadyOnRoster","childAlreadyPaired","childPhoneNotPaired","discountExceedsFees","duplicateClassName","emailInUse","endMonthBeforeStart","entranceOutsideKorea","expiredSignInCode","familyRecordExists","forbidden","idempotencyKeyReused","inquiriesUnavailable","internalError","invalidBusinessNumber","invalidEntranceCode","invalidGuardianInviteCode","invalidInput","invalidPairingCode","invalidRoadAddress","invalidRosterInviteCode","invalidSignInCode","listingLimitReached","listingNotVerifiable","locationConsentRequired","locationShareEnded","mailNotSent","malformedRequest","monthOutsideEnrollment","notFound","notOnRoster","ownAcademyReview","postingClosed","preschoolScoreNotAllowed","primaryGuardianNotRemovable","primaryGuardianRequired","profileRequired","rateLimited","recipientNotOnRoster","reportAlreadySent","reportChanged","reviewExists","reviewHidden","roleInUse","rosterEntryAlreadyLinked","rosterEntryExists","rosterFull","scanAccuracyPoor","scanNotCorrectable","scanPositionMocked","scanTooFar","scoreAboveMax","serviceUnavailable","sharedWithOtherClasses","startMonthAfterFeeChange","studentAlreadyPaired","tooManyChildren","tooManyEnrollments","tooManyFavorites","tooManyInquiries","tooManyInquiriesToAcademy","unauthenticated","unknownNeighborhood"],
  AttendanceStatus: ["present","extraVisit","absent","excused","closed","upcoming","untracked"],
  AcademyRole: ["owner","manager","instructor"],
  AcademyPermission: ["editListing","answerPosts","manageMembers","manageKiosks","sendReports","exportRecords","manageAccount","manageInquiries","manageRoster","manageCalendar","manageBilling","readRoster","manageAttendance","manageNotices","manageGrades","draftReports"],
  VerificationReason: ["registryCheck","operatorReview","closed","suspended","unregistered","mismatch","declined","revoked"],
  NotificationKind: ["attendance","attendanceCorrection","notArrived","alarm","alarmStopped","locationSharingStarted","locationSharingEnded","locationSharingRequested","tuitionChange","inquiry","verificationResult","notice","grade","report","paymentReminder","familyLinkChange","rosterLinkChange","ownLinkChange","question","reply","review","moderation"],
  AcademyType: ["academy","tutoring","studyRoom"],
} as const;
