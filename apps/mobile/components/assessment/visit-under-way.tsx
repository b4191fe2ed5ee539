import { canConductVisit, type TemplateDetail } from "@jawla/domain"
import { CommonActions, useIsFocused } from "@react-navigation/native"
import { type ReactNode, useEffect } from "react"
import { AppHeader } from "@/components/shell/app-header"
import { QueryState } from "@/components/ui/query-state"
import { Screen } from "@/components/ui/screen"
import { useProfile } from "@/context/session"
import { useStack } from "@/hooks/use-stack"
import { useVisit } from "@/hooks/use-visits"
import type { VisitView } from "@/services/sync/views/types"

export interface OpenVisit {
  visit: VisitView
  template: TemplateDetail
}

interface VisitUnderWayProps {
  id: string
  /** For the header, until the visit has loaded. */
  title: string
  children: (open: OpenVisit) => ReactNode
}

/**
 * Frames the runner and the summary. Both are only for the visit's own inspector, while it is in
 * progress: once it is submitted, here or on another device, they give way to its own screen.
 */
export function VisitUnderWay({ id, title, children }: VisitUnderWayProps) {
  const profile = useProfile()
  const query = useVisit(id)
  const { data } = query

  if (!data) {
    return (
      <Screen>
        <AppHeader title={title} />
        <QueryState query={query}>{children}</QueryState>
      </Screen>
    )
  }
  const underWay = data.visit.status === "in_progress" && canConductVisit(profile, data.visit)
  return <Screen>{underWay ? children(data) : <LeaveForVisit id={id} />}</Screen>
}

function LeaveForVisit({ id }: Pick<VisitUnderWayProps, "id">) {
  const stack = useStack()
  const focused = useIsFocused()

  useEffect(() => {
    if (!focused) return
    stack.dispatch((state) => {
      const kept = state.routes
        .filter(({ name }) => name !== "Runner" && name !== "Summary")
        .map(({ key, name, params }) => ({ key, name, params }))
      // As its own screen, or selected beside a list.
      const isBeneath = Object.values(kept.at(-1)?.params ?? {}).includes(id)
      const routes = isBeneath ? kept : [...kept, { name: "Visit", params: { id } }]
      return CommonActions.reset({ index: routes.length - 1, routes })
    })
  }, [focused, id, stack])

  return null
}
