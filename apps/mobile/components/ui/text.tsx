import { cva, type VariantProps } from "class-variance-authority"
import type { ComponentProps } from "react"
import { Text as NativeText } from "react-native"
import { TEXT_TONES } from "@/components/ui/tones"
import { inOwnDirection } from "@/lib/bidi"
import { cn } from "@/lib/cn"

// As on a phone: a text's margins follow the page, and each of its paragraphs follows its words.
const textClasses = cva("page-aligned web:[direction:inherit] web:[unicode-bidi:plaintext]", {
  variants: {
    // Arabic's ascenders, descenders and vowel marks need taller lines.
    variant: {
      caption: "font-normal text-xs mirrored:leading-5",
      small: "font-normal text-sm mirrored:leading-6",
      label: "font-medium text-sm mirrored:leading-6",
      body: "font-normal text-base mirrored:leading-7",
      strong: "font-medium text-base mirrored:leading-7",
      heading: "font-semibold text-lg mirrored:leading-8",
      title: "font-semibold text-2xl mirrored:leading-10",
      display: "font-semibold text-4xl",
    },
    tone: TEXT_TONES,
  },
  defaultVariants: { variant: "body", tone: "default" },
})

interface TextProps extends ComponentProps<typeof NativeText>, VariantProps<typeof textClasses> {}

/** A string child keeps its own direction and lines up with the page, whoever wrote it. */
export function Text({ variant, tone, className, children, ...props }: TextProps) {
  return (
    <NativeText className={cn(textClasses({ variant, tone }), className)} {...props}>
      {typeof children === "string" ? inOwnDirection(children) : children}
    </NativeText>
  )
}
