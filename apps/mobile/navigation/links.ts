import {
  ACTION_ITEM_STATUSES,
  anyOf,
  BRANCH_SORTS,
  REQUEST_STATUSES,
  REQUEST_TYPES,
  ROLES,
} from "@jawla/domain"
import type { LinkingOptions } from "@react-navigation/native"
import * as z from "zod"
import { DUE_FILTERS, ITEM_SCOPES, TEMPLATE_TABS, VISIT_TABS } from "@/lib/routes"
import type { RootRoutes } from "@/navigation/stack"

const day = z.iso.date()

/** A link comes from outside, so a value that its screen would not understand is left out. */
function withParams(path: string, params: Record<string, z.ZodType>) {
  const entries = Object.entries(params)
  return {
    path,
    parse: Object.fromEntries(
      entries.map(([name, schema]) => [name, (text: string) => schema.safeParse(text).data]),
    ),
    stringify: Object.fromEntries(entries.map(([name]) => [name, String])),
  }
}

/** Every screen has an address, such as `jawla://visits/<id>`. */
export const links: LinkingOptions<RootRoutes> = {
  prefixes: ["jawla://"],
  config: {
    screens: {
      SignIn: "sign-in",
      AskForCode: "code/:purpose",
      SetPassword: "password/:purpose",
      CreateOrganization: "organization",
      Main: {
        initialRouteName: "Home",
        screens: {
          Home: "home",
          Settings: "settings",
          Visits: withParams("visits", { tab: z.enum(VISIT_TABS), from: day, to: day }),
          Visit: "visits/:id",
          VisitForm: "visit-form",
          Runner: "visits/:id/run",
          Summary: "visits/:id/summary",
          ActionItems: withParams("action-items", {
            scope: z.enum(ITEM_SCOPES),
            status: anyOf(ACTION_ITEM_STATUSES),
            due: z.enum(DUE_FILTERS),
          }),
          ActionItem: "action-items/:id",
          ActionItemForm: "action-item-form",
          Requests: withParams("requests", {
            type: z.enum(REQUEST_TYPES),
            status: anyOf(REQUEST_STATUSES),
          }),
          Request: "requests/:id",
          RequestForm: withParams("request-form", { type: z.enum(REQUEST_TYPES) }),
          Branches: withParams("branches", { sort: z.enum(BRANCH_SORTS) }),
          Branch: "branches/:id",
          BranchForm: "branch-form",
          Templates: withParams("templates", { tab: z.enum(TEMPLATE_TABS) }),
          Template: "templates/:id",
          TemplateEditor: "template-editor",
          Users: withParams("users", { role: z.enum(ROLES) }),
          User: "users/:id",
          UserForm: "user-form",
        },
      },
    },
  },
}
