const lastTasks = new WeakMap<object, Promise<unknown>>();

/**
 * Runs `task` after every earlier task on `resource` has settled. The queue belongs to the
 * resource, so it also orders the tasks of a closing session before those of the next one.
 */
export function runExclusive<Result>(
  resource: object,
  task: () => Promise<Result>
): Promise<Result> {
  const result = (lastTasks.get(resource) ?? Promise.resolve()).then(task, task);
  lastTasks.set(resource, result);
  return result;
}
