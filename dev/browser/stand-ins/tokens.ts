import { createStore, del, get, set } from "idb-keyval"
import type { Tokens, TokenVault } from "@/services/device/token-vault"

// Apart from localStorage, as a phone's keychain is apart from AsyncStorage.
const vault = createStore("jawla-vault", "vault")

export const browserTokens: TokenVault = {
  read: async () => (await get<Tokens>("tokens", vault)) ?? null,
  write: (tokens) => set("tokens", tokens, vault),
  clear: () => del("tokens", vault),
}
