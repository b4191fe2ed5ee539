import type { TemplateDetail } from "@jawla/domain"
import { FlashList } from "@shopify/flash-list"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { ConnectionNotice } from "@/components/manage/connection-notice"
import { RecordHeading } from "@/components/manage/record-heading"
import { Text } from "@/components/ui/text"
import { useFormat } from "@/context/format"
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh"
import { CriterionSummary } from "@/screens/templates/criterion-summary"
import { TemplateStatus } from "@/screens/templates/template-status"
import { Badge } from "@/components/ui/badge"

interface TemplateContentsProps {
  template: TemplateDetail
  onRefresh: () => unknown
}

/** A version to read, in both languages. */
export function TemplateContents({ template, onRefresh }: TemplateContentsProps) {
  const { t } = useTranslation()
  const format = useFormat()
  const pull = usePullToRefresh(onRefresh)
  return (
    <FlashList
      {...pull}
      tabIndex={0}
      // Otherwise the list follows a section that was moved down, and its heading scrolls away.
      maintainVisibleContentPosition={{ disabled: true }}
      data={template.sections.flatMap((section) => [section, ...section.criteria])}
      keyExtractor={(row) => row.id}
      getItemType={(row) => ("criteria" in row ? "section" : "criterion")}
      ListHeaderComponent={
        <View className="gap-6 px-4 pt-2">
          <ConnectionNotice />
          <RecordHeading
            title={format.localized(template, "name") || t("templates.untitled")}
            facts={format.facts(
              t("templates.sections", { count: template.section_count }),
              t("templates.criteria", { count: template.criterion_count }),
              t("templates.passFrom", { score: template.pass_threshold }),
            )}
          >
            <TemplateStatus status={template.status} />
            <Badge label={t("templates.version", { version: template.version })} />
          </RecordHeading>
        </View>
      }
      ListFooterComponent={<View className="h-6" />}
      renderItem={({ item: row }) =>
        "criteria" in row ? (
          <Text role="heading" aria-level={3} variant="heading" className="px-4 pb-1 pt-6">
            {format.localized(row, "title") || t("templates.untitledSection")}
          </Text>
        ) : (
          <View className="mx-4 border-b border-border">
            <CriterionSummary criterion={row} />
          </View>
        )
      }
    />
  )
}
