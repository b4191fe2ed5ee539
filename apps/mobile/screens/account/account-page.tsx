import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { LanguageSwitch } from "@/components/shell/language-switch"
import { Logo } from "@/components/shell/logo"
import { IconButton } from "@/components/ui/icon-button"
import { ScrollBody } from "@/components/ui/scroll-body"
import { Text } from "@/components/ui/text"
import { useWidthClass } from "@/hooks/use-width-class"
import { cn } from "@/lib/cn"

interface AccountPageProps {
  title: string
  intro: string
  onBack?: () => void
  children: ReactNode
}

/** The frame of every screen before sign-in. */
export function AccountPage({ title, intro, onBack, children }: AccountPageProps) {
  const { t } = useTranslation()
  const { top } = useSafeAreaInsets()
  const widthClass = useWidthClass()
  const hasBrandPane = widthClass === "expanded"
  return (
    <View className="flex-1 flex-row bg-background">
      {hasBrandPane && (
        <View className="w-2/5 justify-center gap-2 bg-muted px-14">
          <Logo size={88} />
          <Text variant="display">{t("common.appName")}</Text>
          <Text variant="heading" tone="muted" className="font-normal">
            {t("account.tagline")}
          </Text>
        </View>
      )}
      <View className="flex-1" style={{ paddingTop: top }}>
        <View className="flex-row items-center py-2 pe-4 ps-1">
          {onBack && <IconButton icon="arrow-left" label={t("common.back")} onPress={onBack} />}
          <LanguageSwitch className="ms-auto min-w-44" />
        </View>
        <ScrollBody
          width="form"
          className={cn("gap-5", widthClass !== "compact" && "justify-center px-14 pb-20")}
        >
          {!onBack && !hasBrandPane && (
            <View className="flex-row items-center gap-3 pb-2 pt-4">
              <Logo size={56} />
              <Text variant="display">{t("common.appName")}</Text>
            </View>
          )}
          <View>
            <Text role="heading" variant="title">
              {title}
            </Text>
            <Text tone="muted">{intro}</Text>
          </View>
          {children}
        </ScrollBody>
      </View>
    </View>
  )
}
