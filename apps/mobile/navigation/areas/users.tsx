import { Stack } from "@/navigation/stack"
import { UserFormScreen } from "@/screens/users/user-form-screen"
import { UserScreen } from "@/screens/users/user-screen"
import { UsersScreen } from "@/screens/users/users-screen"

export const userScreens = (
  <>
    <Stack.Screen name="Users" component={UsersScreen} />
    <Stack.Screen name="User" component={UserScreen} />
    <Stack.Screen name="UserForm" component={UserFormScreen} />
  </>
)
