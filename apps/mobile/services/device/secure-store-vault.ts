import * as SecureStore from "expo-secure-store"
import type { Tokens, TokenVault } from "./token-vault"

const KEY = "jawla.tokens"
// Readable by a sync that runs behind a locked screen, and never copied into a backup. A key keeps
// the class that it was first written with, so this cannot be changed later.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

export const secureStoreVault: TokenVault = {
  async read() {
    const stored = await SecureStore.getItemAsync(KEY, OPTIONS)
    return stored === null ? null : (JSON.parse(stored) as Tokens)
  },
  write: (tokens) => SecureStore.setItemAsync(KEY, JSON.stringify(tokens), OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
}
