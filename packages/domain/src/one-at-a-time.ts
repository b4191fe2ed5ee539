/** Runs the tasks handed to it one after another. One that fails does not stop the next. */
export function oneAtATime() {
  let last: Promise<unknown> = Promise.resolve()

  return <Result>(task: () => Promise<Result>): Promise<Result> => {
    const result = last.then(task)
    last = result.catch(() => undefined)
    return result
  }
}
