import { useTranslation } from "react-i18next"
import { Keyboard, Pressable, View } from "react-native"
import { Field, type FieldLabels } from "@/components/ui/field"
import { Icon, type IconName } from "@/components/ui/icon"
import { IconButton } from "@/components/ui/icon-button"
import { Text } from "@/components/ui/text"
import { cn } from "@/lib/cn"

interface PickerFieldProps extends FieldLabels {
  /** What is chosen, in words. */
  value: string | null | undefined
  placeholder?: string
  icon?: IconName
  error?: string
  onPress: () => void
  onClear?: () => void
}

/** A field whose value is chosen in a sheet. Its name is "Label: value". */
export function PickerField({
  value,
  placeholder,
  icon = "chevron-down",
  onPress,
  onClear,
  ...field
}: PickerFieldProps) {
  const { t } = useTranslation()
  const shown = value || (placeholder ?? t("common.choose"))
  const clear = value ? onClear : undefined

  function open() {
    Keyboard.dismiss()
    onPress()
  }

  return (
    <Field {...field}>
      <View
        className={cn(
          "flex-row items-center rounded-control border bg-muted",
          field.error ? "border-danger" : "border-border",
        )}
      >
        <Pressable
          role="button"
          aria-label={t("common.labelledValue", { label: field.label, value: shown })}
          onPress={open}
          className="min-h-12 flex-1 flex-row items-center gap-2 rounded-control px-3.5 py-2 active:opacity-70"
        >
          <Text tone={value ? "default" : "muted"} numberOfLines={2} className="flex-1">
            {shown}
          </Text>
          {!clear && <Icon name={icon} tone="muted" />}
        </Pressable>
        {clear && (
          <IconButton
            icon="x"
            tone="muted"
            label={t("common.labelledValue", { label: t("common.clear"), value: field.label })}
            onPress={clear}
          />
        )}
      </View>
    </Field>
  )
}
