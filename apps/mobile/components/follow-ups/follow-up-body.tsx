import type { FollowUpType } from "@jawla/domain"
import type { ComponentProps, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { CommentBox } from "@/components/comments/comment-box"
import { Timeline } from "@/components/comments/timeline"
import { FollowUpFacts } from "@/components/follow-ups/follow-up-facts"
import { FollowUpMarks } from "@/components/follow-ups/follow-up-marks"
import { type FollowUpStatus, StatusBadge } from "@/components/follow-ups/status-badge"
import { StatusMoves } from "@/components/follow-ups/status-moves"
import { OwnedPhotos } from "@/components/photos/owned-photos"
import { SyncFailure } from "@/components/sync/sync-failure"
import { Column, Columns } from "@/components/ui/columns"
import { ScrollBody } from "@/components/ui/scroll-body"
import { Section } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { useCommentForm } from "@/hooks/use-comment-form"
import { usePhotos } from "@/hooks/use-photos"
import { useTimeline } from "@/hooks/use-timeline"

interface FollowUpBodyProps<Status> extends ComponentProps<typeof FollowUpFacts> {
  type: FollowUpType
  can: { comment: boolean; changePhotos: boolean; moveTo: Status[] }
  onMove: (status: Status) => Promise<void>
  onRefresh: () => Promise<void>
  children?: ReactNode
}

export function FollowUpBody<Status extends FollowUpStatus>({
  type,
  record,
  can,
  onAssign,
  onMove,
  onRefresh,
  children,
}: FollowUpBodyProps<Status>) {
  const { t } = useTranslation()
  const owner = { type, id: record.id }
  const hasPhotos = usePhotos(owner).photos.length > 0
  const timeline = useTimeline(type, record.id)
  const comment = useCommentForm(record.id, timeline.addComment)

  // Whoever writes what was done and then presses Mark as done takes the comment for sent.
  async function move(status: Status) {
    if (comment.hasText()) await comment.send()
    await onMove(status)
  }

  return (
    <>
      <ScrollBody onRefresh={() => Promise.all([onRefresh(), timeline.refresh()])}>
        <SyncFailure id={record.id} />
        <View className="gap-2">
          <View className="flex-row flex-wrap gap-1.5">
            <StatusBadge status={record.status} />
            <FollowUpMarks record={record} />
          </View>
          <Text selectable role="heading" aria-level={2} variant="heading">
            {record.title}
          </Text>
          {record.description ? <Text selectable>{record.description}</Text> : null}
        </View>
        <Columns className="-mt-3">
          <Column>
            <FollowUpFacts record={record} onAssign={onAssign} />
            {children}
            {(hasPhotos || can.changePhotos) && (
              <Section title={t("photos.title")}>
                <OwnedPhotos
                  owner={owner}
                  size="lg"
                  editable={can.changePhotos}
                  withAddTile={can.changePhotos}
                />
              </Section>
            )}
          </Column>
          <Column>
            <Section title={t("followUps.timeline.title")}>
              <Timeline origin={record} entries={timeline} />
              {can.comment && <CommentBox form={comment} />}
            </Section>
          </Column>
        </Columns>
      </ScrollBody>
      <StatusMoves moveTo={can.moveTo} onMove={move} />
    </>
  )
}
