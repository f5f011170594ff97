import { appendEntry, getPosition } from "./navigationHistory";

const [first, second, third] = ["avoid", "dodge", "avoid"].map((text, index) => ({
  id: `entry-${index}`,
  text,
}));

test("getPosition distinguishes two lookups of the same text", () => {
  expect(getPosition([first, second, third], third).index).toBe(2);
});

test("getPosition gives an unknown entry a history of its own", () => {
  expect(getPosition([first, second], third)).toEqual({ entries: [third], index: 0 });
});

test("appendEntry drops the forward entries", () => {
  expect(appendEntry({ entries: [first, second], index: 0 }, third)).toEqual([first, third]);
});
