import { useColorScheme } from "react-native"
import { type Palette, PALETTES } from "@/lib/theme"

/** The colours as values, for the few components that take no class names. */
export function usePalette(): Palette {
  return useColorScheme() === "dark" ? PALETTES.dark : PALETTES.light
}
