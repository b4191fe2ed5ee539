import { useTranslation } from "react-i18next"
import { AppHeader } from "@/components/shell/app-header"
import { QueryState } from "@/components/ui/query-state"
import { Screen } from "@/components/ui/screen"
import { useTemplate } from "@/hooks/use-templates"
import type { ScreenProps } from "@/lib/routes"
import { TemplateActions } from "@/screens/templates/template-actions"
import { TemplateContents } from "@/screens/templates/template-contents"

export function TemplateScreen({ route, navigation }: ScreenProps<"Template">) {
  return (
    <TemplateDetail id={route.params.id} onShowVersion={(id) => navigation.setParams({ id })} />
  )
}

interface TemplateDetailProps {
  id: string
  /** Puts another version in this one's place. */
  onShowVersion: (id: string) => void
}

export function TemplateDetail({ id, onShowVersion }: TemplateDetailProps) {
  const { t } = useTranslation()
  const query = useTemplate(id)
  return (
    <Screen>
      <AppHeader title={t("templates.one")} />
      <QueryState query={query}>
        {(template) => (
          <>
            <TemplateContents template={template} onRefresh={query.refresh} />
            <TemplateActions template={template} onShowVersion={onShowVersion} />
          </>
        )}
      </QueryState>
    </Screen>
  )
}
