export const sync = {
  pill: "Sync queue: {{waiting}} waiting",
  pillFailed: "Sync queue: {{failed}} of {{waiting}} failed",
  states: {
    synced: "Synced",
    pending: "Pending sync",
    failed: "Sync failed",
  },
  queue: {
    title: "Sync queue",
    syncNow: "Sync now",
    sending: "Sending",
    empty: "Everything is synced",
    offline:
      "You are offline. Your work is saved on this device, and is sent as soon as you are connected.",
    visitTo: "Visit to {{branch}}",
    photos_one: "{{sent}} of {{count}} photo",
    photos_other: "{{sent}} of {{count}} photos",
    open: "Open",
    types: {
      visit: "Visit",
      action_item: "Action item",
      request: "Task or request",
    },
  },
  unsent: {
    creation: {
      visit: "The start of the visit",
      action_item: "The new action item",
      request: "The new request",
    },
    answers_one: "{{count}} answer",
    answers_other: "{{count}} answers",
    photos_one: "{{count}} photo",
    photos_other: "{{count}} photos",
    comments_one: "{{count}} comment",
    comments_other: "{{count}} comments",
    changes_one: "{{count}} change",
    changes_other: "{{count}} changes",
    submit: "The submission",
  },
  remedies: {
    retry: "Your work is safe on this device, and Jawla keeps trying to send it.",
    ask_operations:
      "Ask operations to restore it or give it back to you. Your work is kept, and is sent when they do.",
    correct: "Open it, correct it and send it again. Nothing is lost.",
    raise_item:
      "Your later answers and photos are kept in the visit's report, where you can raise them as action items.",
    discard: "See how it stands now, and discard your change if it is no longer needed.",
  },
  discard: {
    action: "Discard",
    title: "Discard this unsent work?",
    message: "The server does not have these, and they cannot be brought back:",
    confirm: "Discard for good",
  },
} as const
