import { createChecklistReader } from "../db/checklists"
import { actionItemRoutes } from "./action-items"
import { answerRoutes } from "./answers"
import { branchRoutes } from "./branches"
import { commentRoutes } from "./comments"
import { overviewRoutes } from "./overviews"
import { photoUploadRoutes } from "./photo-uploads"
import { photoRoutes } from "./photos"
import { requestRoutes } from "./requests"
import type { Routes } from "./services"
import { submissionRoutes } from "./submissions"
import { templateVersionRoutes } from "./template-versions"
import { templateRoutes } from "./templates"
import { visitRoutes } from "./visits"

const RESOURCES = [
  branchRoutes,
  templateRoutes,
  templateVersionRoutes,
  visitRoutes,
  answerRoutes,
  submissionRoutes,
  photoUploadRoutes,
  photoRoutes,
  actionItemRoutes,
  requestRoutes,
  commentRoutes,
  overviewRoutes,
]

export const recordRoutes: Routes = async (app, services) => {
  const checklistOf = createChecklistReader()
  for (const routes of RESOURCES) app.register(routes, { ...services, checklistOf })
}
