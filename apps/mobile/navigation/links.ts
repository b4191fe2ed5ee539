import type { LinkingOptions } from "@react-navigation/native"
import type { RootRoutes } from "@/navigation/stack"

const withStatusList = (path: string) => ({
  path,
  parse: { status: (statuses: string) => statuses.split(",") },
  stringify: { status: String },
})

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
          Visits: "visits",
          Visit: "visits/:id",
          VisitForm: "visit-form",
          Runner: "visits/:id/run",
          Summary: "visits/:id/summary",
          ActionItems: withStatusList("action-items"),
          ActionItem: "action-items/:id",
          ActionItemForm: "action-item-form",
          Requests: withStatusList("requests"),
          Request: "requests/:id",
          RequestForm: "request-form",
          Branches: "branches",
          Branch: "branches/:id",
          BranchForm: "branch-form",
          Templates: "templates",
          Template: "templates/:id",
          TemplateEditor: "template-editor",
          Users: "users",
          User: "users/:id",
          UserForm: "user-form",
        },
      },
    },
  },
}
