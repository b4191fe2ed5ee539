import type { Tokens, TokenVault } from "@/services/device/token-vault"

export function createKeychain() {
  const keychain = { tokens: null as Tokens | null, locked: false }

  function unlocked() {
    if (keychain.locked) throw new Error("The phone is locked")
    return keychain
  }

  const service: TokenVault = {
    read: async () => unlocked().tokens,
    write: async (tokens) => void (unlocked().tokens = tokens),
    clear: async () => void (unlocked().tokens = null),
  }

  return Object.assign(keychain, { service })
}
