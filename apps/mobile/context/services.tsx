import { createContext, type ReactNode, use } from "react"
import type { DeviceServices } from "@/services/device/device-services"

const ServicesContext = createContext<DeviceServices | null>(null)

interface ServicesProviderProps {
  services: DeviceServices
  children: ReactNode
}

export function ServicesProvider({ services, children }: ServicesProviderProps) {
  return <ServicesContext value={services}>{children}</ServicesContext>
}

export function useServices(): DeviceServices {
  const services = use(ServicesContext)
  if (!services) throw new Error("useServices needs a ServicesProvider above it")
  return services
}
