import { type ComponentPropsWithRef, type ReactNode, useState } from "react"
import { TextInput, View } from "react-native"
import { ReadingCopy } from "@/components/ui/reading-copy"
import { useLanguage } from "@/context/language"
import { usePalette } from "@/hooks/use-palette"
import { textDirection } from "@/lib/bidi"
import { cn } from "@/lib/cn"

export interface InputProps extends ComponentPropsWithRef<typeof TextInput> {
  label: string
  /** Fixes it: `ltr` for addresses, codes and English content, `rtl` for Arabic content. */
  direction?: "ltr" | "rtl"
  invalid?: boolean
  start?: ReactNode
  end?: ReactNode
}

/** Unless its direction is fixed, what is typed keeps its own and lines up with the page. */
export function Input({ label, direction, invalid, start, end, className, ...props }: InputProps) {
  const page = useLanguage().direction
  const palette = usePalette()
  const [focused, setFocused] = useState(false)
  // Unlike a text, an input keeps its left and right in a mirrored layout.
  const textAlign = (direction ?? page) === "rtl" ? "right" : "left"
  // A field that wraps but takes no line breaks starts as one line, and grows.
  const tall = props.multiline && !props.blurOnSubmit
  const writingDirection = direction ?? (props.value ? textDirection(props.value) : page)

  return (
    <View
      className={cn(
        "flex-row items-center rounded-control border border-border bg-muted",
        focused && "border-foreground bg-transparent",
        invalid && "border-danger",
        className,
      )}
    >
      {start}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={palette["muted-foreground"]}
        textAlignVertical={tall ? "top" : "center"}
        {...props}
        onFocus={(event) => {
          setFocused(true)
          props.onFocus?.(event)
        }}
        onBlur={(event) => {
          setFocused(false)
          props.onBlur?.(event)
        }}
        style={[{ writingDirection, textAlign }, props.style]}
        className={cn(
          // No line height: iOS sets the text of an input that has one off its centre.
          "min-h-12 min-w-0 flex-1 px-3.5 py-2.5 font-normal text-[1rem] text-foreground web:outline-none web:placeholder-shown:text-foreground",
          props.multiline && "max-h-60 py-3 web:[field-sizing:content]",
          tall && "min-h-24",
        )}
      />
      {end}
      {!focused && !start && !end && (
        <ReadingCopy
          text={props.value ?? ""}
          wraps={props.multiline}
          againstPage={(direction ?? page) !== page}
        />
      )}
    </View>
  )
}
