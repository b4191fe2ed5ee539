import { View, type ViewProps } from "react-native"
import { useLanguage } from "@/context/language"

/** The root of a window. A phone mirrors it by itself; react-native-web goes by `dir`. */
export function DirectedView(props: ViewProps) {
  const { direction } = useLanguage()
  const directed = { ...props, dir: direction }
  return <View {...directed} />
}
