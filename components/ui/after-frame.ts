/** Runs once the next frame is on screen. */
export const afterFrame = (work: () => void): void => void requestAnimationFrame(() => setTimeout(work));
