function isSameDay(first: Date, second: Date): boolean {
  return first.toDateString() === second.toDateString();
}

/** Formats `savedAt` in local time: "Today", "Yesterday", "Jan 3", or with the year if it differs. */
export function formatSavedDate(savedAt: Date, now: Date): string {
  if (isSameDay(savedAt, now)) {
    return "Today";
  }
  if (isSameDay(savedAt, new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1))) {
    return "Yesterday";
  }
  const year = savedAt.getFullYear() === now.getFullYear() ? undefined : "numeric";
  return savedAt.toLocaleDateString("en-US", { month: "short", day: "numeric", year });
}
