import { useIsFocused } from "@react-navigation/native"
import type { PropsWithChildren } from "react"
import { Platform, View } from "react-native"
import { cn } from "@/lib/cn"

function HiddenWhenCovered({ children }: PropsWithChildren) {
  const inFront = useIsFocused()
  return <View className={cn("flex-1", !inFront && "web:invisible")}>{children}</View>
}

/**
 * What a stack does with a screen beneath another. In a browser it would lose its size, and a long
 * list would then draw every row and forget its place, so there it stays laid out, unseen.
 */
export const coveredScreens =
  Platform.OS === "web"
    ? ({
        screenOptions: { headerShown: false, presentation: "transparentModal" },
        screenLayout: ({ children }: PropsWithChildren) => (
          <HiddenWhenCovered>{children}</HiddenWhenCovered>
        ),
      } as const)
    : { screenOptions: { headerShown: false, freezeOnBlur: true } }
