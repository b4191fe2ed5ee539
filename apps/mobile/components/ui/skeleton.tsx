import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { cn } from "@/lib/cn"

const TITLE_WIDTHS = ["w-3/5", "w-2/5", "w-2/3", "w-1/2", "w-3/4"]

/** The outline of a ruled list, while the real one loads. */
export function Skeleton() {
  const { t } = useTranslation()
  return (
    <View accessible role="progressbar" aria-label={t("common.loading")} aria-busy className="px-4">
      {TITLE_WIDTHS.map((width) => (
        <View key={width} className="flex-row items-center gap-6 border-b border-border py-5">
          <View className="flex-1 gap-3">
            <View className={cn("h-3.5 rounded-full bg-foreground/10", width)} />
            <View className="h-3 w-1/3 rounded-full bg-muted" />
          </View>
          <View className="h-6 w-14 rounded-full bg-muted" />
        </View>
      ))}
    </View>
  )
}
