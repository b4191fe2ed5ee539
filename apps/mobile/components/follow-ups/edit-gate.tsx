import { followUpAbilities, type Workflow } from "@jawla/domain"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { AppHeader } from "@/components/shell/app-header"
import { EmptyState } from "@/components/ui/empty-state"
import { QueryState } from "@/components/ui/query-state"
import { Screen } from "@/components/ui/screen"
import { useProfile } from "@/context/session"
import type { Loadable } from "@/hooks/use-api"

interface EditGateProps<State extends { status: string }, Subject extends State> {
  query: Loadable<Subject>
  workflow: Workflow<State>
  /** The form, as a whole screen. */
  children: (record: Subject) => ReactNode
}

/** Shows an edit form once its record has loaded, and only to someone who may edit that record. */
export function EditGate<State extends { status: string }, Subject extends State>({
  query,
  workflow,
  children,
}: EditGateProps<State, Subject>) {
  const { t } = useTranslation()
  const profile = useProfile()
  if (query.data && followUpAbilities(workflow, profile, query.data).edit)
    return children(query.data)
  return (
    <Screen>
      <AppHeader title={t("common.edit")} />
      <QueryState query={query}>
        {({ status }) => (
          <EmptyState
            icon="lock"
            title={t(
              status === workflow.closedStatus ? "errors.record_closed" : "errors.forbidden",
            )}
          />
        )}
      </QueryState>
    </Screen>
  )
}
