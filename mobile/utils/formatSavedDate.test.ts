import { formatSavedDate } from "./formatSavedDate";

test.each([
  { savedAt: "2027-03-01T00:01", now: "2027-03-01T23:59", expected: "Today" },
  { savedAt: "2027-02-28T23:59", now: "2027-03-01T00:01", expected: "Yesterday" },
  { savedAt: "2026-12-31T12:00", now: "2027-01-01T12:00", expected: "Yesterday" },
  { savedAt: "2027-01-03T12:00", now: "2027-03-01T12:00", expected: "Jan 3" },
  { savedAt: "2026-03-01T12:00", now: "2027-03-01T12:00", expected: "Mar 1, 2026" },
])("$savedAt is $expected at $now", ({ savedAt, now, expected }) => {
  expect(formatSavedDate(new Date(savedAt), new Date(now))).toBe(expected);
});
