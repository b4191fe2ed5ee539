import type { ReactNode } from "react"
import type { Control, FieldPath, FieldValues } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Text } from "@/components/ui/text"
import { cn } from "@/lib/cn"
import { describeFault } from "@/lib/field-faults"

export interface FieldLabels {
  label: string
  hint?: string
  optional?: boolean
  className?: string
}

export interface BoundField<Values extends FieldValues, Output> extends FieldLabels {
  control: Control<Values, unknown, Output>
  name: FieldPath<Values>
}

interface FieldProps extends FieldLabels {
  /** A schema's fault, or a message already in words. */
  error?: string
  children: ReactNode
}

export function Field({ label, hint, optional, error, children, className }: FieldProps) {
  const { t } = useTranslation()
  return (
    <View className={cn("gap-1.5", className)}>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <Text variant="label" className="shrink">
          {label}
        </Text>
        {optional && (
          <Text variant="caption" tone="muted">
            {t("common.optional")}
          </Text>
        )}
      </View>
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="small" tone="danger">
          {describeFault(t, error)}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  )
}
