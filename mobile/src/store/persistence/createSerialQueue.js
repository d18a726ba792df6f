/** Returns `enqueue(task)`, which runs `task` once every earlier task has settled. */
export default function createSerialQueue() {
  let lastTask = Promise.resolve();
  return function enqueue(task) {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  };
}
