import { createNavigationContainerRef, type NavigatorScreenParams } from "@react-navigation/native"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import type { Routes } from "@/lib/routes"

/** Before sign-in the stack is the root; after it, the stack sits inside the drawer. */
export type RootRoutes = Routes & { Main: NavigatorScreenParams<Routes> }

export const Stack = createNativeStackNavigator<Routes>()

/** Reaches the stack from outside it. */
export const navigationRoot = createNavigationContainerRef<RootRoutes>()
