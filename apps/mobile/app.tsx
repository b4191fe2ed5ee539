import "./global.css"
import { IBMPlexSansArabic_400Regular } from "@expo-google-fonts/ibm-plex-sans-arabic/400Regular"
import { IBMPlexSansArabic_500Medium } from "@expo-google-fonts/ibm-plex-sans-arabic/500Medium"
import { IBMPlexSansArabic_600SemiBold } from "@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold"
import Feather from "@expo/vector-icons/Feather"
import { useFonts } from "expo-font"
import * as SplashScreen from "expo-splash-screen"
import { StatusBar } from "expo-status-bar"
import { View } from "react-native"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { KeyboardProvider } from "react-native-keyboard-controller"
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context"
import { DraftsProvider } from "@/context/drafts"
import { LanguageProvider } from "@/context/language"
import { ServicesProvider } from "@/context/services"
import { SessionProvider } from "@/context/session"
import { FONTS } from "@/lib/theme"
import { RootNavigator } from "@/navigation/root-navigator"
import type { DeviceServices } from "@/services/device/device-services"

void SplashScreen.preventAutoHideAsync()

const FONT_FILES = {
  [FONTS.normal]: IBMPlexSansArabic_400Regular,
  [FONTS.medium]: IBMPlexSansArabic_500Medium,
  [FONTS.semibold]: IBMPlexSansArabic_600SemiBold,
  ...Feather.font,
}

interface AppProps {
  services: DeviceServices
}

export function App({ services }: AppProps) {
  const [fontsLoaded, fontFailure] = useFonts(FONT_FILES)
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <StatusBar />
          <View className="flex-1 bg-background">
            <ServicesProvider services={services}>
              <SessionProvider>
                <DraftsProvider>
                  <LanguageProvider>
                    {(fontsLoaded || fontFailure) && <RootNavigator />}
                  </LanguageProvider>
                </DraftsProvider>
              </SessionProvider>
            </ServicesProvider>
          </View>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
