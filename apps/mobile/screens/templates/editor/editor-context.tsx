import { createContext, type ReactNode, use, useEffect, useState } from "react"
import { createStore, useStore } from "zustand"
import { useDrafts } from "@/context/drafts"
import { useLanguage } from "@/context/language"
import { useServices } from "@/context/services"
import { editorActions } from "@/screens/templates/editor/editor-actions"
import type { EditorState, EditorStore, Work } from "@/screens/templates/editor/editor-state"

const EditorContext = createContext<EditorStore | null>(null)

interface EditorProviderProps {
  /** Names the work among this user's kept drafts. */
  name: string
  /** Asked once. */
  start: () => Work
  children: ReactNode
}

/**
 * The draft lives in a store, and each part of it is a small form of its own. One form over
 * a thousand criteria would copy them all on every keystroke.
 */
export function EditorProvider({ name, start, children }: EditorProviderProps) {
  const drafts = useDrafts()
  const [store] = useState(() =>
    createStore<EditorState>(() => ({ ...start(), faults: [], swaps: 0 })),
  )

  useEffect(() => {
    const unsubscribe = store.subscribe(({ draft, revision, unsaved, sectionId, criterionId }) =>
      drafts.keep(name, { draft, revision, unsaved, sectionId, criterionId } satisfies Work),
    )
    return () => {
      unsubscribe()
      if (!store.getState().unsaved) drafts.forget(name)
    }
  }, [store, drafts, name])

  return <EditorContext value={store}>{children}</EditorContext>
}

/** The work that a reload interrupted: null if there is none, undefined until that is known. */
export function useKeptWork(name: string) {
  const drafts = useDrafts()
  const [kept, setKept] = useState<Work | null>()
  useEffect(() => {
    void drafts.read(name).then((work) => setKept((work ?? null) as Work | null))
  }, [drafts, name])
  return kept
}

export function useEditorStore(): EditorStore {
  const store = use(EditorContext)
  if (!store) throw new Error("useEditorStore needs an EditorProvider above it")
  return store
}

export function useEditorState<Part>(select: (state: EditorState) => Part): Part {
  return useStore(useEditorStore(), select)
}

export function useEditor() {
  return editorActions(useEditorStore(), useServices().newId, useLanguage().locale)
}
