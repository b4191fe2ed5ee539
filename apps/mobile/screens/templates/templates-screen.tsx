import { useTranslation } from "react-i18next"
import { AppHeader } from "@/components/shell/app-header"
import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { FloatingButton } from "@/components/ui/floating-button"
import { ListDetail } from "@/components/ui/list-detail"
import { ListRow } from "@/components/ui/list-row"
import { PagedRows } from "@/components/ui/paged-rows"
import { Screen } from "@/components/ui/screen"
import { SegmentedControl } from "@/components/ui/segmented-control"
import { useFormat } from "@/context/format"
import { useSelection } from "@/hooks/use-selection"
import { useTemplates } from "@/hooks/use-templates"
import { type ScreenProps, TEMPLATE_TABS } from "@/lib/routes"
import { TemplateDetail } from "@/screens/templates/template-screen"
import { TemplateStatus } from "@/screens/templates/template-status"

const STATUSES = { current: ["draft", "published"], retired: ["retired"] } as const

export function TemplatesScreen({ route, navigation }: ScreenProps<"Templates">) {
  const { t } = useTranslation()
  const format = useFormat()
  const selection = useSelection("Template")
  const tab = route.params?.tab ?? "current"
  const list = useTemplates(STATUSES[tab])
  const add = () => navigation.navigate("TemplateEditor")
  return (
    <ListDetail
      selection={selection}
      renderDetail={(id) => <TemplateDetail id={id} onShowVersion={selection.select} />}
      placeholder={{ icon: "file-text", title: t("templates.choose") }}
    >
      <Screen>
        <AppHeader title={t("navigation.Templates")} />
        <SegmentedControl
          tabs
          label={t("navigation.Templates")}
          options={TEMPLATE_TABS.map((value) => ({ value, label: t(`templates.tabs.${value}`) }))}
          value={tab}
          onChange={(value) => navigation.setParams({ tab: value })}
          className="mx-4 mb-2"
        />
        <PagedRows
          key={tab}
          list={list}
          empty={
            <EmptyState
              icon="file-text"
              title={t(`templates.empty.${tab}`)}
              message={t(`templates.emptyHints.${tab}`)}
            >
              {tab === "current" && (
                <Button icon="plus" label={t("templates.empty.action")} onPress={add} />
              )}
            </EmptyState>
          }
          renderRow={(template) => (
            <ListRow
              title={format.localized(template, "name") || t("templates.untitled")}
              facts={format.facts(
                t("templates.criteria", { count: template.criterion_count }),
                t("templates.version", { version: template.version }),
              )}
              end={<TemplateStatus status={template.status} />}
              selected={template.id === selection.selectedId}
              onPress={() => selection.select(template.id)}
            />
          )}
        />
        <FloatingButton label={t("templates.add")} onPress={add} />
      </Screen>
    </ListDetail>
  )
}
