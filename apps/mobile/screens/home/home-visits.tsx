import { addDays } from "@jawla/domain"
import { useTranslation } from "react-i18next"
import { Column, Columns } from "@/components/ui/columns"
import { Section } from "@/components/ui/section"
import { SeeAllButton } from "@/components/ui/see-all-button"
import { Text } from "@/components/ui/text"
import { VisitRow } from "@/components/visits/visit-row"
import { useStack } from "@/hooks/use-stack"
import type { Routes } from "@/lib/routes"
import { cappedCount } from "@/screens/home/capped-count"
import { NoVisits } from "@/screens/home/no-visits"
import type { HomeView } from "@/services/sync/views/types"

const ROWS_PER_GROUP = 5

interface HomeVisitsProps {
  home: HomeView
}

export function HomeVisits({ home }: HomeVisitsProps) {
  const { today, counts, today_visits, overdue_visits, upcoming_visits } = home
  if (today_visits.length + overdue_visits.length + upcoming_visits.length === 0)
    return <NoVisits />
  return (
    <Columns>
      <Column>
        <VisitGroup
          name="today"
          visits={today_visits}
          total={counts.today_visits}
          filters={{ tab: "open", from: today, to: today }}
        />
        {overdue_visits.length > 0 && (
          <VisitGroup
            name="overdue"
            visits={overdue_visits}
            total={counts.overdue_visits}
            filters={{ tab: "open", to: addDays(today, -1) }}
          />
        )}
      </Column>
      <Column>
        <VisitGroup
          name="upcoming"
          visits={upcoming_visits}
          filters={{ tab: "open", from: addDays(today, 1) }}
        />
      </Column>
    </Columns>
  )
}

interface VisitGroupProps {
  name: "today" | "overdue" | "upcoming"
  visits: HomeView["today_visits"]
  total?: number
  /** Those that make the visits list show the whole group. */
  filters: Routes["Visits"]
}

function VisitGroup({ name, visits, total, filters }: VisitGroupProps) {
  const { t } = useTranslation()
  const { navigate } = useStack()
  const title = t(`home.groups.${name}`)
  return (
    <Section
      rows
      title={title}
      action={
        visits.length > 0 && (
          <SeeAllButton
            section={title}
            total={total ? cappedCount(t, total) : undefined}
            onPress={() => navigate("Visits", filters)}
          />
        )
      }
    >
      {visits.slice(0, ROWS_PER_GROUP).map((visit) => (
        <VisitRow
          key={visit.id}
          visit={visit}
          onPress={() => navigate("Visit", { id: visit.id })}
        />
      ))}
      {visits.length === 0 && (
        <Text variant="small" tone="muted" className="px-4">
          {t("home.emptyGroup")}
        </Text>
      )}
    </Section>
  )
}
