/** Runs `task` after the next frame, so that it does not delay the update that is being drawn. */
export function runAfterPaint(task: () => void): void {
  requestAnimationFrame(() => setTimeout(task, 0));
}
