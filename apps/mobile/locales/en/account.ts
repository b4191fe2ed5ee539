export const account = {
  tagline:
    "Inspect every branch, with or without signal, and follow each finding until it is fixed.",
  email: "E-mail",
  password: "Password",
  newPassword: "New password",
  setPassword: "Set password and sign in",
  signIn: {
    title: "Sign in",
    intro: "Use your work e-mail address.",
    ended: "Your session has ended. Sign in again: any unsent work is still on this device.",
  },
  code: {
    label: "Code",
    hint: "The 8 digits in the e-mail. They work for one hour.",
    send: "Send code",
    sendAgain: "Send a new code",
    sentAgain: "Check your e-mail for the new code.",
  },
  invitation: {
    link: "Accept an invitation",
    title: "Accept your invitation",
    intro: "Enter the code from your invitation, and choose a password.",
  },
  reset: {
    link: "Forgot password?",
    title: "Reset your password",
    askIntro: "We will e-mail you a code to set a new one.",
    intro: "If this address has an account, a code is on its way to it.",
  },
  organization: {
    title: "Create organization",
    askIntro: "First, we will e-mail you a code to confirm your address.",
    intro: "Enter the code that we sent to {{email}}.",
    name: "Organization name",
    yourName: "Your name",
  },
  timeZone: {
    label: "Time zone",
    hint: "Visits and action items become overdue by this zone's date.",
    device: "As on this device",
    cities: {
      "Asia/Riyadh": "Riyadh",
      "Asia/Dubai": "Dubai",
      "Asia/Kuwait": "Kuwait",
      "Asia/Qatar": "Doha",
      "Asia/Bahrain": "Manama",
      "Asia/Muscat": "Muscat",
      "Asia/Amman": "Amman",
      "Africa/Cairo": "Cairo",
    },
  },
} as const
