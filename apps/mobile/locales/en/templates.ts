export const templates = {
  one: "Template",
  add: "New template",
  untitled: "Untitled template",
  version: "Version {{version}}",
  passFrom: "Passes from {{score}}",
  criteria_one: "{{count}} criterion",
  criteria_other: "{{count}} criteria",
  sections_one: "{{count}} section",
  sections_other: "{{count}} sections",
  picker: {
    empty: {
      title: "No published templates",
      message: "Publish one from Templates first.",
    },
  },
} as const
