import type { ReactNode } from "react"
import { View } from "react-native"
import { cn } from "@/lib/cn"

interface ColumnsProps {
  children: ReactNode
  className?: string
}

/** Sets its columns side by side where they fit, by the room that it has and not by the window's. */
export function Columns({ children, className }: ColumnsProps) {
  return (
    <View className={cn("flex-row flex-wrap items-start gap-x-10 gap-y-6", className)}>
      {children}
    </View>
  )
}

export function Column({ children, className }: ColumnsProps) {
  return <View className={cn("max-w-full grow basis-80 gap-6", className)}>{children}</View>
}
