import { type Answer, answerSchema, type AnswerWithPhotos } from "@jawla/domain"
import { and, eq, getTableColumns, type SQL, sql } from "drizzle-orm"
import type { Queryable } from "./connection"
import { isAmong } from "./filters"
import { columnsIn, jsonObject } from "./nesting"
import { photosOf } from "./photos"
import { prepared } from "./prepared"
import { answers } from "./schema/visits"

export const answerJson: SQL<AnswerWithPhotos> = jsonObject({
  ...columnsIn(answerSchema, answers),
  photos: photosOf("answer", answers.id),
})

const selectAnswers = (db: Queryable, which?: SQL) =>
  db
    .select({ answer: answerJson })
    .from(answers)
    .where(and(eq(answers.visit_id, sql.placeholder("visitId")), which))

const readAll = prepared("read_answers", selectAnswers)
const readSome = prepared("read_some_answers", (db) =>
  selectAnswers(db, isAmong(answers.id, sql.placeholder("ids"))),
)

/** A visit's stored answers by criterion: all of them, or those with the given ids. */
export async function readAnswers(db: Queryable, visitId: string, ids?: string[]) {
  const rows = await (ids ? readSome : readAll)(db, { visitId, ids })
  return new Map(rows.map(({ answer }) => [answer.criterion_id, answer]))
}

/** `rows` is one JSON value, so that one prepared statement serves any number of answers. */
export function upsertAnswers(db: Queryable) {
  const columns = Object.keys(getTableColumns(answers)).map((name) => sql.identifier(name))
  const rows = sql`json_populate_recordset(null::${answers}, ${sql.placeholder("rows")})`
  return db
    .insert(answers)
    .select(sql`select ${sql.join(columns, sql`, `)} from ${rows}`)
    .onConflictDoUpdate({
      target: answers.id,
      set: {
        value: sql`excluded.value`,
        rating: sql`excluded.rating`,
        observation: sql`excluded.observation`,
        updated_at: sql`excluded.updated_at`,
      },
    })
}

const upsert = prepared("write_answers", upsertAnswers)

/** The caller holds the visit's lock, and has decided that these win. */
export async function saveAnswers(tx: Queryable, winners: Answer[]): Promise<void> {
  if (winners.length > 0) await upsert(tx, { rows: JSON.stringify(winners) })
}
