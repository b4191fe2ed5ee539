import { createNativeStackNavigator } from "@react-navigation/native-stack"
import type { Routes } from "@/lib/routes"

export const Stack = createNativeStackNavigator<Routes>()
