export const actionItems = {
  title: "Action item",
  new: "New action item",
  edit: "Edit action item",
  raised: "Action item raised",
  scope: "Whose action items",
  scopes: { mine: "Mine", branch: "Branch", all: "All", to_verify: "To verify" },
  choose: "Choose an action item",
  unverified: "Not yet verified",
  dueFilters: {
    any: "Any date",
    overdue: "Overdue",
    today: "Due today",
    week: "Next 7 days",
    month: "Next 30 days",
  },
  empty: {
    mine: {
      title: "Nothing is assigned to you",
      message: "Action items that are yours to fix will appear here.",
    },
    branch: {
      title: "Nothing to follow up at your branches",
      message: "Raise one when something needs fixing.",
    },
    all: {
      title: "No action items to follow up",
      message: "Raise one from a visit's finding, or on its own.",
    },
    to_verify: {
      title: "Nothing to verify",
      message: "Items wait here for your check once they are marked as done.",
    },
  },
  finding: "Finding",
  openVisit: "Open visit",
} as const
