import type { Template } from "@jawla/domain"
import { useTranslation } from "react-i18next"
import { ServerAction } from "@/components/manage/server-action"
import { Button } from "@/components/ui/button"
import { Footer } from "@/components/ui/footer"
import { useStack } from "@/hooks/use-stack"
import { useStartVersion, useTemplateStep } from "@/hooks/use-templates"

interface TemplateActionsProps {
  template: Pick<Template, "id" | "status">
  onShowVersion: (id: string) => void
}

export function TemplateActions({ template: { id, status }, onShowVersion }: TemplateActionsProps) {
  const { t } = useTranslation()
  const stack = useStack()
  const retire = useTemplateStep("retire")
  const startVersion = useStartVersion()

  async function editNextVersion() {
    const draft = await startVersion(id)
    onShowVersion(draft.id)
    stack.navigate("TemplateEditor", { id: draft.id })
  }

  return (
    <Footer>
      {status !== "retired" && (
        <ServerAction
          variant="secondary"
          size="lg"
          label={t("templates.retire.action")}
          confirm={{
            title: t(`templates.retire.${status}.title`),
            message: t(`templates.retire.${status}.message`),
            confirmLabel: t("templates.retire.action"),
          }}
          run={() => retire(id)}
          done={t(`templates.retire.${status}.done`)}
          className="grow"
        />
      )}
      {status === "draft" ? (
        <Button
          size="lg"
          label={t("templates.editDraft")}
          onPress={() => stack.navigate("TemplateEditor", { id })}
          className="grow-[3]"
        />
      ) : (
        <ServerAction
          size="lg"
          label={t("templates.newVersion")}
          run={editNextVersion}
          className="grow-[3]"
        />
      )}
    </Footer>
  )
}
