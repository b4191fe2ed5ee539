import type { User } from "@jawla/domain"
import { useTranslation } from "react-i18next"
import { SectionState } from "@/components/manage/section-state"
import { Button } from "@/components/ui/button"
import { Section } from "@/components/ui/section"
import { useNamedBranches } from "@/hooks/use-named-branches"
import { useStack } from "@/hooks/use-stack"
import { BranchRow } from "@/screens/branches/branch-row"

export function UserBranches({ user }: { user: User }) {
  const { t } = useTranslation()
  const stack = useStack()
  const { branches, left, loadMore, ...state } = useNamedBranches(user.branch_ids)
  return (
    <Section rows={branches.length > 0} title={t("users.fields.branches")}>
      {branches.length === 0 && (
        <SectionState state={state} empty={t(`users.noBranches.${user.role}`)} />
      )}
      {branches.map((branch) => (
        <BranchRow
          key={branch.id}
          branch={branch}
          onPress={() => stack.navigate("Branch", { id: branch.id })}
        />
      ))}
      {left > 0 && (
        <Button
          variant="ghost"
          size="sm"
          label={t("branches.picker.more", { number: left })}
          onPress={loadMore}
        />
      )}
    </Section>
  )
}
