import { Stack } from "@/navigation/stack"
import { UnbuiltScreen } from "@/navigation/unbuilt-screen"

export const templateScreens = (
  <>
    <Stack.Screen name="Templates" component={UnbuiltScreen} />
    <Stack.Screen name="Template" component={UnbuiltScreen} />
    <Stack.Screen name="TemplateEditor" component={UnbuiltScreen} />
  </>
)
