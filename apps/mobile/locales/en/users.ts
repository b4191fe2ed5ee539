export const users = {
  one: "User",
  choose: "Choose a user",
  edit: "Edit role and branches",
  search: "Search by name",
  you: "You",
  invited: "Invited",
  deactivated: "Deactivated",
  alone: "You are the only user so far. Invite your inspectors and branch managers.",
  fields: {
    display_name: "Full name",
    email: "E-mail",
    role: "Role",
    branches: "Branches",
    locale: "Language",
  },
  roleHints: {
    inspector: "Conducts the visits assigned to them and raises action items.",
    branch_manager: "Sees their branches' visits and scores, and works on what was found.",
    operations: "Sees everything, and manages branches, templates, users and the schedule.",
  },
  branchHints: {
    inspector: "They see these branches' tasks and requests, and can be sent to any branch.",
    branch_manager: "They see the visits, action items and requests of these branches.",
    operations: "Operations see every branch. These count as their own in lists and pickers.",
  },
  noBranches: {
    inspector: "None assigned. They see the branches that they visit.",
    branch_manager: "None assigned, so this manager sees no visits yet.",
    operations: "Operations see every branch.",
  },
  localeHint: "Their invitation is written in this language.",
  ownRole: "This is your own account. With another role you can no longer manage users.",
  saved: "User saved",
  invite: {
    action: "Invite user",
    submit: "Send invitation",
    sent: "Invitation sent to {{email}}",
    pending: "The invitation has not been accepted yet. Its code works for one hour.",
    resend: "Send invitation again",
  },
  deactivate: {
    action: "Deactivate user",
    title: "Deactivate {{name}}?",
    message:
      "They are signed out at once and cannot sign in. Their visits and action items stay theirs until you reassign them.",
    ownMessage:
      "This is your own account. You are signed out at once, and only another operations user can reactivate you.",
    confirm: "Deactivate",
    done: "User deactivated",
  },
  reactivate: {
    notice: "This account is deactivated and cannot sign in.",
    action: "Reactivate user",
    done: "User reactivated",
  },
  picker: {
    atThisBranch: "At this branch",
    empty: {
      title: "Nobody has this role yet",
      message: "Invite them from Users first.",
    },
  },
} as const
