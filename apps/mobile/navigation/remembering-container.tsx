import {
  DefaultTheme,
  type InitialState,
  NavigationContainer,
  type Theme,
} from "@react-navigation/native"
import * as SplashScreen from "expo-splash-screen"
import { type ReactNode, useEffect, useState } from "react"
import { useTranslation } from "react-i18next"
import * as z from "zod"
import { useDrafts } from "@/context/drafts"
import { useLanguage } from "@/context/language"
import { usePalette } from "@/hooks/use-palette"
import { type Palette, PALETTES } from "@/lib/theme"
import { links } from "@/navigation/links"
import { navigationRoot } from "@/navigation/stack"

const PLACE_DRAFT = "navigation"
const FIRST_SCREEN = { routes: [{ name: "Main" }] }

/** Names and params only. The navigators rebuild the rest, and drop screens that are no longer theirs. */
const placeSchema: z.ZodType<InitialState> = z.object({
  routes: z.array(
    z.object({
      name: z.string(),
      params: z.looseObject({}).optional(),
      state: z.lazy(() => placeSchema).optional(),
    }),
  ),
})

function navigatorTheme(palette: Palette): Theme {
  const { primary, background, card, border, foreground: text, danger: notification } = palette
  return {
    ...DefaultTheme,
    dark: palette === PALETTES.dark,
    colors: { primary, background, card, border, text, notification },
  }
}

/** Reopens the screens that were open before a reload or a kill, in preference to a link. */
export function RememberingContainer({ children }: { children: ReactNode }) {
  const { t } = useTranslation()
  const { direction } = useLanguage()
  const palette = usePalette()
  const drafts = useDrafts()
  const [start, setStart] = useState<{ place: InitialState | undefined }>()

  useEffect(() => {
    void drafts
      .read(PLACE_DRAFT)
      .then((kept) => setStart({ place: placeSchema.safeParse(kept).data }))
    // Runs on a sign-out or a crash, never on a kill. Forgetting the place would not do: the link
    // that the app was launched with would open again, and may be what crashed.
    return () => drafts.keep(PLACE_DRAFT, FIRST_SCREEN)
  }, [drafts])

  function rememberPlace(state: InitialState) {
    drafts.keep(PLACE_DRAFT, placeSchema.parse(state))
    drafts.flushQuietly()
  }

  if (!start) return null
  return (
    <NavigationContainer
      ref={navigationRoot}
      direction={direction}
      theme={navigatorTheme(palette)}
      documentTitle={{ formatter: () => t("common.appName") }}
      linking={links}
      initialState={start.place}
      onReady={SplashScreen.hide}
      onStateChange={(state) => state && rememberPlace(state)}
    >
      {children}
    </NavigationContainer>
  )
}
