// SLOT: runs once data is open and navigation is ready. Returns how to stop.
export function startReminders(): () => void {
  return () => undefined;
}
