import type { Person } from "@jawla/domain"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import { type FollowUpView, isOverdue } from "@/components/follow-ups/follow-up-marks"
import { PersonSheet } from "@/components/pickers/person-sheet"
import { Fact } from "@/components/ui/fact"
import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { toast } from "@/components/ui/toast"
import { useFormat } from "@/context/format"
import { errorCodeOf } from "@/services/api/app-error"

interface FollowUpFactsProps {
  record: FollowUpView
  /** Given to those who may reassign. */
  onAssign?: (person: Person) => Promise<void>
}

export function FollowUpFacts({ record, onAssign }: FollowUpFactsProps) {
  const { t } = useTranslation()
  const format = useFormat()
  return (
    <View>
      <Fact label={t("followUps.fields.branch")} value={format.localized(record.branch, "name")} />
      {"category" in record && record.category ? (
        <Fact label={t("requests.category")} value={record.category} />
      ) : null}
      <Assignee record={record} onAssign={onAssign} />
      {record.due_date ? (
        <Fact
          label={t("followUps.fields.dueDate")}
          value={format.fullDate(record.due_date)}
          tone={isOverdue(record, format.today) ? "danger" : "default"}
        />
      ) : null}
      <Fact
        label={t("followUps.fields.priority")}
        value={t(`followUps.priorities.${record.priority}`)}
      />
    </View>
  )
}

function Assignee({ record, onAssign }: FollowUpFactsProps) {
  const { t } = useTranslation()
  const [choosing, setChoosing] = useState(false)
  const label = t("followUps.fields.assignee")
  const value = record.assignee?.display_name ?? t("followUps.unassigned")
  if (!onAssign) return <Fact label={label} value={value} />

  const assign = (person: Person) =>
    onAssign(person).then(
      () => toast(t("followUps.assigned", { name: person.display_name })),
      (error) => toast(t(`errors.${errorCodeOf(error)}`), "error"),
    )

  return (
    <>
      <Pressable
        role="button"
        aria-label={t("common.labelledValue", { label, value })}
        onPress={() => setChoosing(true)}
        className="active:opacity-70"
      >
        <Fact
          label={label}
          value={
            <View className="-my-1 min-h-8 shrink flex-row items-center gap-1.5 rounded-control bg-muted px-3">
              <Text variant="label" className="shrink">
                {value}
              </Text>
              <Icon name="chevron-down" size="sm" tone="muted" />
            </View>
          }
        />
      </Pressable>
      <PersonSheet
        open={choosing}
        title={label}
        branchId={record.branch_id}
        selectedId={record.assignee_id}
        onSelect={assign}
        onClose={() => setChoosing(false)}
      />
    </>
  )
}
