export const settings = {
  language: "Language",
  account: "Account",
  name: "Name",
  role: "Role",
  organization: "Organization",
  signOut: {
    action: "Sign out",
    title: "Sign out?",
    message: "You will need a connection to sign in again.",
    unsentTitle: "Sign out with unsent work?",
    unsent_one:
      "{{count}} record has not reached the server. It stays on this device, and is sent only when you sign in here again.",
    unsent_other:
      "{{count}} records have not reached the server. They stay on this device, and are sent only when you sign in here again.",
  },
} as const
