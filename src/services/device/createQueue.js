/** Returns a function that runs the tasks handed to it one after another. */
export const createQueue = () => {
  let last = Promise.resolve();
  return task => {
    last = last.then(task, task);
    return last;
  };
};
