import AsyncStorage from "@react-native-async-storage/async-storage"
import axios from "axios"
import { registerRootComponent } from "expo"
import { getLocales } from "expo-localization"
import { Dimensions, I18nManager, Linking } from "react-native"
import { act, render, setupAllComponents } from "react-native-css-interop/test"
import "@/index"
import { axiosAdapter } from "../../stand-ins/axios-adapter"
import { disk } from "./file-system"

jest.mock("@/global.css", () => ({}))

const [Root] = registerRootComponent.mock.lastCall
const JPEG_START = Uint8Array.of(0xff, 0xd8, 0xff)

/** As on a phone, a part that names a file is sent as that file's content. */
class PhoneFormData extends FormData {
  append(name, value) {
    const content = () => new Blob([JPEG_START, JSON.stringify(disk.files.get(value.uri))])
    super.append(name, value.uri ? content() : value)
  }
}

/** Starts the shipped entry on a new device with this language and size, joined to a server by `link`. */
export async function launch({ link, locale, width, height }) {
  await AsyncStorage.clear()
  disk.files.clear()
  const size = { width, height, scale: 2, fontScale: 1 }
  Dimensions.set({ window: size, screen: size })
  I18nManager.isRTL = locale === "ar"
  getLocales.mockReturnValue([{ languageCode: locale }])
  axios.defaults.adapter = axiosAdapter(link)
  globalThis.FormData = PhoneFormData

  setupAllComponents()
  render(<Root />, { css: process.env.COMPILED_STYLES, cssOptions: { inlineRem: 16 } })
}

export function followLink(path) {
  const [, listener] = Linking.addEventListener.mock.lastCall
  return act(async () => listener({ url: `jawla://${path}` }))
}
