import { useEffect, useEffectEvent, useState } from "react"
import { useTranslation } from "react-i18next"
import { LIMITS } from "@jawla/domain"
import { Icon } from "@/components/ui/icon"
import { IconButton } from "@/components/ui/icon-button"
import { Input } from "@/components/ui/input"

const PAUSE_MS = 250

interface SearchInputProps {
  label: string
  /** The query in force. */
  value: string
  /** Called when the typing pauses. */
  onChange: (query: string) => void
  className?: string
}

export function SearchInput({ label, value, onChange, className }: SearchInputProps) {
  const { t } = useTranslation()
  const [typing, setTyping] = useState<string | null>(null)
  const text = typing ?? value

  const search = useEffectEvent((query: string) => {
    onChange(query)
    setTyping(null)
  })
  useEffect(() => {
    if (typing === null) return
    const timer = setTimeout(() => search(typing), typing ? PAUSE_MS : 0)
    return () => clearTimeout(timer)
  }, [typing])

  return (
    <Input
      role="searchbox"
      label={label}
      placeholder={label}
      value={text}
      onChangeText={setTyping}
      maxLength={LIMITS.titleLength}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      className={className}
      start={<Icon name="search" size="sm" tone="muted" className="-me-1 ms-3.5" />}
      end={
        text ? (
          <IconButton
            icon="x"
            tone="muted"
            label={t("common.clearSearch")}
            onPress={() => setTyping("")}
          />
        ) : null
      }
    />
  )
}
