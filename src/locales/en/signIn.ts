import type * as ko from "../ko";
import type { Translation } from "../Translation";

export const signIn: Translation<typeof ko.signIn> = {
  sessionExpired: "Your session ended. Please sign in again.",
  editsKept: "Pending changes are sent when you return to the same account.",
  leave: {
    title: "Leave without signing in?",
    message: "Anything you were typing will be lost. Pending changes are kept.",
    action: "Leave",
  },
  email: {
    title: "Welcome!",
    message: "No password needed. We'll email you a sign-in code.",
    label: "Email address",
    hint: "New here? We'll create your account.",
    invalid: "Enter an address such as name@example.com.",
    submit: "Send code",
    pairTitle: "Use a pairing code",
    pairCaption: "Students don't need an email",
  },
  code: {
    title: "Check your email",
    message: "We sent a 6-digit code to this address.",
    label: "Sign-in code",
    incomplete: "Enter all 6 digits.",
    submit: "Continue",
    changeEmail: "Change address",
    resend: "Resend code",
    resendIn: "Resend in {{count}} s",
    help: "A code works for 10 minutes, even after a resend. If you don't see the email, check your spam folder.",
  },
  profile: {
    title: "Nice to meet you",
    message: "Tell us who you are, and we'll set the app up for you.",
    isOldEnough: "I'm 14 or older",
    acceptsTerms: "I accept the terms of service",
    acceptsPrivacyPolicy: "I accept the privacy policy",
    incomplete: "Enter a name and check all three items.",
    agreementRequired: "Please check this.",
    underageHelp: "Under 14? Ask your guardian for a pairing code instead.",
    submit: "Create account",
  },
};
