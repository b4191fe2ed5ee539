import { Component, type ReactNode } from "react"
import { DeadEnd } from "@/components/shell/dead-end"

interface CrashBoundaryProps {
  /** Gets a code, never the error, whose message may quote what a user wrote. */
  onCrash: (code: string) => void
  children: ReactNode
}

export class CrashBoundary extends Component<CrashBoundaryProps, { crashed: boolean }> {
  override state = { crashed: false }

  static getDerivedStateFromError() {
    return { crashed: true }
  }

  override componentDidCatch(error: Error) {
    this.props.onCrash(`screen_crashed:${error.name}`)
  }

  override render() {
    if (!this.state.crashed) return this.props.children
    return <DeadEnd reason="crashed" onRetry={() => this.setState({ crashed: false })} />
  }
}
