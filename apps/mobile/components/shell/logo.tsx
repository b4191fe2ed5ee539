import { Image } from "expo-image"
import { useColorScheme, View } from "react-native"
import lightMark from "@/assets/logo-light.png"
import darkMark from "@/assets/logo.png"

interface LogoProps {
  size: number
}

/** On a tile, as on the home screen: bare, it would read as a stray letter beside the Arabic name. */
export function Logo({ size }: LogoProps) {
  const mark = useColorScheme() === "dark" ? darkMark : lightMark
  return (
    <View
      aria-hidden
      className="bg-primary"
      style={{ width: size, height: size, padding: size / 6, borderRadius: size / 4 }}
    >
      <Image alt="" source={mark} contentFit="contain" style={{ flex: 1 }} />
    </View>
  )
}
