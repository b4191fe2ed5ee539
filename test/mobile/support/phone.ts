import { randomUUID } from "node:crypto"
import axios, { type AxiosAdapter } from "axios"
import { createAccount } from "@/services/account/account"
import type { DeviceServices } from "@/services/device/device-services"
import { createRecordingCrashReporter } from "../../stand-ins/crash-reporter"
import { createAppProcess } from "./app-process"
import { createCamera } from "./camera"
import { createKeychain } from "./keychain"
import { createMemoryFiles } from "./memory-files"
import { createMemoryStorage } from "./memory-storage"

interface PhoneOptions {
  adapter?: AxiosAdapter
  apiUrl?: string
  now?: () => number
}

export type Phone = ReturnType<typeof createPhone>

export const httpAdapter: AxiosAdapter = (config) =>
  axios.getAdapter("http")({ ...config, proxy: false })

function listenTo<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener)
  return () => void listeners.delete(listener)
}

/** A device that runs the shipped services, without their screens, and can kill them. */
export function createPhone({ adapter = httpAdapter, apiUrl = "", now = Date.now }: PhoneOptions) {
  const storage = createMemoryStorage()
  const files = createMemoryFiles()
  const camera = createCamera(files.cache)
  const keychain = createKeychain()
  const crashes = createRecordingCrashReporter()
  const networkListeners = new Set<(online: boolean) => void>()
  const foregroundListeners = new Set<() => void>()
  let netinfoSaysOnline = true

  function services(running: ReturnType<typeof createAppProcess>): DeviceServices {
    const documents = running.guardAll(files.service)
    return {
      apiUrl,
      crashes,
      storage: running.guardAll(storage.service),
      tokens: running.guardAll(keychain.service),
      photoSource: running.guardAll(camera.service),
      files: {
        ...documents,
        // In two goes, so that a kill can leave the file cut short.
        async writeText(path, text) {
          await documents.writeText(path, text.slice(0, text.length / 2))
          await documents.writeText(path, text)
        },
      },
      network: {
        subscribe(listener) {
          listener(netinfoSaysOnline)
          return listenTo(networkListeners, listener)
        },
      },
      direction: { current: () => "ltr", apply: async () => {} },
      onForeground: (listener) => listenTo(foregroundListeners, listener),
      newId: randomUUID,
      now: () => now() + phone.clockError,
    }
  }

  function start() {
    const running = createAppProcess()
    const account = createAccount(services(running), running.guard(adapter))
    // A dead app can store nothing more. Closing it only stops its timers.
    void running.ended.then(() => account.session.getState().workspace?.close())
    return { running, account }
  }

  const phone = {
    storage,
    files,
    camera,
    keychain,
    crashes,
    clockError: 0,
    ...start(),

    get session() {
      return phone.account.session.getState()
    },
    get workspace() {
      if (phone.session.status !== "signed_in")
        throw new Error(`The app is ${phone.session.status}`)
      return phone.session.workspace
    },

    kill: () => phone.running.kill(),
    async restart() {
      phone.kill()
      camera.putDown()
      Object.assign(phone, start())
      await phone.account.open()
    },
    signIn: ({ email, password }) => phone.account.signIn({ email, password }),

    comeToForeground: () => foregroundListeners.forEach((listener) => listener()),
    netinfoSays(online: boolean) {
      netinfoSaysOnline = online
      networkListeners.forEach((listener) => listener(online))
    },
  }
  return phone
}
