import { Image } from "expo-image"
import { useColorScheme } from "react-native"
import lightMark from "@/assets/logo-light.png"
import darkMark from "@/assets/logo.png"

interface LogoProps {
  size: number
}

/** Always beside the app's name, so it has none of its own. */
export function Logo({ size }: LogoProps) {
  const mark = useColorScheme() === "dark" ? lightMark : darkMark
  return (
    <Image
      alt=""
      aria-hidden
      source={mark}
      contentFit="contain"
      style={{ width: size, height: size }}
    />
  )
}
