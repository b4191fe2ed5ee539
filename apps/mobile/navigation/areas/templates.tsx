import { Stack } from "@/navigation/stack"
import { TemplateEditorScreen } from "@/screens/templates/template-editor-screen"
import { TemplateScreen } from "@/screens/templates/template-screen"
import { TemplatesScreen } from "@/screens/templates/templates-screen"

export const templateScreens = (
  <>
    <Stack.Screen name="Templates" component={TemplatesScreen} />
    <Stack.Screen name="Template" component={TemplateScreen} />
    <Stack.Screen name="TemplateEditor" component={TemplateEditorScreen} />
  </>
)
