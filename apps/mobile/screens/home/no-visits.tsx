import { canAdminister } from "@jawla/domain"
import { useTranslation } from "react-i18next"
import { Badge } from "@/components/ui/badge"
import { Button } from "@/components/ui/button"
import { Column, Columns } from "@/components/ui/columns"
import { EmptyState } from "@/components/ui/empty-state"
import { ListRow } from "@/components/ui/list-row"
import { Section } from "@/components/ui/section"
import { useProfile } from "@/context/session"
import { useSetUp } from "@/hooks/use-set-up"
import { useStack } from "@/hooks/use-stack"

const STEPS = [
  { name: "branch", icon: "map-pin", route: "Branches" },
  { name: "template", icon: "file-text", route: "Templates" },
  { name: "inspector", icon: "user-plus", route: "Users" },
] as const

export function NoVisits() {
  const { t } = useTranslation()
  const stack = useStack()
  const profile = useProfile()
  const administers = canAdminister(profile)
  return (
    <Columns>
      {administers && <SetUpSteps />}
      <Column>
        <EmptyState
          icon="calendar"
          title={t("home.noVisits.title")}
          message={t(`home.noVisits.${profile.role}`)}
          className="py-6"
        >
          {administers && (
            <Button
              icon="plus"
              label={t("home.schedule")}
              onPress={() => stack.navigate("VisitForm")}
            />
          )}
        </EmptyState>
      </Column>
    </Columns>
  )
}

/** A new organization's way to its first visit. It goes once every step is done. */
function SetUpSteps() {
  const { t } = useTranslation()
  const stack = useStack()
  const done = useSetUp()
  if (!done || STEPS.every(({ name }) => done[name])) return null
  return (
    <Column>
      <Section rows title={t("home.setUp.title")}>
        {STEPS.map(({ name, icon, route }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`home.setUp.${name}.title`)}
            facts={t(`home.setUp.${name}.detail`)}
            end={
              done[name] ? (
                <Badge tone="success" icon="check" label={t("common.done")} />
              ) : undefined
            }
            onPress={() => stack.navigate(route)}
          />
        ))}
      </Section>
    </Column>
  )
}
