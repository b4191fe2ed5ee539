import { useEffect, useState } from "react"
import { useTranslation } from "react-i18next"
import { useKeyboardState } from "react-native-keyboard-controller"
import type { FollowUpStatus } from "@/components/follow-ups/status-badge"
import { Button } from "@/components/ui/button"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { Footer } from "@/components/ui/footer"
import { toast } from "@/components/ui/toast"
import { errorCodeOf } from "@/services/api/app-error"

// The next move's button appears where the last one was, and a double tap must not make both.
const PAUSE_MS = 600

const LOOKS = {
  in_progress: { icon: "play" },
  done: { icon: "check" },
  resolved: { icon: "check" },
  verified: { icon: "check-circle" },
  closed: { icon: "check-circle" },
  reopened: { variant: "secondary" },
  open: { variant: "secondary" },
} as const

interface StatusMovesProps<Status> {
  /** The statuses that this user may move the record to, the main one first. */
  moveTo: Status[]
  onMove: (status: Status) => Promise<void>
}

export function StatusMoves<Status extends FollowUpStatus>({
  moveTo,
  onMove,
}: StatusMovesProps<Status>) {
  const { t } = useTranslation()
  // Above the keyboard, a move would be taken for the comment's Send.
  const typing = useKeyboardState((keyboard) => keyboard.isVisible)
  const [toConfirm, setToConfirm] = useState<Status | null>(null)
  const [paused, setPaused] = useState(false)

  useEffect(() => {
    if (!paused) return
    const timer = setTimeout(() => setPaused(false), PAUSE_MS)
    return () => clearTimeout(timer)
  }, [paused])

  function move(status: Status) {
    const reached: FollowUpStatus = status
    setPaused(true)
    onMove(status).then(
      () => toast(t("followUps.moved", { status: t(`followUps.statuses.${reached}`) })),
      (error) => toast(t(`errors.${errorCodeOf(error)}`), "error"),
    )
  }

  function renderMove(status: Status) {
    const target: FollowUpStatus = status
    return (
      <Button
        key={target}
        {...LOOKS[target]}
        size="lg"
        label={t(`followUps.moves.${target}`)}
        disabled={paused}
        // It is the only move that nobody can undo.
        onPress={() => (target === "verified" ? setToConfirm(status) : move(status))}
        className="grow px-4"
      />
    )
  }

  return (
    <>
      {moveTo.length > 0 && !typing && <Footer>{moveTo.map(renderMove).reverse()}</Footer>}
      <ConfirmDialog
        open={toConfirm !== null}
        title={t("followUps.verify.title")}
        message={t("followUps.verify.message")}
        confirmLabel={t("followUps.moves.verified")}
        onConfirm={() => toConfirm && move(toConfirm)}
        onClose={() => setToConfirm(null)}
      />
    </>
  )
}
