import "./global.css"
import { Text, View } from "react-native"
import type { DeviceServices } from "@/services/device/device-services"

export function App({ services }: { services: DeviceServices }) {
  return (
    <View className="flex-1 items-center justify-center bg-muted">
      <Text className="text-2xl text-success">{services.apiUrl}</Text>
    </View>
  )
}
