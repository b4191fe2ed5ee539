import { visitAbilities } from "@jawla/domain"
import { useTranslation } from "react-i18next"
import { VisitReport } from "@/components/report/visit-report"
import { AppHeader } from "@/components/shell/app-header"
import { IconButton } from "@/components/ui/icon-button"
import { QueryState } from "@/components/ui/query-state"
import { Screen } from "@/components/ui/screen"
import { useFormat } from "@/context/format"
import { useProfile } from "@/context/session"
import { useStack } from "@/hooks/use-stack"
import { useVisit } from "@/hooks/use-visits"
import type { ScreenProps } from "@/lib/routes"
import { VisitFacts } from "@/screens/visits/visit-facts"
import { VisitPlan } from "@/screens/visits/visit-plan"

export function VisitScreen({ route }: ScreenProps<"Visit">) {
  return <VisitDetail id={route.params.id} />
}

export function VisitDetail({ id }: { id: string }) {
  const { t } = useTranslation()
  const format = useFormat()
  const stack = useStack()
  const profile = useProfile()
  const query = useVisit(id)
  const loaded = query.data?.visit
  const completed = loaded?.status === "completed"
  return (
    <Screen>
      <AppHeader
        title={t(completed ? "visits.report" : "visits.one")}
        subtitle={completed ? format.localized(loaded.branch, "name") : undefined}
        actions={
          loaded &&
          visitAbilities(profile, loaded).editNotes && (
            <IconButton
              icon="edit-2"
              label={t(completed ? "visits.editNotes" : "visits.edit")}
              onPress={() => stack.navigate("VisitForm", { id })}
            />
          )
        }
      />
      <QueryState query={query}>
        {(data) =>
          completed ? (
            <VisitReport
              {...data}
              onRefresh={query.refresh}
              details={<VisitFacts visit={data.visit} />}
            />
          ) : (
            <VisitPlan {...data} onRefresh={query.refresh} />
          )
        }
      </QueryState>
    </Screen>
  )
}
