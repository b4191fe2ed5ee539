import BottomSheet, { type BottomSheetBackgroundProps, BottomSheetView } from "@gorhom/bottom-sheet"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { cn } from "@/lib/cn"

const GRABBER_HEIGHT = 24
const MARGIN = 16

interface FrameProps {
  /** Takes all the height that it may, rather than that of its content. */
  tall?: boolean
  onClose: () => void
  children: ReactNode
}

/** For a finger only: the keyboard and screen readers have the sheet's Close button. */
function Backdrop({ onClose }: Pick<FrameProps, "onClose">) {
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={onClose}
      className="absolute inset-0"
    />
  )
}

function Grabber() {
  return (
    <View className="items-center justify-center" style={{ height: GRABBER_HEIGHT }}>
      <View className="h-1 w-10 rounded-full bg-foreground/20" />
    </View>
  )
}

function Surface({ style }: BottomSheetBackgroundProps) {
  return <View style={style} className="pointer-events-none rounded-t-sheet bg-card" />
}

export function BottomFrame({ tall, onClose, children }: FrameProps) {
  const { top, bottom } = useSafeAreaInsets()
  // Measured, since the keyboard takes part of the window.
  const [room, setRoom] = useState(0)
  const maxHeight = room - top - MARGIN - GRABBER_HEIGHT
  return (
    // A browser would scroll the sheet's container to reach a button focused while it is still rising.
    <View
      className="flex-1 web:*:!overflow-clip"
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
    >
      <Backdrop onClose={onClose} />
      {room > 0 && (
        <BottomSheet
          enablePanDownToClose
          enableContentPanningGesture={false}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          handleComponent={Grabber}
          backgroundComponent={Surface}
          onClose={onClose}
        >
          <BottomSheetView>
            <View
              style={{ maxHeight, height: tall ? maxHeight : undefined, paddingBottom: bottom }}
            >
              {children}
            </View>
          </BottomSheetView>
        </BottomSheet>
      )}
    </View>
  )
}

export function CentredFrame({ tall, onClose, children }: FrameProps) {
  const { top, bottom } = useSafeAreaInsets()
  return (
    <View
      className="flex-1 items-center justify-center px-4"
      style={{ paddingTop: top + MARGIN, paddingBottom: bottom + MARGIN }}
    >
      <Backdrop onClose={onClose} />
      <View
        className={cn(
          "w-full max-w-form shrink overflow-hidden rounded-sheet bg-card pt-3",
          tall && "h-[680px]",
        )}
      >
        {children}
      </View>
    </View>
  )
}
