import { type ReactNode, useEffect, useEffectEvent, useId } from "react"
import { Modal, Platform, StyleSheet } from "react-native"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { KeyboardAvoidingView } from "react-native-keyboard-controller"
import { useReducedMotion } from "react-native-reanimated"
import { create } from "zustand"
import { DirectedView } from "@/components/ui/directed-view"

const useOpenOverlays = create<string[]>(() => [])
const setOpenOverlays = useOpenOverlays.setState

/** Whether another overlay has opened above this one. */
function useCovered(open: boolean): boolean {
  const id = useId()
  useEffect(() => {
    if (!open) return
    setOpenOverlays((ids) => [...ids, id], true)
    return () => setOpenOverlays((ids) => ids.filter((other) => other !== id), true)
  }, [open, id])
  return useOpenOverlays((ids) => ids.slice(0, -1).includes(id))
}

export interface OverlayProps {
  open: boolean
  title: string
  /** Asked for by the backdrop, Escape and Android's Back. */
  onClose: () => void
  /** iOS presents nothing new, such as the camera or another sheet, until this one has gone. */
  onClosed?: () => void
  children: ReactNode
}

/**
 * A window above the app. The platform's own modal keeps React's contexts, traps focus, hides
 * the page from screen readers and nests, none of which a portal would.
 */
export function Overlay({ open, title, onClose, onClosed, children }: OverlayProps) {
  const covered = useCovered(open)
  const still = useReducedMotion()
  const reportClosed = useEffectEvent(() => onClosed?.())

  // Android's modal goes at once, and never calls `onDismiss`.
  useEffect(() => {
    if (open && Platform.OS === "android") return () => reportClosed()
  }, [open])

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={open}
      aria-label={title}
      // On a phone the upper one is inside this one, and the system already hides what is beneath.
      aria-hidden={covered && Platform.OS === "web"}
      animationType={still ? "none" : "fade"}
      supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
      onRequestClose={onClose}
      onDismiss={onClosed}
    >
      <GestureHandlerRootView>
        <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
          <DirectedView onAccessibilityEscape={onClose} className="flex-1 bg-scrim">
            {children}
          </DirectedView>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  )
}
