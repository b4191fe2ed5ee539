import { EventEmitter, once } from "node:events"
import { simpleParser } from "mailparser"
import { SMTPServer } from "smtp-server"

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startInbox() {
  const unread = []
  const arrivals = new EventEmitter()
  const switches = { down: false }
  const server = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, done) => done(switches.down ? new Error("Out of service") : undefined),
    async onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address)
      unread.push({ ...(await simpleParser(stream)), recipients })
      arrivals.emit("mail")
      done()
    },
  })
  // A sender that is killed resets its connection.
  server.on("error", () => {})
  arrivals.setMaxListeners(0)
  await once(server.listen(0, "127.0.0.1"), "listening")

  /** Takes the oldest unread mail to this address, waiting for one if need be. */
  async function nextMail(email: string) {
    const signal = AbortSignal.timeout(15_000)
    for (;;) {
      const index = unread.findIndex(({ recipients }) => recipients.includes(email))
      if (index >= 0) return unread.splice(index, 1)[0]
      await once(arrivals, "mail", { signal })
    }
  }

  return {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    unread,
    switches,
    nextMail,
    nextCode: async (email: string): Promise<string> =>
      (await nextMail(email)).text.match(/^\d{8}$/m)[0],
    close: () => new Promise((resolve) => server.close(resolve)),
  }
}
