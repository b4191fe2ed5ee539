import { characterCount, LIMITS } from "@jawla/domain"
import { useEffect, useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { Keyboard, Pressable, type TextInput, type TextInputProps, View } from "react-native"
import { IconButton } from "@/components/ui/icon-button"
import { Input } from "@/components/ui/input"
import { Text } from "@/components/ui/text"
import { useAnswer } from "@/hooks/use-answers"
import { useRun } from "@/hooks/use-run"

// As tall as the text that takes its place, so that closing it moves nothing.
const ONE_LINE = { minHeight: 48 }

const withinLimit = (text: string) => Array.from(text).slice(0, LIMITS.textLength).join("")

interface ObservationTextProps {
  criterionId: string
  text: string
}

/** Plain until tapped: on Android, a drag that starts on a right-aligned input does not scroll. */
export function ObservationText({ criterionId, text }: ObservationTextProps) {
  const { t } = useTranslation()
  const { walk } = useRun()
  return (
    <Pressable
      role="button"
      accessibilityHint={t("assessment.editObservation")}
      onPress={() => walk.startWriting(criterionId)}
      className="min-h-[50px] justify-center rounded-control border border-border px-3.5 py-2.5 active:bg-muted"
    >
      <Text numberOfLines={8}>{text}</Text>
    </Pressable>
  )
}

interface ObservationInputProps {
  criterionId: string
  focused: boolean
}

/** Every keystroke is saved, so there is nothing to confirm or discard. */
export function ObservationInput({ criterionId, focused }: ObservationInputProps) {
  const { t } = useTranslation()
  const { visitId, sheet, walk } = useRun()
  const { observation } = useAnswer(visitId, criterionId)
  const input = useRef<TextInput>(null)
  // The caret starts after what is already there, and is the typist's from then on.
  const [caret, setCaret] = useState<TextInputProps["selection"]>({ start: observation.length })

  // Not on blur: that comes as a finger lands elsewhere, and would move its target from under it.
  useEffect(() => {
    if (!focused) return
    input.current?.focus()
    const subscription = Keyboard.addListener("keyboardDidHide", () => {
      if (!input.current?.isFocused()) walk.stopWriting()
    })
    return () => subscription.remove()
  }, [focused, walk])

  function begin() {
    setCaret(undefined)
    walk.startWriting(criterionId)
  }

  function finish() {
    input.current?.blur()
    walk.stopWriting()
  }

  return (
    <View className="gap-1">
      <Input
        ref={input}
        multiline
        label={t("assessment.observation")}
        placeholder={t("assessment.observationPrompt")}
        value={observation}
        onChangeText={(text) => sheet.edit(criterionId, { observation: withinLimit(text) })}
        selection={caret}
        onFocus={begin}
        end={
          focused && (
            <IconButton
              icon="check"
              label={t("common.done")}
              onPress={finish}
              className="self-end"
            />
          )
        }
        style={ONE_LINE}
      />
      {characterCount(observation) >= LIMITS.textLength && (
        <Text role="alert" variant="caption" tone="warning">
          {t("assessment.observationFull", { limit: LIMITS.textLength })}
        </Text>
      )}
    </View>
  )
}
