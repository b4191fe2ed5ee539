export const home = {
  greeting: "Hello, {{name}}",
  schedule: "Schedule visit",
  newVisit: "New visit",
  exactly: "{{number}}",
  moreThan: "{{number}}+",
  counts: {
    my_open_items: "My open action items",
    items_to_verify: "Items to verify",
    open_requests: "Open requests",
  },
  groups: {
    today: "Today's visits",
    overdue: "Overdue visits",
    upcoming: "Coming up",
  },
  emptyGroup: "Nothing planned.",
  noVisits: {
    title: "No visits scheduled",
    inspector: "Visits appear here when operations assign them to you.",
    branch_manager: "Visits to your branches appear here once they are planned.",
    operations: "Choose a branch, a template and an inspector to plan one.",
  },
  setUp: {
    title: "Get ready for your first visit",
    branch: {
      title: "Add a branch",
      detail: "The places that you inspect",
    },
    template: {
      title: "Publish a template",
      detail: "The criteria that a visit scores",
    },
    inspector: {
      title: "Invite an inspector",
      detail: "And the managers of your branches",
    },
  },
} as const
