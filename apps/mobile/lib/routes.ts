import type {
  ActionItemStatus,
  BranchQuery,
  BranchRequest,
  Day,
  RequestStatus,
  Role,
} from "@jawla/domain"
import type { NativeStackScreenProps } from "@react-navigation/native-stack"

/** `open` is scheduled and in progress together, as Home counts them. */
export const VISIT_TABS = ["upcoming", "in_progress", "completed", "cancelled", "open"] as const
export const ITEM_SCOPES = ["mine", "branch", "all", "to_verify"] as const
export const DUE_FILTERS = ["overdue", "today", "week", "month"] as const
export const TEMPLATE_TABS = ["current", "retired"] as const

/** A list's filters, and the record that is open beside it. */
type List<Filters = object> = (Partial<Filters> & { selected?: string }) | undefined

/** Params are stored between launches, so they hold plain JSON: ids and filters, never records. */
export type Routes = {
  SignIn: undefined
  AskForCode: { purpose: "reset" | "organization"; email: string }
  SetPassword: { purpose: "invitation" | "reset"; email: string }
  CreateOrganization: { email: string }

  Home: undefined
  Settings: undefined

  Visits: List<{
    tab: (typeof VISIT_TABS)[number]
    branchId: string
    from: Day
    to: Day
  }>
  Visit: { id: string }
  VisitForm: { id?: string; branchId?: string } | undefined
  Runner: { id: string }
  Summary: { id: string }

  ActionItems: List<{
    scope: (typeof ITEM_SCOPES)[number]
    status: ActionItemStatus[]
    due: (typeof DUE_FILTERS)[number]
    branchId: string
  }>
  ActionItem: { id: string }
  /** With `late`, the item takes over the work that came too late for that criterion. */
  ActionItemForm:
    | { id?: string; branchId?: string; visitId?: string; criterionId?: string; late?: boolean }
    | undefined

  Requests: List<{ type: BranchRequest["type"]; status: RequestStatus[]; branchId: string }>
  Request: { id: string }
  RequestForm: { id?: string; branchId?: string; type?: BranchRequest["type"] } | undefined

  Branches: List<{ q: string; sort: BranchQuery["sort"] }>
  Branch: { id: string }
  BranchForm: { id?: string } | undefined

  Templates: List<{ tab: (typeof TEMPLATE_TABS)[number] }>
  Template: { id: string }
  TemplateEditor: { id?: string } | undefined

  Users: List<{ q: string; role: Role }>
  User: { id: string }
  UserForm: { id?: string } | undefined
}

export type RouteName = keyof Routes
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<Routes, Name>
export type DetailRoute = "Visit" | "ActionItem" | "Request" | "Branch" | "Template" | "User"
