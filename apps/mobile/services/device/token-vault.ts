export interface Tokens {
  /** The keychain outlives an uninstall on iOS, so tokens say whose they are. */
  userId: string
  accessToken: string
  refreshToken: string
}

/** Every call rejects while the phone is locked, which is not a sign-out. */
export interface TokenVault {
  read(): Promise<Tokens | null>
  write(tokens: Tokens): Promise<void>
  clear(): Promise<void>
}
