// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export const fieldLimits = {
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
} as const;
