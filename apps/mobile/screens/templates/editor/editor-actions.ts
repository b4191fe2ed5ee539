import type { Locale } from "@jawla/domain"
import {
  blankCriterion,
  blankSection,
  type CriterionDraft,
  type Draft,
  type SectionDraft,
  type SectionTitle,
} from "@/screens/templates/editor/draft"
import type { EditorStore } from "@/screens/templates/editor/editor-state"
import { edited, inserted, moved, without } from "@/screens/templates/editor/rows"

/** Everything that can be done to a draft. A criterion is always one of the open section. */
export function editorActions(store: EditorStore, newId: () => string, locale: Locale) {
  const { getState, setState } = store

  function editDraft(change: Partial<Draft>) {
    setState(({ draft }) => ({ draft: { ...draft, ...change }, unsaved: true }))
  }

  function editSections(edit: (sections: SectionDraft[]) => SectionDraft[]) {
    editDraft({ sections: edit(getState().draft.sections) })
  }

  function editCriteria(
    edit: (criteria: CriterionDraft[]) => CriterionDraft[],
    sectionId = getState().sectionId ?? "",
  ) {
    editSections((sections) =>
      edited(sections, sectionId, (section) => ({ ...section, criteria: edit(section.criteria) })),
    )
  }

  function insertCriterion(criterion: CriterionDraft, index: number) {
    editCriteria((criteria) => inserted(criteria, criterion, index))
    const partId = criterion.id
    setState({ criterionId: partId, focus: { partId, field: `text_${locale}` } })
  }

  return {
    editDraft,
    openSection: (sectionId?: string) => setState({ sectionId, criterionId: undefined }),
    openCriterion: (criterionId?: string) => setState({ criterionId }),
    focusTaken: () => setState({ focus: undefined }),
    /** Work that is not marked unsaved is dropped from the device when the editor closes. */
    discard: () => setState({ unsaved: false }),

    addSection() {
      const partId = newId()
      editSections((sections) => [...sections, blankSection(partId)])
      setState({ sectionId: partId, focus: { partId, field: `title_${locale}` } })
    },
    editSection: (id: string, title: Partial<SectionTitle>) =>
      editSections((sections) => edited(sections, id, (section) => ({ ...section, ...title }))),
    moveSection: (id: string, index: number) =>
      editSections((sections) => moved(sections, id, index)),
    removeSection: (id: string) => editSections((sections) => without(sections, id)),

    addCriterion: () => insertCriterion(blankCriterion(newId()), Infinity),
    duplicateCriterion: (criterion: CriterionDraft, index: number) =>
      insertCriterion({ ...criterion, id: newId() }, index + 1),
    editCriterion: (id: string, change: Partial<CriterionDraft>) =>
      editCriteria((criteria) => edited(criteria, id, (row) => ({ ...row, ...change }))),
    moveCriterion: (id: string, index: number) =>
      editCriteria((criteria) => moved(criteria, id, index)),
    moveToSection(criterion: CriterionDraft, sectionId: string) {
      editCriteria((criteria) => without(criteria, criterion.id))
      editCriteria((criteria) => [...criteria, criterion], sectionId)
    },
    removeCriterion: (id: string) => editCriteria((criteria) => without(criteria, id)),
  }
}
