export const requests = {
  new: "New task or request",
  type: "Type",
  types: { task: "Task", maintenance: "Maintenance" },
  titles: { task: "Task", maintenance: "Maintenance request" },
  edit: { task: "Edit task", maintenance: "Edit maintenance request" },
  raised: { task: "Task created", maintenance: "Maintenance request created" },
  category: "Category",
  commonCategories: "Common categories",
  categories: {
    refrigeration: "Refrigeration",
    airConditioning: "Air conditioning",
    electrical: "Electrical",
    plumbing: "Plumbing",
    equipment: "Equipment",
  },
  choose: "Choose a task or request",
  empty: {
    all: "No tasks or requests yet",
    task: "No tasks yet",
    maintenance: "No maintenance requests yet",
    message: "Give a branch a task, or report something that needs repair.",
  },
} as const
