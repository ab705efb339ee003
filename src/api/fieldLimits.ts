// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const fieldLimits = {
  updateAcademy: {"name":100,"introduction":2000,"subjects":20,"grades":10,"capacity":9999},
  saveClass: {"name":40,"slots.weekday":6,"slots":49},
  saveCourses: {"courses.name":100,"courses.subjects":20,"courses.gradeBands":10,"courses.monthlyFeeKRW":99999999,"courses.monthlyMinutes":44640,"courses.extras.label":30,"courses.extras.amountKRW":99999999,"courses.extras":10,"courses":1000,"deletedCourseIds":1000},
  saveInstructor: {"name":40,"subject":60},
  signInWithPairingCode: {"code":40},
  requestSignInCode: {"email":254},
  verifySignInCode: {"email":254,"profile.displayName":40},
  createChild: {"name":40},
  updateChild: {"name":40},
  createEnrollment: {"label":100,"items.label":40,"items.amountKRW":99999999,"items":20},
  updateEnrollment: {"label":100},
  saveFeeChange: {"items.label":40,"items.amountKRW":99999999,"items":20},
  updateProfile: {"displayName":40,"neighborhood.sido":40,"neighborhood.sigungu":40,"neighborhood.dong":40},
  saveComparison: {"entries.hours":744,"entries.coveredHours":744,"entries.addedExtras.label":30,"entries.addedExtras.amountKRW":99999999,"entries.addedExtras":10,"entries":4},
  acceptGuardianInvite: {"code":40},
  pairStudent: {"code":40},
  registerPushToken: {"token":1024},
  submitClaim: {"studyRoom.name":100,"studyRoom.sido":40,"studyRoom.sigungu":40,"studyRoom.dong":40,"studyRoom.roadAddress":100,"studyRoom.registrationNumber":40,"representativeName":60},
} as const;
