import { type Branch, scoreChange } from "@jawla/domain"
import { useTranslation } from "react-i18next"
import { Score } from "@/components/report/score"
import { Badge } from "@/components/ui/badge"
import { ListRow } from "@/components/ui/list-row"
import { useFormat } from "@/context/format"

interface BranchRowProps {
  branch: Branch
  selected?: boolean
  onPress: () => void
}

export function BranchRow({ branch, ...row }: BranchRowProps) {
  const { t } = useTranslation()
  const format = useFormat()
  const { latest_score, previous_score } = branch
  return (
    <ListRow
      {...row}
      title={format.localized(branch, "name")}
      facts={format.facts(branch.code, branch.city)}
      end={<Score score={latest_score} change={scoreChange(latest_score, previous_score)} />}
    >
      {!branch.active && <Badge label={t("branches.inactive")} />}
    </ListRow>
  )
}
