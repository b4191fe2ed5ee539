import { useNavigation } from "@react-navigation/native"
import type { NativeStackNavigationProp } from "@react-navigation/native-stack"
import type { Routes } from "@/lib/routes"

/** Every screen is in one stack, so any of them opens from any other, and Back returns there. */
export function useStack() {
  return useNavigation<NativeStackNavigationProp<Routes>>()
}
