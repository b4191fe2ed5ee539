export const visits = {
  statuses: {
    scheduled: "Scheduled",
    in_progress: "In progress",
    completed: "Completed",
    cancelled: "Cancelled",
  },
  overdue: "Overdue",
  passed: "Passed",
  notPassed: "Not passed",
} as const
